import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const engines = pgTable('engines', {
  id: text().primaryKey(),
  /** New at each start, so that of two processes with one id the older can tell that it has been replaced. */
  runId: uuid().notNull().defaultRandom(),
  /** Where an API reaches this engine's router. */
  url: text().notNull(),
  capacity: integer().notNull(),
  /** The broker servers that its terminals know. */
  servers: text().array().notNull().default([]),
  /** No foreign key: deleting the user must not open the machine to others. */
  reservedForUserId: uuid(),
  heartbeatAt: instant().notNull().defaultNow(),
});

/** The operator's catalogue, as the engines publish it. */
export const brokerServers = pgTable('broker_servers', {
  name: text().primaryKey(),
  /** What has been learnt of the server's clock. */
  clock: jsonb(),
});
