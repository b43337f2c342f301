import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { accounts } from '../../db/schema/accounts';
import { accountChangesSchema, accountSchema, connectSchema, reconnectSchema } from '../../domain/account';
import { pageOf, pageQuerySchema } from '../../domain/envelopes';
import { id } from '../../domain/fields';
import type { Routes } from '../context';
import { cursorTime, readCursor, toPage } from '../http/paging';
import { idParams, noBody } from '../http/schemas';
import { notifyAccountChanged } from '../notices';
import { connectAccount, reconnectAccount } from './connect';
import { deleteAccount, disconnectAccount } from './leave';
import { ownedAccount, ownedAccounts } from './store';
import { currentAccount } from './view';

const tags = ['accounts'];

/** What the routes that act on one account, and answer with it, have in common. */
export const onAccount = { tags, params: idParams, response: { 200: accountSchema } };

const accountCursor = z.tuple([cursorTime, id]);

export const accountRoutes: Routes = async (app, context) => {
  const { db } = context;
  const read = async (userId: string, accountId: string) =>
    currentAccount(context, await ownedAccount(db, userId, accountId));

  app.get(
    '/accounts',
    {
      schema: {
        tags,
        summary: 'List your accounts, oldest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(accountSchema) },
      },
    },
    async ({ user, query }) => {
      const after = readCursor(query.cursor, accountCursor);
      const later = after ? sql`(${accounts.createdAt}, ${accounts.id}) > ${after}` : undefined;
      const rows = await ownedAccounts(db, user.id, later).limit(query.limit + 1);
      const page = toPage(rows, query.limit, (row) => [row.createdAt.getTime(), row.id]);
      return { ...page, items: await Promise.all(page.items.map((row) => currentAccount(context, row))) };
    },
  );

  app.post(
    '/accounts',
    {
      schema: {
        tags,
        summary: 'Connect an account, which takes up to 60 s',
        body: connectSchema,
        response: { 200: accountSchema },
      },
    },
    ({ user, body }) => connectAccount(context, user.id, body),
  );

  app.get('/accounts/:id', { schema: { ...onAccount, summary: 'Read an account' } }, ({ user, params }) =>
    read(user.id, params.id),
  );

  app.patch(
    '/accounts/:id',
    { schema: { ...onAccount, summary: "Change an account's label or kind", body: accountChangesSchema } },
    async ({ user, params, body }) => {
      const account = await ownedAccount(db, user.id, params.id);
      if (Object.keys(body).length > 0) {
        await db.update(accounts).set(body).where(eq(accounts.id, account.id));
        await notifyAccountChanged(db, account);
      }
      return read(user.id, account.id);
    },
  );

  app.delete(
    '/accounts/:id',
    {
      schema: {
        ...onAccount,
        summary: 'Delete an account, with its password and history',
        response: { 204: noBody },
      },
    },
    async ({ user, params }, reply) => {
      await deleteAccount(context, await ownedAccount(db, user.id, params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/accounts/:id/disconnect',
    { schema: { ...onAccount, summary: 'End protection, keeping rules, locks and history' } },
    async ({ user, params }) => {
      await disconnectAccount(context, await ownedAccount(db, user.id, params.id));
      return read(user.id, params.id);
    },
  );

  app.post(
    '/accounts/:id/reconnect',
    {
      schema: {
        ...onAccount,
        summary: 'Log in again, with the stored password or a new one',
        body: reconnectSchema,
      },
    },
    async ({ user, params, body }) =>
      reconnectAccount(context, await ownedAccount(db, user.id, params.id), body.password),
  );
};
