import type { RiskEvent } from '../../domain/events/catalogue';

export interface EventEntry {
  kind: 'event';
  key: string;
  /** The latest, where several attempts are grouped. */
  event: RiskEvent;
  attempts: number;
  firstAt: string;
  /** For a breach: how long it took until nothing was open. */
  flatAfterMs?: number;
}

type FeedRow = { kind: 'day'; key: string } | EventEntry;

const SAME_MOMENT_MS = 250;

/** The attempts at one close, or one cancel, share a subject. */
function attemptOf({ accountId, params }: RiskEvent) {
  if (!('attempt' in params)) return null;
  const target = 'ticket' in params ? `order ${params.ticket}` : `position ${params.positionId}`;
  return { subject: `${accountId} ${target}`, isFirst: params.attempt === 1 };
}

/** A `flat` event does not name its breach, but it counts its time from that moment. */
function timeToFlat(breach: RiskEvent, events: RiskEvent[]): number | undefined {
  if (breach.type !== 'breach' || breach.code === 'per_trade_breach') return undefined;
  for (const event of events) {
    if (event.code !== 'flat' || event.accountId !== breach.accountId) continue;
    const startedAt = Date.parse(event.at) - event.params.tookMs;
    if (Math.abs(startedAt - Date.parse(breach.at)) <= SAME_MOMENT_MS) return event.params.tookMs;
  }
}

/** Events, newest first, under a heading for each day and with repeated attempts as one row. */
export function feedRowsOf(events: RiskEvent[], dayOf: (at: string) => string): FeedRow[] {
  const rows: FeedRow[] = [];
  const openRuns = new Map<string, EventEntry>();
  let currentDay: string | undefined;

  // The socket delivers in the order of recording, and a close found in history is recorded late.
  for (const event of [...events].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))) {
    const day = dayOf(event.at);
    if (day !== currentDay) {
      currentDay = day;
      openRuns.clear();
      rows.push({ kind: 'day', key: day });
    }

    const attempt = attemptOf(event);
    let entry = attempt && openRuns.get(attempt.subject);
    if (entry) {
      entry.attempts++;
      entry.firstAt = event.at;
    } else {
      const flatAfterMs = timeToFlat(event, events);
      entry = { kind: 'event', key: event.id, event, attempts: 1, firstAt: event.at, flatAfterMs };
      rows.push(entry);
    }
    if (attempt?.isFirst) openRuns.delete(attempt.subject);
    else if (attempt) openRuns.set(attempt.subject, entry);
  }
  return rows;
}
