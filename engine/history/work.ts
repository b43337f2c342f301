import type { HistoryImport } from '../../domain/account';
import { SymbolShelf, type HistoryContext, type HistoryWorkOptions } from './context';
import { lookUpNextTrades } from './forensics';
import { importDeals } from './importDeals';

/** Late history mostly comes soon after a login, so the checks for it start close together and spread out. */
const FIRST_CHECK_MS = 5_000;
const LAST_CHECK_MS = 600_000;
/** A check counts the whole history on both sides, which is too much for each close of a busy EA. */
const LEAST_CHECK_GAP_MS = 4_000;
const RETRY_MS = 5_000;
/** Lets a flatten finish, and makes one round of its many closes. */
const NUDGE_DELAY_MS = 100;
/** Each announcement makes every open app read its list again. */
const ANNOUNCE_EVERY_MS = 5_000;

export interface HistoryWork {
  /** Trades have changed, the broker is back, or a trader has opened a trade of this position. */
  nudge(openedPositionId?: string): void;
  /** Resolves once nothing more will be written. A read that the terminal never answers does not hold it up. */
  stop(): Promise<void>;
}

/** Keeps one account's stored history complete, in the background: first its deals, then their forensics. */
export function startHistoryWork(options: HistoryWorkOptions): HistoryWork {
  const stopping = new AbortController();
  const { signal } = stopping;
  const opened: string[] = [];
  let timer: NodeJS.Timeout | undefined;
  let writing: Promise<unknown> = Promise.resolve();
  let running = false;
  let nudged = false;
  let checkAfterMs = FIRST_CHECK_MS;
  let checkedAt = 0;
  let progress: HistoryImport | undefined;
  let unannounced = false;
  let announcedAt = 0;

  function report(next: HistoryImport): void {
    progress = next;
    if (!signal.aborted) options.onProgress(next);
  }

  function announce(): void {
    if (!unannounced || signal.aborted) return;
    unannounced = false;
    announcedAt = Date.now();
    options.onTradesChanged();
  }

  function noteChange(): void {
    unannounced = true;
    if (Date.now() - announcedAt >= ANNOUNCE_EVERY_MS) announce();
  }

  const newContext = (): HistoryContext => ({
    ...options,
    signal,
    symbols: new SymbolShelf(options.broker),
    onProgress(next) {
      if (next.progressPct !== progress?.progressPct) report(next);
    },
    onTradesChanged: noteChange,
    write(work) {
      signal.throwIfAborted();
      const written = options.write(work);
      writing = written.catch(() => undefined);
      return written;
    },
  });

  async function check(context: HistoryContext): Promise<void> {
    if (!progress) await options.broker.settled();
    signal.throwIfAborted();
    const { total, gained } = await importDeals(context);
    if (gained || progress?.state !== 'done') report({ state: 'done', progressPct: 100, deals: total });
    announce();
    checkedAt = Date.now();
  }

  async function round(context: HistoryContext): Promise<void> {
    if (Math.abs(Date.now() - checkedAt) >= LEAST_CHECK_GAP_MS) await check(context);
    const checkAt = Date.now() + checkAfterMs;
    // At least once, or a steady stream of nudges would starve the look-ups.
    do {
      const lookedUp = await lookUpNextTrades(context, () => nudged, opened.splice(0));
      if (!lookedUp) return;
      noteChange();
      if (lookedUp.urgent) announce();
      nudged ||= Date.now() >= checkAt;
    } while (!nudged);
  }

  async function run(): Promise<void> {
    running = true;
    nudged = false;
    let waitMs = RETRY_MS;
    try {
      await round(newContext());
      waitMs = checkAfterMs;
      checkAfterMs = Math.min(2 * checkAfterMs, LAST_CHECK_MS);
    } catch (error) {
      if (!signal.aborted) options.log.warn({ err: error }, 'History work failed, and will be retried');
    }
    announce();
    running = false;
    schedule(nudged ? NUDGE_DELAY_MS : waitMs);
  }

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(() => void run(), delayMs);
  }

  schedule(0);
  return {
    nudge(openedPositionId) {
      if (openedPositionId && !opened.includes(openedPositionId)) opened.push(openedPositionId);
      if (!running && !nudged) schedule(NUDGE_DELAY_MS);
      nudged = true;
      checkAfterMs = FIRST_CHECK_MS;
    },
    async stop() {
      stopping.abort();
      clearTimeout(timer);
      await writing;
    },
  };
}
