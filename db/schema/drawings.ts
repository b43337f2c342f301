import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { DRAWING_TOOLS, type DrawingPoint } from '../../domain/drawing';
import { instant } from '../columns';
import { users } from './users';

export const drawings = pgTable(
  'drawings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    symbol: text().notNull(),
    /** Chosen by the client, so it is unique only within its user and symbol. */
    id: uuid().notNull(),
    tool: text({ enum: DRAWING_TOOLS }).notNull(),
    points: jsonb().$type<DrawingPoint[]>().notNull(),
    version: integer().notNull(),
    /** A deleted drawing's row stays, so that undo can bring it back and a stale client cannot. */
    deletedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.symbol, table.id] })],
);
