import { and, desc, eq, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/client';
import { drawings } from '../db/schema/drawings';
import { users } from '../db/schema/users';
import {
  drawingSchema,
  drawingsQuerySchema,
  drawingsSavedSchema,
  drawingsSaveSchema,
  MAX_DRAWINGS_A_SYMBOL,
  MAX_DRAWINGS_A_USER,
  mergeDrawings,
  type Drawing,
  type DrawingsSave,
  type DrawingsSaved,
} from '../domain/drawing';
import { pageOf } from '../domain/envelopes';
import type { Routes } from './context';
import { ApiError } from './http/errors';
import { notifyUser } from './notices';

const DELETIONS_REMEMBERED = 1_000;

const ofSymbol = (userId: string, symbol: string) =>
  and(eq(drawings.userId, userId), eq(drawings.symbol, symbol));

const listDrawings = (db: Queryable, userId: string, symbol: string): Promise<Drawing[]> =>
  db
    .select()
    .from(drawings)
    .where(and(ofSymbol(userId, symbol), isNull(drawings.deletedAt)))
    .orderBy(drawings.id);

async function forgetOldDeletions(tx: Transaction, userId: string): Promise<void> {
  const deleted = and(eq(drawings.userId, userId), isNotNull(drawings.deletedAt));
  const newestToForget = tx
    .select({ at: drawings.deletedAt })
    .from(drawings)
    .where(deleted)
    .orderBy(desc(drawings.deletedAt))
    .offset(DELETIONS_REMEMBERED)
    .limit(1);
  await tx.delete(drawings).where(and(deleted, lte(drawings.deletedAt, newestToForget)));
}

async function saveDrawings(tx: Transaction, userId: string, save: DrawingsSave): Promise<DrawingsSaved> {
  const { symbol } = save;
  // One user's saves take turns, so that two at once can neither share a version nor pass the limit.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const ids = save.drawings.map(({ id }) => id);
  const rows = await tx
    .select()
    .from(drawings)
    .where(and(ofSymbol(userId, symbol), inArray(drawings.id, ids)));
  const stored = rows.map((row) => ({ ...row, deleted: row.deletedAt !== null }));
  const { changed, outdated } = mergeDrawings(stored, save.drawings);
  if (changed.length === 0) return { items: await listDrawings(tx, userId, symbol), outdated };

  await tx
    .insert(drawings)
    .values(
      changed.map(({ deleted, ...row }) => ({
        ...row,
        userId,
        symbol,
        deletedAt: deleted ? new Date() : null,
      })),
    )
    .onConflictDoUpdate({
      target: [drawings.userId, drawings.symbol, drawings.id],
      set: {
        tool: sql`excluded.tool`,
        points: sql`excluded.points`,
        version: sql`excluded.version`,
        deletedAt: sql`excluded.deleted_at`,
      },
    });
  const items = await listDrawings(tx, userId, symbol);
  const total = await tx.$count(drawings, and(eq(drawings.userId, userId), isNull(drawings.deletedAt)));
  if (items.length > MAX_DRAWINGS_A_SYMBOL || total > MAX_DRAWINGS_A_USER)
    throw new ApiError('too_many_drawings');

  if (changed.some(({ deleted }) => deleted)) await forgetOldDeletions(tx, userId);
  await notifyUser(tx, userId, { type: 'drawings_changed', symbol });
  return { items, outdated };
}

export const drawingRoutes: Routes = async (app, { db }) => {
  app.get(
    '/drawings',
    {
      schema: {
        summary: "The user's drawings on a symbol; without `limit`, all of them",
        tags: ['chart'],
        querystring: drawingsQuerySchema,
        response: { 200: pageOf(drawingSchema) },
      },
    },
    async ({ user, query: { symbol, cursor, limit } }) => {
      const rest = (await listDrawings(db, user.id, symbol)).filter(({ id }) => id >= (cursor ?? ''));
      return { items: rest.slice(0, limit), nextCursor: rest[limit]?.id ?? null };
    },
  );

  app.put(
    '/drawings',
    {
      schema: {
        summary: 'Add, change or delete drawings, each on its own',
        tags: ['chart'],
        body: drawingsSaveSchema,
        response: { 200: drawingsSavedSchema },
      },
    },
    ({ user, body }) => db.transaction((tx) => saveDrawings(tx, user.id, body)),
  );
};
