import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { BlindReason } from '../domain/account';
import { HOUR_MS } from '../domain/duration';
import { EVENT_TYPE_OF, type CodedEvent, type EventCode, type EventType } from '../domain/events/catalogue';
import type { Queryable } from './client';
import { cancelJob, queueJob } from './jobs';
import { events } from './schema/guarding';

/** Which events reach a trader who is not looking. */

type EventRow = typeof events.$inferSelect;
export type StoredEvent = Omit<EventRow, 'code' | 'params'> & CodedEvent;

/** An all-clear waits this long, so that a flapping feed makes one alert and one all-clear. */
const SETTLE_SECONDS = 30;

/** One move can stop out a whole grid of positions, each with an event of its own. */
const BURST_MS = 10_000;

/** Trouble that has had no all-clear is not reported again any sooner. */
export const REMIND_AFTER_MS = HOUR_MS;

type Trouble = [trouble: EventCode, allClear: EventCode];

const TROUBLES: Trouble[] = [
  ['protection_lost', 'protection_restored'],
  ['trading_blocked', 'trading_restored'],
];

const ALERTED_TYPES: EventType[] = ['breach', 'pause', 'disconnect', 'warning'];

/** Single attempts stay in the feed: `close_failing` is their one alert. */
const ATTEMPTS: EventCode[] = ['close_refused', 'close_unconfirmed', 'cancel_refused'];

function deservesAlert({ code, params }: CodedEvent, besideBreach: boolean): boolean {
  // A breach's alert covers its lock, and the trader has just asked for a pause or lockout.
  if (code === 'locked') return !besideBreach && params.kind !== 'manual' && params.kind !== 'self';
  return ALERTED_TYPES.includes(EVENT_TYPE_OF[code]) && !ATTEMPTS.includes(code);
}

const isLossBy = (event: CodedEvent, reason: BlindReason) =>
  event.code === 'protection_lost' && event.params.reason === reason;

export async function newestEvent(db: Queryable, accountId: string, codes: EventCode[], condition?: SQL) {
  const [row] = await db
    .select()
    .from(events)
    .where(and(eq(events.accountId, accountId), inArray(events.code, codes), condition))
    .orderBy(desc(events.at), desc(events.sequence))
    .limit(1);
  return row as StoredEvent | undefined;
}

async function continuesBurst(db: Queryable, event: StoredEvent): Promise<boolean> {
  if (!('symbol' in event.params)) return false;
  const justBefore = and(
    lt(events.sequence, event.sequence),
    gt(events.at, new Date(event.at.getTime() - BURST_MS)),
    sql`${events.params} ->> 'symbol' = ${event.params.symbol}`,
  );
  return (await newestEvent(db, event.accountId, [event.code], justBefore)) !== undefined;
}

export async function queueDelivery(db: Queryable, eventId: string): Promise<void> {
  await queueJob(db, 'push_alerts', { eventId });
  await queueJob(db, 'mail_alert', { eventId });
}

async function followTrouble(db: Queryable, event: StoredEvent, [trouble, allClear]: Trouble): Promise<void> {
  const key = `${allClear}:${event.accountId}`;
  const last = await newestEvent(
    db,
    event.accountId,
    [trouble, allClear],
    lt(events.sequence, event.sequence),
  );
  if (event.code === allClear) {
    // The trader's own disconnect raises no alarm, and so needs no all-clear.
    if (last?.code !== trouble || isLossBy(last, 'not_connected')) return;
    return queueJob(db, 'all_clear', { eventId: event.id }, { key, delaySeconds: SETTLE_SECONDS });
  }

  // While its all-clear has not gone out, the last alert still says what the trader needs to know.
  const isFlap = (await cancelJob(db, key)) && !isLossBy(event, 'password_changed');
  const isRepeat =
    last?.code === trouble &&
    isDeepStrictEqual(last.params, event.params) &&
    event.at.getTime() - last.at.getTime() < REMIND_AFTER_MS;
  if (!isFlap && !isRepeat && !isLossBy(event, 'not_connected')) await queueDelivery(db, event.id);
}

/** For the events of one transaction. */
export async function queueAlerts(db: Queryable, recorded: StoredEvent[]): Promise<void> {
  const hasBreach = recorded.some(({ code }) => EVENT_TYPE_OF[code] === 'breach');
  for (const event of recorded) {
    const trouble = TROUBLES.find((codes) => codes.includes(event.code));
    if (trouble) await followTrouble(db, event, trouble);
    else if (deservesAlert(event, hasBreach) && !(await continuesBurst(db, event)))
      await queueDelivery(db, event.id);
  }
}

/** An all-clear that was held up must not arrive after the trouble has come back. */
export async function isOutdatedAllClear(db: Queryable, event: EventRow): Promise<boolean> {
  const trouble = TROUBLES.find(([, allClear]) => allClear === event.code);
  return trouble !== undefined && (await newestEvent(db, event.accountId, trouble))?.code !== event.code;
}
