import { NO_ENGINE, reportNoEngine } from '../../db/events';
import { within } from '../../server/within';
import { ClaimLost, isClaim, type NewClaim } from '../fleet/claims';
import { admit, findAccount, markFailed } from './connectionStore';
import type { EngineContext } from './context';
import { loadGuard } from './guardStore';
import { AccountRunner, type RunnerEnd, type RunnerOptions } from './runner';
import { BrokerSession } from './session';
import { waitWhile } from './waiting';

/** Watchers get the last events if those commit this soon. They must not see a stopped account as protected. */
const LAST_UPDATES_MS = 250;
/** How long an engine that is stopping waits for PostgreSQL. One that stays waits out any outage. */
const LAST_SAVE_MS = 5_000;
const LAST_ORDERS_MS = 5_000;
/** An account that fails this soon after starting will fail again, and each restart is a login at the broker. */
const SHAKY_MS = 60_000;
const REST_MS = 5_000;

/** The accounts that this engine runs: starting them, stopping them, and what follows when one stops itself. */
export class Roster {
  private readonly runners = new Map<string, AccountRunner>();
  private readonly changes = new Map<string, Promise<unknown>>();
  private readonly resting = new Set<string>();
  /** Let in with a password that could only watch. */
  private readonly watchOnly = new Set<AccountRunner>();
  private isLeaving = false;

  constructor(private readonly context: EngineContext) {}

  runner(accountId: string): AccountRunner | undefined {
    return this.runners.get(accountId);
  }

  all(): AccountRunner[] {
    return [...this.runners.values()];
  }

  /** Running, or in the middle of starting or stopping. */
  has(accountId: string): boolean {
    return this.runners.has(accountId) || this.changes.has(accountId);
  }

  get room(): number {
    const changing = this.changingIds.filter((id) => !this.runners.has(id));
    return this.context.settings.capacity - this.runners.size - changing.length;
  }

  get changingIds(): string[] {
    return [...this.changes.keys()];
  }

  get restingIds(): string[] {
    return [...this.resting];
  }

  /** Starts and stops of one account take turns, so that no two of them share its terminal. */
  change<Value>(accountId: string, work: () => Promise<Value>): Promise<Value> {
    const result = (this.changes.get(accountId) ?? Promise.resolve()).then(work);
    const finish = () => this.changes.get(accountId) === finished && this.changes.delete(accountId);
    const finished: Promise<unknown> = result.then(finish, finish);
    this.changes.set(accountId, finished);
    return result;
  }

  run(options: RunnerOptions, admittedToTrade: boolean): AccountRunner {
    const runner: AccountRunner = new AccountRunner(this.context, options, (reason) =>
      this.onEnd(runner, reason),
    );
    this.runners.set(options.claim.accountId, runner);
    if (!admittedToTrade) this.watchOnly.add(runner);
    runner.start();
    return runner;
  }

  /** Starts a claimed account with its stored password. It is blind until its terminal has logged in. */
  resume({ abandonedAt, ...claim }: NewClaim): void {
    const { db, lanes, keyring, log, metrics } = this.context;
    const { accountId } = claim;
    this.changeUnattended(accountId, async () => {
      let session: BrokerSession | undefined;
      try {
        const [account, stored] = await Promise.all([
          lanes.accounts(() => findAccount(db, accountId)),
          lanes.accounts(() => loadGuard(db, accountId)),
        ]);
        if (account?.epoch !== claim.epoch || !account.credential) return;
        session = new BrokerSession(this.context, account, keyring.open(accountId, account.credential));
        // An engine that keeps crashing keeps its heartbeat fresh, so no API would ever report it.
        const isUnreported = abandonedAt !== null && stored.blindSince === null;
        stored.blindSince ??= abandonedAt?.getTime();
        const runner = this.run({ claim, userId: account.userId, stored, session }, account.canTrade);
        if (isUnreported) runner.recorder.add({ events: [{ ...NO_ENGINE, at: Date.now() }] });
        void session.link.firstLogin.then((failure) => {
          if (failure === 'invalid_credentials')
            runner.inbox.receive({ type: 'lost', reason: 'password_changed' });
          else if (failure) runner.inbox.receive({ type: 'lost', reason: 'feed_lost' });
        });
        log.info(claim, 'Resumed an account');
      } catch (error) {
        if (error instanceof ClaimLost) return;
        metrics.faults.inc();
        this.rest(accountId);
        log.error({ err: error, accountId }, 'Could not resume an account');
        await session?.link.close();
        await lanes.accounts(() => db.transaction((tx) => reportNoEngine(tx, accountId, isClaim(claim))));
      }
    });
  }

  /** Stops at once, closes the terminal and stores what is left. The account's `change` must last until it ends. */
  async stop(runner: AccountRunner): Promise<void> {
    const { claim, recorder, publisher, session, log } = runner;
    runner.halt();
    this.watchOnly.delete(runner);
    if (this.runners.get(claim.accountId) === runner) this.runners.delete(claim.accountId);
    recorder.add({});
    const closed = session.link
      .close()
      .catch((error) => log.error({ err: error }, 'Could not close a terminal'));

    let stored = await within(LAST_UPDATES_MS, recorder.stored());
    publisher.close();
    do stored ??= await within(LAST_SAVE_MS, recorder.stored());
    while (stored === undefined && !this.isLeaving && !recorder.isStuck);
    if (stored === undefined) log.error({ steps: recorder.unstoredSteps }, 'Stopped with steps not stored');
    recorder.abandon();
    await closed;
  }

  /** Lets a flatten that is under way finish, since the next engine needs a login before it can go on. */
  handOver(runner: AccountRunner): void {
    this.changeUnattended(runner.claim.accountId, async () => {
      await waitWhile(() => runner.ordersInFlight > 0, LAST_ORDERS_MS);
      await this.stop(runner);
    });
  }

  async handOverAll(): Promise<void> {
    this.isLeaving = true;
    while (this.runners.size > 0 || this.changes.size > 0) {
      for (const runner of this.all()) this.handOver(runner);
      await Promise.all(this.changes.values());
    }
  }

  /** A disabled account looks like an investor login, so one may turn out able to trade after all. */
  admitNewTraders(): void {
    const { db, lanes, keyring } = this.context;
    for (const runner of this.watchOnly) {
      const { claim, session } = runner;
      if (!session.canTrade || this.changes.has(claim.accountId)) continue;
      this.changeUnattended(claim.accountId, async () => {
        const credential = keyring.seal(claim.accountId, session.password);
        if (await lanes.accounts(() => admit(db, claim, credential, true)))
          return void this.watchOnly.delete(runner);
        await this.stop(runner);
        await lanes.accounts(() => markFailed(db, claim, 'already_connected'));
      });
    }
  }

  /** Unless it is marked failed, the fleet finds the account ours but not running, and starts it afresh. */
  private onEnd(runner: AccountRunner, reason: RunnerEnd): void {
    const { db, lanes, log, metrics } = this.context;
    const { claim, recorder, publisher } = runner;
    log.warn({ ...claim, reason }, 'An account has stopped');
    if (reason === 'claim_lost') recorder.abandon();
    if (reason === 'fault') {
      metrics.faults.inc();
      publisher.close();
      recorder.add({ events: [{ ...NO_ENGINE, at: Date.now() }] });
      if (Date.now() - runner.startedAt < SHAKY_MS) this.rest(claim.accountId);
    }
    const stopped = this.stop(runner);
    this.changeUnattended(claim.accountId, async () => {
      await stopped;
      if (reason === 'password_changed')
        await lanes.accounts(() => markFailed(db, claim, 'invalid_credentials'));
    });
  }

  private rest(accountId: string): void {
    this.resting.add(accountId);
    setTimeout(() => this.resting.delete(accountId), REST_MS).unref();
  }

  private changeUnattended(accountId: string, work: () => Promise<void>): void {
    this.change(accountId, work).catch((error) => {
      if (error instanceof ClaimLost) return;
      this.context.log.error({ err: error, accountId }, 'Could not start or stop an account');
    });
  }
}
