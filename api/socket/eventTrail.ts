import { and, desc, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { toRiskEvent } from '../../db/events';
import { events } from '../../db/schema/guarding';
import type { RiskEvent } from '../../domain/events/catalogue';

const MOST_CAUGHT_UP = 200;

/** Follows an account's events across a change of engine, so that a socket gets each of them once. */
export class EventTrail {
  private started = false;
  private lastId: string | undefined;
  private caughtUp = new Set<string>();

  constructor(
    private readonly db: Queryable,
    private readonly accountId: string,
  ) {}

  /** The events stored since the last one that passed. The first call only finds the place. */
  async catchUp(): Promise<RiskEvent[]> {
    const { db, lastId } = this;
    const last = lastId && db.select({ sequence: events.sequence }).from(events).where(eq(events.id, lastId));
    const rows = await db
      .select()
      .from(events)
      .where(and(eq(events.accountId, this.accountId), last ? gt(events.sequence, last) : undefined))
      .orderBy(desc(events.sequence))
      .limit(this.started ? MOST_CAUGHT_UP : 1);

    const missed = this.started ? rows.map(toRiskEvent).reverse() : [];
    this.started = true;
    this.lastId = rows[0]?.id ?? lastId;
    if (missed.length > 0) this.caughtUp = new Set(missed.map(({ id }) => id));
    return missed;
  }

  /** Notes an event from the engine. False if it has been passed on already, from the database. */
  passes({ id }: RiskEvent): boolean {
    if (this.caughtUp.has(id)) return false;
    this.lastId = id;
    return true;
  }
}
