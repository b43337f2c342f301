import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sessions } from '../../db/schema/access';
import {
  codeRequestSchema,
  confirmEmailSchema,
  resetPasswordSchema,
  signedInSchema,
  signInSchema,
  signOutSchema,
  signUpSchema,
  userSchema,
} from '../../domain/auth';
import type { Routes } from '../context';
import { ApiError } from '../http/errors';
import { noBody } from '../http/schemas';
import { updateUser } from '../me';
import { redeemCode, requestCode } from './codes';
import { networkOf } from './rateLimits';
import { endSessions } from './sessions';
import { signInWithCode, signInWithPassword, signUp } from './signIn';

const tags = ['auth'];
const signsIn = { tags, response: { 200: signedInSchema } };

export const authRoutes: Routes = async (app, context) => {
  const { db, limits } = context;
  const entrance = {
    config: { public: true },
    onRequest: (request: FastifyRequest) => limits.entriesByIp.count(networkOf(request.ip)),
  };

  app.post(
    '/auth/sign-up',
    { ...entrance, schema: { ...signsIn, summary: 'Sign up with a password', body: signUpSchema } },
    ({ body }) => signUp(context, body),
  );

  app.post(
    '/auth/sign-in',
    { ...entrance, schema: { ...signsIn, summary: 'Sign in with a password or a code', body: signInSchema } },
    async ({ body: { email, password, code } }) => {
      if (!code) return signInWithPassword(context, email, password ?? '');
      const signedIn = await signInWithCode(context, email, code);
      if (!signedIn) throw new ApiError('wrong_code', { status: 401 });
      return signedIn;
    },
  );

  app.post(
    '/auth/code',
    {
      ...entrance,
      schema: {
        tags,
        summary: 'Send a one-time code by e-mail',
        body: codeRequestSchema,
        response: { 202: z.object({}) },
      },
    },
    async ({ body }, reply) => {
      await requestCode(context, body.email, body.language);
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/reset-password',
    {
      ...entrance,
      schema: {
        ...signsIn,
        summary: 'Set a new password with a code, and sign in',
        body: resetPasswordSchema,
      },
    },
    async ({ body }) => {
      const signedIn = await signInWithCode(context, body.email, body.code, body.password);
      if (!signedIn) throw new ApiError('wrong_code');
      return signedIn;
    },
  );

  app.post(
    '/auth/confirm-email',
    {
      schema: {
        tags,
        summary: 'Confirm your address with a code',
        body: confirmEmailSchema,
        response: { 200: userSchema },
      },
    },
    async ({ user, body }) => {
      if (!(await redeemCode(context, user.email, body.code))) throw new ApiError('wrong_code');
      return updateUser(db, user, { emailConfirmed: true });
    },
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        tags,
        summary: 'Revoke this token, or all of yours',
        body: signOutSchema,
        response: { 204: noBody },
      },
    },
    async ({ user, sessionId, body }, reply) => {
      await endSessions(db, user.id, body.everywhere ? undefined : eq(sessions.id, sessionId));
      return reply.code(204).send();
    },
  );
};
