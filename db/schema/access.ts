import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../domain/auth';
import { instant } from '../columns';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token'),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A phone belongs to its session, so signing out ends its alerts. */
export const pushDevices = pgTable(
  'push_devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    pushToken: text().notNull().unique('push_devices_token'),
  },
  (table) => [index().on(table.sessionId)],
);

/** By address, not by user: a code also signs a new user up. */
export const oneTimeCodes = pgTable('one_time_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The columns, in this order, that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
