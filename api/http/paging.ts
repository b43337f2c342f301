import { z } from 'zod';
import type { Page } from '../../domain/envelopes';
import { ApiError } from './errors';

/** A cursor is the sort key of a page's last row, so pages stay right while rows are added. */

export const cursorTime = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0))
  .transform((ms) => new Date(ms).toISOString());

export function readCursor<Key>(cursor: string | null, key: z.ZodType<Key>): Key | null {
  if (cursor === null) return null;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', { fields: { cursor: 'invalid' } });
  }
}

/** Makes a page of `rows`, which were read with `limit + 1`. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}
