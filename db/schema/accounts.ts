import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ACCOUNT_KINDS,
  ACCOUNT_STATUSES,
  CONNECT_FAILURES,
  type AccountLive,
  type HistoryImport,
} from '../../domain/account';
import { instant } from '../columns';
import { engines } from './fleet';
import { users } from './users';

export const ONE_TRADER_INDEX = 'accounts_one_trader';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    server: text().notNull(),
    login: text().notNull(),
    kind: text({ enum: ACCOUNT_KINDS }).notNull(),
    startBalance: numeric(),
    currency: text(),
    status: text({ enum: ACCOUNT_STATUSES }).notNull(),
    failureReason: text({ enum: CONNECT_FAILURES }),
    /** Connected with a password that can trade, which only one account may be for each broker login. */
    canTrade: boolean().notNull().default(false),
    historyImport: jsonb().$type<HistoryImport>(),
    engineId: text().references(() => engines.id, { onDelete: 'set null' }),
    /** Raised by each claim and checked by each write, so that a former owner can store nothing. */
    epoch: integer().notNull().default(0),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.engineId),
    uniqueIndex(ONE_TRADER_INDEX)
      .on(table.server, table.login)
      .where(sql`can_trade`),
  ],
);

/** A column for rows that go when their account does. */
export const ofAccount = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const credentials = pgTable('credentials', {
  accountId: ofAccount().primaryKey(),
  ref: uuid().notNull().defaultRandom(),
  keyId: text().notNull(),
  sealedPassword: text().notNull(),
});

export const accountStates = pgTable('account_states', {
  accountId: ofAccount().primaryKey(),
  /** The guard's own memory, which carries its format version. */
  memory: jsonb().notNull(),
  /** The last view, for when no engine can give a fresh one. */
  live: jsonb().$type<AccountLive>().notNull(),
  /** The last batch of records stored, which tells a retry whether a commit with no answer went through. */
  batchId: uuid().notNull().defaultRandom(),
  savedAt: instant().notNull().defaultNow(),
});
