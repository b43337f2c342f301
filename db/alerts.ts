import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { EVENT_TYPE_OF, type CodedEvent, type EventCode, type EventType } from '../domain/events/catalogue';
import type { Queryable } from './client';
import { cancelJob, queueJob } from './jobs';
import { events } from './schema/guarding';

/** Which events reach a trader who is not looking. */

type EventRow = typeof events.$inferSelect;
export type StoredEvent = Omit<EventRow, 'code' | 'params'> & CodedEvent;

/** An all-clear waits this long, so that a flapping feed makes one alert and one all-clear. */
const SETTLE_SECONDS = 30;

/** Trouble that has had no all-clear is not reported again any sooner. */
export const REMIND_AFTER_MS = 3_600_000;

const TROUBLES: [trouble: EventCode, allClear: EventCode][] = [
  ['protection_lost', 'protection_restored'],
  ['trading_blocked', 'trading_restored'],
];

const ALERTED_TYPES: EventType[] = ['breach', 'pause', 'disconnect', 'warning'];

/** Single attempts stay in the feed: `close_failing` is their one alert. */
const ATTEMPTS: EventCode[] = ['close_refused', 'close_unconfirmed', 'cancel_refused'];

function deservesAlert({ code, params }: CodedEvent): boolean {
  // The trader has just asked for these two.
  if (code === 'locked') return params.kind !== 'manual' && params.kind !== 'self';
  return ALERTED_TYPES.includes(EVENT_TYPE_OF[code]) && !ATTEMPTS.includes(code);
}

export async function newestEvent(db: Queryable, accountId: string, codes: EventCode[], condition?: SQL) {
  const [row] = await db
    .select()
    .from(events)
    .where(and(eq(events.accountId, accountId), inArray(events.code, codes), condition))
    .orderBy(desc(events.at), desc(events.sequence))
    .limit(1);
  return row as StoredEvent | undefined;
}

export async function queueDelivery(db: Queryable, eventId: string): Promise<void> {
  await queueJob(db, 'push_alerts', { eventId });
  await queueJob(db, 'mail_alert', { eventId });
}

async function repeatsLast(db: Queryable, event: StoredEvent, pair: EventCode[]): Promise<boolean> {
  const last = await newestEvent(db, event.accountId, pair, lt(events.sequence, event.sequence));
  return (
    last?.code === event.code &&
    isDeepStrictEqual(last.params, event.params) &&
    event.at.getTime() - last.at.getTime() < REMIND_AFTER_MS
  );
}

export async function queueAlert(db: Queryable, event: StoredEvent): Promise<void> {
  const pair = TROUBLES.find((codes) => codes.includes(event.code));
  if (!pair) return deservesAlert(event) ? queueDelivery(db, event.id) : undefined;

  const [, allClear] = pair;
  const key = `${allClear}:${event.accountId}`;
  if (event.code === allClear) {
    return queueJob(db, 'all_clear', { eventId: event.id }, { key, delaySeconds: SETTLE_SECONDS });
  }

  // While its all-clear has not gone out, the last alert still says what the trader needs to know.
  const alreadyTold = (await cancelJob(db, key)) || (await repeatsLast(db, event, pair));
  const mustAct = event.code === 'protection_lost' && event.params.reason === 'password_changed';
  if (!alreadyTold || mustAct) await queueDelivery(db, event.id);
}

/** An all-clear that was held up must not arrive after the trouble has come back. */
export async function isOutdatedAllClear(db: Queryable, event: EventRow): Promise<boolean> {
  const pair = TROUBLES.find(([, allClear]) => allClear === event.code);
  return pair !== undefined && (await newestEvent(db, event.accountId, pair))?.id !== event.id;
}
