import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../domain/auth';
import { instant } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  emailConfirmed: boolean().notNull().default(false),
  biometricLock: boolean().notNull().default(false),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
  pushAlerts: boolean().notNull().default(true),
  emailAlerts: boolean().notNull().default(true),
  createdAt: instant().notNull().defaultNow(),
});
