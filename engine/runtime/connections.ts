import { randomUUID } from 'node:crypto';
import type { AccountLive, ConnectFailure } from '../../domain/account';
import { refuse, succeed, type Outcome, type Refusal } from '../../domain/refusal';
import { ClaimLost, type Claim } from '../fleet/claims';
import type { AccountRef } from '../rpc/service';
import {
  admit,
  claimToConnect,
  findAccount,
  markDisconnected,
  markFailed,
  type StoredAccount,
} from './connectionStore';
import type { EngineContext } from './context';
import { storedView } from './commands';
import { loadGuard } from './guardStore';
import type { Roster } from './roster';
import type { AccountRunner } from './runner';
import { BrokerSession } from './session';
import { waitWhile } from './waiting';

/** Within the 60 s that a connect may take, the answer waits for today's deals to have been read. */
const ANSWER_BY_MS = 55_000;
const FIRST_READ_MS = 5_000;

const isStarting = (live: AccountLive | null) =>
  live?.day === null || live?.protectionReason === 'connecting';

/** Connecting, reconnecting, disconnecting and forgetting an account, at its trader's request. */
export class Connections {
  private readonly logins = new Map<string, { userId: string; session: BrokerSession }>();
  private isClosed = false;

  constructor(
    private readonly context: EngineContext,
    private readonly roster: Roster,
  ) {}

  get sessions(): BrokerSession[] {
    return [...this.logins.values()].map(({ session }) => session);
  }

  async connect({ password, ...ref }: AccountRef & { password?: string }): Promise<Outcome<AccountLive>> {
    const answerBy = Date.now() + ANSWER_BY_MS;
    if (!this.roster.has(ref.accountId) && this.roster.room <= 0) return refuse('fleet_full');
    const outcome = await this.changeOwned(ref, (account) => this.start(account, password));
    if (!outcome.ok) return outcome;
    const runner = outcome.value;
    await waitWhile(() => isStarting(runner.view()), Math.min(FIRST_READ_MS, answerBy - Date.now()));
    return storedView(runner);
  }

  disconnect(ref: AccountRef): Promise<Outcome<null>> {
    const { db, lanes, lease } = this.context;
    this.cancelLogin(ref);
    return this.changeOwned(ref, async ({ id }) => {
      const runner = this.roster.runner(id);
      runner?.step({ type: 'disconnect' });
      if (runner) await this.roster.stop(runner);
      const marked = await lanes.accounts(() => markDisconnected(db, lease.claimant, id));
      return marked ? succeed(null) : refuse('not_owner');
    });
  }

  /** For an account whose row has been deleted. One that still has its row is left alone, whoever asks. */
  async forget(ref: AccountRef): Promise<Outcome<null>> {
    const { db, lanes, terminals } = this.context;
    const { accountId } = ref;
    if (await lanes.accounts(() => findAccount(db, accountId))) return refuse('not_found');
    this.cancelLogin(ref);
    await this.roster.change(accountId, async () => {
      const runner = this.roster.runner(accountId);
      if (runner) await this.roster.stop(runner);
      for (const id of new Set([accountId, runner?.session.terminalId ?? accountId]))
        await terminals.remove(id);
    });
    return succeed(null);
  }

  close(): void {
    this.isClosed = true;
    for (const session of this.sessions) void session.link.close();
  }

  private cancelLogin({ accountId, userId }: AccountRef): void {
    const login = this.logins.get(accountId);
    if (login?.userId === userId) void login.session.link.close();
  }

  /** Whatever a failure leaves half done is ours in the database but not running, which the fleet puts right. */
  private async changeOwned<Value>(
    { accountId, userId }: AccountRef,
    work: (account: StoredAccount) => Promise<Outcome<Value>>,
  ): Promise<Outcome<Value>> {
    const { db, lanes, lease, log } = this.context;
    if (!lease.isHeld()) return refuse('storage_unavailable');
    try {
      return await this.roster.change(accountId, async () => {
        const account = await lanes.accounts(() => findAccount(db, accountId));
        return account?.userId === userId ? work(account) : refuse('not_found');
      });
    } catch (error) {
      if (error instanceof ClaimLost) return refuse('not_owner');
      log.error({ err: error, accountId }, 'Could not connect or disconnect an account');
      return refuse('storage_unavailable');
    }
  }

  private async start(account: StoredAccount, typedPassword?: string): Promise<Outcome<AccountRunner>> {
    const { db, lanes, lease, keyring, settings } = this.context;
    const running = await this.currentRunner(account);
    const password = typedPassword ?? this.storedPassword(account);
    if (!password) return refuse('password_needed');
    if (running?.session.password === password) return succeed(running);

    const knowsServer = settings.servers.includes(account.server);
    if (!knowsServer && account.isInCatalogue) return refuse('fleet_full');
    const claim =
      running?.claim ?? (await lanes.accounts(() => claimToConnect(db, lease.claimant, account.id)));
    if (!claim || this.isClosed) return refuse('not_owner');
    const turnAway = (failure: ConnectFailure) =>
      this.turnAway(account, claim, failure, typedPassword === undefined);
    if (!knowsServer) return turnAway('unknown_server');

    // A new password is tried on a terminal of its own, while the working one goes on guarding.
    const session = new BrokerSession(this.context, account, password, running ? randomUUID() : account.id);
    this.logins.set(account.id, { userId: account.userId, session });
    let runner: AccountRunner | undefined;
    try {
      const failure = await session.link.firstLogin;
      if (failure) return await turnAway(failure);
      const { canTrade } = session;
      const admitted = await lanes.accounts(() =>
        admit(db, claim, keyring.seal(account.id, password), canTrade),
      );
      if (!admitted) return await turnAway('already_connected');

      const freshClaim = running ? await this.takeOverFrom(running) : claim;
      const stored = await lanes.accounts(() => loadGuard(db, account.id));
      stored.wasDisconnected = account.status === 'disconnected';
      runner = this.roster.run({ claim: freshClaim, userId: account.userId, stored, session }, canTrade);
      return succeed(runner);
    } finally {
      if (!runner) await this.discard(session);
      this.logins.delete(account.id);
    }
  }

  private async discard({ link, terminalId }: BrokerSession): Promise<void> {
    try {
      await link.close();
      await this.context.terminals.remove(terminalId);
    } catch (error) {
      this.context.log.warn({ err: error, terminalId }, "Left a terminal's folder for the next sweep");
    }
  }

  private storedPassword({ id, credential }: StoredAccount): string | null {
    try {
      return credential && this.context.keyring.open(id, credential);
    } catch (error) {
      this.context.log.error({ err: error, accountId: id }, 'Could not decrypt a stored password');
      return null;
    }
  }

  /** The account may have changed hands since the last heartbeat. */
  private async currentRunner({ id, epoch }: StoredAccount): Promise<AccountRunner | undefined> {
    const runner = this.roster.runner(id);
    if (runner && runner.claim.epoch !== epoch) await this.roster.stop(runner);
    return this.roster.runner(id);
  }

  /** The new epoch voids whatever the old runner may still have under way. */
  private async takeOverFrom(running: AccountRunner): Promise<Claim> {
    const { db, lanes, lease } = this.context;
    await this.roster.stop(running);
    const claim = await lanes.accounts(() => claimToConnect(db, lease.claimant, running.claim.accountId));
    if (!claim) throw new ClaimLost();
    return claim;
  }

  /** An account with a password that is not known to be wrong goes back to what it was. Any other has failed. */
  private async turnAway(
    account: StoredAccount,
    claim: Claim,
    failure: ConnectFailure,
    triedStoredPassword: boolean,
  ): Promise<Refusal> {
    const { db, lanes, lease } = this.context;
    if (!account.credential || (triedStoredPassword && failure === 'invalid_credentials')) {
      await lanes.accounts(() => markFailed(db, claim, failure));
    } else if (account.status !== 'connected') {
      await lanes.accounts(() => markDisconnected(db, lease.claimant, account.id));
    }
    return refuse(failure);
  }
}
