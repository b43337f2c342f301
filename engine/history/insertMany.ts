import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client';

/** Times are ISO 8601 text. */
export type RowOf<Table extends PgTable> = Record<keyof Table['$inferSelect'], unknown>;

/** Sends an array for each column. Drizzle's own `values()` makes a parameter of each cell, which is far slower. */
export function insertMany<Table extends PgTable>(tx: Transaction, table: Table, rows: RowOf<Table>[]) {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => {
    const cells = JSON.stringify(rows.map((row) => row[field]));
    return sql`json_array_elements_text(${cells})::${sql.raw(column.getSQLType())}`;
  });
  return tx.insert(table).select(sql`select ${sql.join(columns, sql`, `)}`);
}
