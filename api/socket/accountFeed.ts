import { accountLiveSchema, type AccountLive } from '../../domain/account';
import type { AccountUpdate } from '../../domain/socket';
import { ownedAccount, type OwnedAccount } from '../accounts/store';
import { blinded, storedView } from '../accounts/view';
import { ApiError } from '../http/errors';
import { pause } from '../repeat';
import { EventTrail } from './eventTrail';
import type { Peer } from './peer';
import type { SocketServices } from './services';
import { readSnapshot, updated, type Snapshot } from './snapshot';

const SEEK_ENGINE_MS = 1_000;
/** A failed or disconnected account changes only through an API, whose notice cuts this wait short. */
const IDLE_MS = 30_000;

/**
 * One account's messages, from one subscription to its engine. Each round looks the engine up and follows it
 * until that ends. Between engines, the account shows as blind.
 */
export class AccountFeed {
  hasEnded = false;
  private readonly peers = new Set<Peer>();
  private readonly events: EventTrail;
  private round = new AbortController();
  private snapshot: Snapshot | null = null;
  private showsStored = false;

  constructor(
    private readonly services: SocketServices,
    private account: OwnedAccount,
  ) {
    this.events = new EventTrail(services.db, account.id);
    void this.run();
  }

  get epoch(): number {
    return this.account.epoch;
  }

  add(peer: Peer): void {
    this.peers.add(peer);
    if (this.snapshot) peer.send(this.snapshot);
  }

  remove(peer: Peer): void {
    this.peers.delete(peer);
    this.hasEnded = this.peers.size === 0;
    if (this.hasEnded) this.round.abort();
  }

  /** The account's row has changed: starts a new round at once. */
  refresh(): void {
    this.round.abort();
  }

  private async run(): Promise<void> {
    while (!this.hasEnded) {
      const { signal } = (this.round = new AbortController());
      try {
        await this.reread();
        await this.catchUp();
        const followed = await this.follow(signal);
        if (!signal.aborted) await (followed ? this.showBlind() : this.showStored());
      } catch (error) {
        this.showBlind();
        if (error instanceof ApiError)
          return this.peers.forEach((peer) => peer.refuse(error, this.account.id));
        this.services.log.debug({ err: error, accountId: this.account.id }, 'Cannot follow an account');
      }
      const dueAnEngine = ['connected', 'connecting'].includes(this.account.status);
      await pause(dueAnEngine ? SEEK_ENGINE_MS : IDLE_MS, signal);
      if (signal.aborted) this.showsStored = false;
    }
  }

  private async reread(): Promise<void> {
    this.account = await ownedAccount(this.services.db, this.account.userId, this.account.id);
  }

  private async catchUp(): Promise<void> {
    const missed = await this.events.catchUp();
    for (const event of missed) this.publish({ type: 'event', event });
    if (missed.some(({ type }) => type === 'close')) this.publish({ type: 'trades_changed' });
  }

  /** Resolves when the engine's stream ends, with whether it gave anything. */
  private async follow(signal: AbortSignal): Promise<boolean> {
    let followed = false;
    const updates = this.services.engines.stream(this.account, (engine, ref) =>
      engine.updates.subscribe(ref, { signal }),
    );
    for await (const update of updates) {
      if (!followed && update.type === 'live') {
        // Read only now that the stream is open, so that no change falls between the two.
        await this.reread();
        await this.show(update.live);
        await this.catchUp();
        this.showsStored = false;
        followed = true;
      } else if (update.type !== 'event' || this.events.passes(update.event)) {
        this.publish(update);
      }
    }
    return followed;
  }

  private async show(live: AccountLive): Promise<void> {
    this.snapshot = await readSnapshot(this.services.db, this.account, live);
    for (const peer of this.peers) peer.send(this.snapshot);
  }

  private async showStored(): Promise<void> {
    if (this.showsStored && this.snapshot?.account.status === this.account.status) return;
    await this.show(await storedView(this.services.db, this.account));
    this.showsStored = true;
  }

  /** Needs no database, which may be away too. */
  private showBlind(): void {
    const shown = this.snapshot?.account;
    if (shown && shown.protection !== 'blind') {
      this.publish({ type: 'live', live: blinded(this.account, accountLiveSchema.parse(shown)) });
    }
  }

  private publish(update: AccountUpdate): void {
    if (!this.snapshot) return;
    this.snapshot = updated(this.snapshot, update);
    for (const peer of this.peers) peer.send({ ...update, accountId: this.account.id });
  }
}
