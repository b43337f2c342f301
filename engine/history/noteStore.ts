import { and, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { positionNotes } from '../../db/schema/ledger';
import { insertMany } from './insertMany';

export type Notes = Omit<typeof positionNotes.$inferSelect, 'accountId' | 'positionId'>;

/** Notes by position; one that has none yet gets blank ones. */
export class Notebook extends Map<string, Notes> {
  of(positionId: string): Notes {
    const notes = this.get(positionId) ?? {
      seenFills: {},
      foundFills: {},
      seenExtremes: [],
      foundExtremes: {},
    };
    this.set(positionId, notes);
    return notes;
  }
}

/** Adds to what is stored. */
export async function storeNotes(tx: Transaction, accountId: string, notebook: Notebook): Promise<void> {
  if (notebook.size === 0) return;
  const rows = [...notebook].map(([positionId, notes]) => ({ ...notes, accountId, positionId }));
  await insertMany(tx, positionNotes, rows).onConflictDoUpdate({
    target: [positionNotes.accountId, positionNotes.positionId],
    set: {
      seenFills: sql`${positionNotes.seenFills} || excluded.seen_fills`,
      foundFills: sql`${positionNotes.foundFills} || excluded.found_fills`,
      seenExtremes: sql`${positionNotes.seenExtremes} || excluded.seen_extremes`,
      foundExtremes: sql`${positionNotes.foundExtremes} || excluded.found_extremes`,
    },
  });
}

export async function loadNotes(db: Queryable, accountId: string, positionIds: string[]): Promise<Notebook> {
  const rows = await db
    .select()
    .from(positionNotes)
    .where(
      and(
        eq(positionNotes.accountId, accountId),
        sql`${positionNotes.positionId} = any(${sql.param(positionIds)})`,
      ),
    );
  return new Notebook(rows.map((row) => [row.positionId, row]));
}
