import { and, eq, ne } from 'drizzle-orm';
import { Expo } from 'expo-server-sdk';
import type { Queryable } from '../db/client';
import { oneTimeCodes, pushDevices } from '../db/schema/access';
import { users } from '../db/schema/users';
import {
  changePasswordSchema,
  pushDeviceSchema,
  userChangesSchema,
  userSchema,
  type User,
} from '../domain/auth';
import { stopDeletedAccount } from './accounts/leave';
import { ownedAccounts } from './accounts/store';
import { toUser, type UserRow } from './auth/sessions';
import { changePassword } from './auth/signIn';
import type { ApiContext, Routes } from './context';
import { ApiError } from './http/errors';
import { noBody } from './http/schemas';
import { notifyUser } from './notices';

export async function updateUser(db: Queryable, user: UserRow, changes: Partial<UserRow>): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await db.update(users).set(changes).where(eq(users.id, user.id));
    await notifyUser(db, user.id, { type: 'user_changed' });
  }
  return toUser({ ...user, ...changes });
}

async function deleteUser(context: ApiContext, user: UserRow): Promise<void> {
  const deleted = await context.db.transaction(async (tx) => {
    const owned = await ownedAccounts(tx, user.id);
    await tx.delete(users).where(eq(users.id, user.id));
    await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.email, user.email));
    await notifyUser(tx, user.id, { type: 'signed_out' });
    return owned;
  });
  await Promise.all(deleted.map((account) => stopDeletedAccount(context, account)));
}

const tags = ['me'];
const answersUser = { tags, response: { 200: userSchema } };
const answersNothing = { tags, response: { 204: noBody } };

export const meRoutes: Routes = async (app, context) => {
  const { db } = context;

  app.get('/me', { schema: { ...answersUser, summary: 'Read your user' } }, ({ user }) => toUser(user));

  app.patch(
    '/me',
    { schema: { ...answersUser, summary: 'Change your settings', body: userChangesSchema } },
    ({ user, body }) => updateUser(db, user, body),
  );

  app.delete(
    '/me',
    { schema: { ...answersNothing, summary: 'Delete your user, with every account, password and trade' } },
    async ({ user }, reply) => {
      await deleteUser(context, user);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/password',
    {
      schema: {
        ...answersNothing,
        summary: 'Set your password, and sign your other devices out',
        body: changePasswordSchema,
      },
    },
    async (request, reply) => {
      await changePassword(context, request, request.body);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/push-device',
    {
      schema: {
        ...answersNothing,
        summary: 'Send alerts to an Expo push token, until this device signs out',
        body: pushDeviceSchema,
      },
    },
    async ({ sessionId, body: { token } }, reply) => {
      if (!Expo.isExpoPushToken(token)) throw new ApiError('invalid_input', { fields: { token: 'invalid' } });
      await db
        .insert(pushDevices)
        .values({ sessionId, pushToken: token })
        .onConflictDoUpdate({ target: pushDevices.pushToken, set: { sessionId } });
      await db
        .delete(pushDevices)
        .where(and(eq(pushDevices.sessionId, sessionId), ne(pushDevices.pushToken, token)));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/push-device',
    { schema: { ...answersNothing, summary: 'Send no more alerts to this device' } },
    async ({ sessionId }, reply) => {
      await db.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
      return reply.code(204).send();
    },
  );
};
