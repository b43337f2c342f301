import type { FeedEvent } from '../../engine/broker';
import { BrokerClock } from '../../engine/mt5/clock';
import { Feed } from '../../engine/mt5/feed';
import type { Notifications } from '../../engine/mt5/protocol';
import type { Account } from '../broker/core/account';
import { SERVER_NAME } from '../broker/core/records';
import { symbolInfo } from '../broker/terminal/views';
import { Watch } from '../broker/terminal/watch';

type Push = [method: string, params: unknown];

/** The Python bridge sends a poll's snapshot ahead of its ticks, where the simulated broker keeps their order. */
function asPolled(pushes: Push[]): Push[] {
  const ticks = pushes.flatMap(([method, params]) =>
    method === 'ticks' ? (params as Notifications['ticks']).ticks : [],
  );
  ticks.sort((a, b) => a[1] - b[1]);
  return [...pushes.filter(([method]) => method !== 'ticks'), ['ticks', { ticks }]];
}

/** The simulated broker's pushes, read by the engine's own feed. */
export class Terminal {
  readonly clock = new BrokerClock({ stored: null, save: () => {} });
  readonly watch: Watch;
  private readonly feed: Feed;
  private readonly pushes: Push[] = [];
  private isUp = false;

  constructor(
    account: Account,
    private readonly isPolled: boolean,
    emit: (event: FeedEvent) => void,
  ) {
    const { password, clock, instruments } = account;
    const session = { path: '', account, password, since: clock.now() };
    this.watch = new Watch(session, (method, params) => this.pushes.push([method, params]), false);
    this.feed = new Feed(
      {
        login: { server: SERVER_NAME, login: account.terms.login, password },
        clock: this.clock,
        extraSymbols: [],
        passwordCouldTrade: true,
        now: () => clock.now(),
        emit,
        onClockCorrected: () => {},
      },
      {
        findPairs: async (pairs) =>
          [...instruments.values()]
            .filter(({ terms }) => pairs.includes(terms.name))
            .map((instrument) => symbolInfo(account, instrument)),
        watch: (symbols) => this.watch.name(symbols),
        onReadable: () => (this.isUp = true),
        onUnreadable: () => {
          if (this.isUp) emit({ type: 'lost', reason: 'feed_lost' });
          this.isUp = false;
        },
      },
    );
    this.feed.updateWatchList();
  }

  poll(): void {
    while (this.pushes.length > 0) {
      // A poll reads the account after its ticks.
      if (this.isPolled && this.pushes.some(([method]) => method === 'snapshot')) this.watch.beat();
      const pushes = this.pushes.splice(0);
      for (const [method, params] of this.isPolled ? asPolled(pushes) : pushes)
        this.feed.receive(method, params, 0);
    }
  }
}
