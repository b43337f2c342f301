import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const engines = pgTable('engines', {
  id: text().primaryKey(),
  /** Where an API reaches this engine's router. */
  url: text().notNull(),
  capacity: integer().notNull(),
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
