import type { EventCode, RiskEvent } from '../domain/events/catalogue';
import type { Queryable } from './client';
import { cancelJob, queueJob } from './jobs';

/** Which events reach a trader who is not looking. */

/** An all-clear waits this long, so that a flapping feed makes one alert and one all-clear. */
const SETTLE_SECONDS = 30;

const ALL_CLEAR_OF: Partial<Record<EventCode, EventCode>> = {
  protection_lost: 'protection_restored',
  trading_blocked: 'trading_restored',
};

/** Single attempts stay in the feed: `close_failing` is their one alert. */
const ATTEMPTS: EventCode[] = ['close_refused', 'close_unconfirmed', 'cancel_refused'];

function deservesAlert(event: RiskEvent): boolean {
  // The trader has just asked for these two.
  if (event.code === 'locked') return event.params.kind !== 'manual' && event.params.kind !== 'self';
  return ['breach', 'pause', 'disconnect', 'warning'].includes(event.type) && !ATTEMPTS.includes(event.code);
}

const allClearKey = (code: EventCode, accountId: string) => `${code}:${accountId}`;

export async function queueDelivery(db: Queryable, eventId: string): Promise<void> {
  await queueJob(db, 'push_alerts', { eventId });
  await queueJob(db, 'mail_alert', { eventId });
}

export async function queueAlert(db: Queryable, event: RiskEvent): Promise<void> {
  if (Object.values(ALL_CLEAR_OF).includes(event.code)) {
    const key = allClearKey(event.code, event.accountId);
    return queueJob(db, 'all_clear', { eventId: event.id }, { key, delaySeconds: SETTLE_SECONDS });
  }

  // While its all-clear has not gone out, the last alert still says what the trader needs to know.
  const allClear = ALL_CLEAR_OF[event.code];
  const alreadyTold = allClear !== undefined && (await cancelJob(db, allClearKey(allClear, event.accountId)));
  const mustAct = event.code === 'protection_lost' && event.params.reason === 'password_changed';
  if (deservesAlert(event) && (!alreadyTold || mustAct)) await queueDelivery(db, event.id);
}
