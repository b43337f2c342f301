import { setTimeout as delay } from 'node:timers/promises';
import type { Database } from '../../db/client';
import { epochsOf, type Epochs } from '../../db/fleet';
import { refuse, succeed, type Outcome } from '../../domain/refusal';
import { openEngineDatabase } from '../database';
import type { Connections } from '../runtime/connections';
import type { EngineContext } from '../runtime/context';
import type { Roster } from '../runtime/roster';
import type { AccountRunner } from '../runtime/runner';
import { AllClears } from './allClears';
import { doChores } from './chores';
import { claimAccounts, ClaimLost, releaseClaims, type Claim } from './claims';
import { Membership } from './membership';

const BEAT_MS = 1_000;
const CHORES_MS = 5_000;

function dropMoved(runners: AccountRunner[], epochs: Epochs): void {
  for (const runner of runners) {
    if (epochs[runner.claim.accountId] !== runner.claim.epoch) runner.fail(new ClaimLost());
  }
}

/** Keeps what this engine runs in step with what the database says it should. */
export class Fleet {
  /** A connection of its own, so that no amount of other work can delay the heartbeat. */
  private readonly db: Database;
  private readonly membership: Membership;
  private readonly allClears = new AllClears();
  private readonly ending = new AbortController();
  private loops: Promise<void>[] = [];
  private state: 'serving' | 'leaving' | 'replaced' = 'serving';

  constructor(
    private readonly context: EngineContext,
    private readonly roster: Roster,
    private readonly connections: Connections,
  ) {
    this.db = openEngineDatabase(context.settings.databaseUrl, context.log, { max: 1 });
    this.membership = new Membership(this.db, context.settings);
  }

  get isReady(): boolean {
    return this.state === 'serving' && this.context.lease.isHeld();
  }

  async join(url: string): Promise<void> {
    await this.membership.join(url);
    await this.beat();
    this.loops = [
      this.repeat(BEAT_MS, () => this.beat().catch((error) => this.onOutage(error))),
      this.repeat(CHORES_MS, async () => {
        if (!this.isReady) return;
        await this.allClears.give();
        await doChores(this.context, this.roster, this.connections);
      }),
    ];
  }

  /** Stores every account and frees it for the other engines, which look for such accounts every second. */
  async leave(): Promise<void> {
    const complain = (error: unknown) => this.context.log.warn({ err: error }, 'Could not hand over cleanly');
    this.state = 'leaving';
    this.connections.close();
    if (this.context.lease.isHeld()) await this.membership.closeToNewAccounts().catch(complain);
    await this.roster.handOverAll();
    this.ending.abort();
    await Promise.all(this.loops);
    if (this.context.lease.isHeld()) await this.membership.leave().catch(complain);
    await this.db.$client.end();
  }

  /** With a lease, our own reading is the newer one. */
  heedEpochs(engineId: string, epochs: Epochs): Outcome<null> {
    if (engineId !== this.context.settings.id) return refuse('not_found');
    if (!this.context.lease.isHeld()) dropMoved(this.roster.all(), epochs);
    return succeed(null);
  }

  private async repeat(everyMs: number, work: () => Promise<void>): Promise<void> {
    const { signal } = this.ending;
    while (await delay(everyMs, true, { signal }).catch(() => false)) await work();
  }

  private async beat(): Promise<void> {
    const { lease, log } = this.context;
    const sentAt = Date.now();
    // Listed first: an account that starts while we ask may be missing from the answer.
    const runners = this.roster.all();
    if (!(await this.membership.beat())) return this.onReplaced();
    const epochs = await epochsOf(this.db, this.context.settings.id);
    dropMoved(runners, epochs);

    const wasHeld = lease.isHeld();
    lease.renew(sentAt);
    if (!lease.isHeld()) return;
    if (!wasHeld) {
      log.info('Holding a lease');
      this.tellGuards();
      this.allClears.mayBeOwedTo(this.roster.all());
    }
    const strays = Object.keys(epochs)
      .filter((accountId) => !this.roster.has(accountId))
      .map((accountId) => ({ accountId, epoch: epochs[accountId] ?? 0 }));
    await this.fillRoom(strays);
    // Those just claimed have a new epoch, so this frees only the ones that we cannot run.
    await releaseClaims(this.db, strays);
  }

  private async fillRoom(strays: Claim[]): Promise<void> {
    const { settings, keyring, lease } = this.context;
    const { room, changingIds, restingIds } = this.roster;
    if (this.state !== 'serving' || room <= 0) return;
    const claims = await claimAccounts(this.db, lease.claimant, {
      room,
      servers: settings.servers,
      keyIds: keyring.keyIds,
      strayIds: strays.map(({ accountId }) => accountId),
      exceptIds: [...changingIds, ...restingIds],
    });
    // A connect may have taken a place meanwhile. What we do not start is a stray at the next beat.
    for (const claim of claims.slice(0, this.state === 'serving' ? Math.max(0, this.roster.room) : 0)) {
      this.roster.resume(claim);
    }
  }

  private onOutage(error: unknown): void {
    const { lease, log } = this.context;
    if (lease.isHeld())
      log.error({ err: error }, 'PostgreSQL is out of reach: only closes that limit a loss go on');
    lease.lose();
    this.tellGuards();
  }

  private onReplaced(): void {
    if (this.state === 'serving') this.context.log.fatal('Another engine has started with this ENGINE_ID');
    this.state = 'replaced';
    this.context.lease.lose();
    this.connections.close();
    for (const runner of this.roster.all()) runner.fail(new ClaimLost());
  }

  private tellGuards(): void {
    for (const runner of this.roster.all()) runner.checkStorage();
  }
}
