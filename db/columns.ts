import { timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, as in JavaScript, so that a time survives the trip through a page cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
