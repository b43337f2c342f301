import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client';

/**
 * Sends the rows as one JSON parameter. Drizzle's own `values()` builds a parameter for each cell, which for a
 * few hundred rows holds the event loop, and with it every guard, for many milliseconds.
 */
export function insertMany<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: Record<keyof Table['$inferSelect'], unknown>[],
) {
  const columns = Object.entries(getTableColumns(table))
    .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
    .join(', ');
  return tx
    .insert(table)
    .select(sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(columns)})`);
}
