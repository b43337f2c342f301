import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client';

export type RowOf<Table extends PgTable> = Record<keyof Table['$inferSelect'], unknown>;

/**
 * Inserts rows given as JSON, in one parameter. Drizzle's own `values()` builds a parameter for each cell, which
 * for a few hundred rows holds the event loop, and with it every guard, for many milliseconds.
 */
export function insertMany<Table extends PgTable>(tx: Transaction, table: Table, jsonRows: string[]) {
  const columns = Object.entries(getTableColumns(table))
    .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
    .join(', ');
  return tx
    .insert(table)
    .select(sql`select * from jsonb_to_recordset(${`[${jsonRows.join()}]`}) as given(${sql.raw(columns)})`);
}
