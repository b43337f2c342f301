import type { Logger } from 'pino';
import { DAY_MS } from '../../domain/duration';
import type { BrokerLink, FeedEvent, LoginFailure } from '../broker';
import { DEAL_WINDOW_MS } from '../guard/contract';
import { Attachment, RETRY_MS } from './attachment';
import { BrokerClock, type ClockStore } from './clock';
import { createHistory } from './history';
import { HistoryReader } from './history/reader';
import type { HistorySource } from './history/source';
import type { BrokerLogin, TerminalHost } from './protocol';
import { Senders } from './senders';
import { Supervisor } from './supervisor';
import type { WatcherContext } from './watcher';

/** Leaves the API time to answer within the minute that a trader waits. */
const FIRST_LOGIN_MS = 57_000;

interface BrokerLinkOptions {
  accountId: string;
  login: BrokerLogin;
  terminals: TerminalHost;
  senders: number;
  pollMs: number;
  serverClock: ClockStore;
  log: Logger;
  onFeed(event: FeedEvent): void;
}

export interface OpenedBrokerLink extends BrokerLink {
  /**
   * Null once the first snapshot has been fed. A failure is reported here and not as a `lost` event. The link
   * keeps trying after it, until it is closed, unless the credentials were refused.
   */
  firstLogin: Promise<LoginFailure | null>;
  /** What `history` is made of, so that another thread can make its own. */
  historySource: HistorySource;
  clock: BrokerClock;
}

/** One account's way to its broker: a terminal, with a process that watches, one for history and a few that send. */
export function openBrokerLink(options: BrokerLinkOptions): OpenedBrokerLink {
  const { accountId, login, terminals, pollMs, log, onFeed } = options;
  let status: 'connecting' | 'up' | 'down' | 'closed' = 'connecting';
  let redating: NodeJS.Timeout | undefined;
  let wantedSymbols: string[] = [];

  let resolveFirstLogin: (failure: LoginFailure | null) => void;
  const firstLogin = new Promise<LoginFailure | null>((resolve) => (resolveFirstLogin = resolve));
  const firstLoginDeadline = setTimeout(() => onLoginFailure('timeout'), FIRST_LOGIN_MS);
  void firstLogin.then(() => clearTimeout(firstLoginDeadline));

  const clock = new BrokerClock(options.serverClock);
  const historyProcess = new Attachment({ login, log, urgent: false });
  const historySource = new HistoryReader(historyProcess, (slow) => {
    if (slow === context.historyIsSlow) return;
    context.historyIsSlow = slow;
    supervisor.watcher?.configure();
  });
  const history = createHistory(historySource, clock);
  const senders = new Senders({
    count: options.senders,
    login,
    log,
    onNoneLeft: () => supervisor.watcher?.stopWatching('No process can send orders'),
  });

  const context: WatcherContext = {
    login,
    clock,
    pollMs,
    historyIsSlow: false,
    extraSymbols: [],
    passwordCouldTrade: false,
    now: () => Date.now(),
    emit(event) {
      if (event.type === 'snapshot' && status !== 'up') {
        if (status === 'down') history.unsettle();
        status = 'up';
        resolveFirstLogin(null);
      }
      onFeed(event);
    },
    onLost(reason) {
      if (status !== 'up') return;
      status = 'down';
      log.warn({ reason }, 'Lost the broker feed');
      onFeed({ type: 'lost', reason: 'feed_lost' });
    },
    onClockCorrected: redateDeals,
  };

  const supervisor: Supervisor = new Supervisor({
    accountId,
    terminals,
    context,
    senders: senders.attachments,
    history: historyProcess,
    log,
    onLoginFailure,
  });

  function onLoginFailure(failure: LoginFailure): void {
    if (status === 'down' && failure === 'invalid_credentials')
      onFeed({ type: 'lost', reason: 'password_changed' });
    if (status === 'connecting') status = 'down';
    resolveFirstLogin(failure);
  }

  /** Deals that were dated under a wrong offset may belong to another trading day. */
  function redateDeals(): void {
    clearTimeout(redating);
    history
      .recentDeals(Date.now() - DEAL_WINDOW_MS - DAY_MS, [])
      .then((deals) => supervisor.watcher?.restate(deals))
      .catch(() => {
        if (status !== 'closed') redating = setTimeout(redateDeals, RETRY_MS);
      });
  }

  /** A symbol's first tick copy can take 45 s. The history process makes it, so that a chart blinds no guard. */
  async function watchAlso(symbols: string[]): Promise<void> {
    wantedSymbols = symbols;
    const added = symbols.filter((symbol) => !context.extraSymbols.includes(symbol));
    await Promise.allSettled(added.map((symbol) => history.ticks(symbol, Date.now() - 1, Date.now())));
    if (symbols !== wantedSymbols) return;
    context.extraSymbols = symbols;
    supervisor.watcher?.updateWatchList();
  }

  return {
    firstLogin,
    history,
    historySource,
    clock,
    send: (request) => senders.send(request),
    watchAlso: (symbols) => void watchAlso(symbols),
    async close() {
      status = 'closed';
      resolveFirstLogin('timeout');
      clearTimeout(redating);
      senders.close();
      historyProcess.close();
      await supervisor.stop();
    },
  };
}
