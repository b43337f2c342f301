import { bigint, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { EventCode, EventParams } from '../../domain/events/catalogue';
import { PLAN_STATUSES, type ExitPlan } from '../../domain/plans/schema';
import type { RuleSet } from '../../domain/rules';
import { instant } from '../columns';
import { ofAccount } from './accounts';

export const ruleSets = pgTable(
  'rule_sets',
  {
    id: uuid().primaryKey(),
    accountId: ofAccount(),
    version: integer().notNull(),
    ruleSet: jsonb().$type<RuleSet>().notNull(),
  },
  (table) => [unique('rule_sets_version').on(table.accountId, table.version)],
);

export const exitPlans = pgTable(
  'exit_plans',
  {
    id: uuid().primaryKey(),
    accountId: ofAccount(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    plan: jsonb().$type<ExitPlan>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId, table.createdAt)],
);

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders events of the same millisecond. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    accountId: ofAccount(),
    key: text(),
    code: text().$type<EventCode>().notNull(),
    params: jsonb().$type<EventParams[EventCode]>().notNull(),
    at: instant().notNull(),
    latencyMicros: integer(),
  },
  (table) => [
    index().on(table.accountId, table.at, table.sequence),
    unique('events_key').on(table.accountId, table.key),
  ],
);
