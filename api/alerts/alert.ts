import { eq } from 'drizzle-orm';
import { isOutdatedAllClear } from '../../db/alerts';
import type { Database } from '../../db/client';
import { toRiskEvent } from '../../db/events';
import { accounts } from '../../db/schema/accounts';
import { events } from '../../db/schema/guarding';
import { users } from '../../db/schema/users';
import type { RiskEvent } from '../../domain/events/catalogue';
import { wordEvent, type EventWording, type Reader } from '../../domain/events/wording';
import { DEFAULT_RESET } from '../../domain/tradingDay';
import type { UserRow } from '../auth/sessions';
import { currentRules } from '../rules';

export interface Alert extends EventWording {
  event: RiskEvent;
  label: string;
  user: UserRow;
  reader: Reader;
}

/** An event in its owner's language and the account's time zone. Null if it should no longer be sent. */
export async function readAlert(db: Database, eventId: string): Promise<Alert | null> {
  const [row] = await db
    .select({ event: events, label: accounts.label, user: users })
    .from(events)
    .innerJoin(accounts, eq(accounts.id, events.accountId))
    .innerJoin(users, eq(users.id, accounts.userId))
    .where(eq(events.id, eventId));
  if (!row || (await isOutdatedAllClear(db, row.event))) return null;

  const { label, user } = row;
  const event = toRiskEvent(row.event);
  const { timezone } = (await currentRules(db, event.accountId)) ?? DEFAULT_RESET;
  const reader = { language: user.language, timezone };
  const { title, body } = wordEvent(event, reader);
  return { event, label, user, reader, title: `${label}: ${title}`, body };
}
