import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../db/client';
import { accounts } from '../db/schema/accounts';
import { exitPlans } from '../db/schema/guarding';
import { pageOf } from '../domain/envelopes';
import { choiceInput, id, optionalInput } from '../domain/fields';
import {
  exitPlanSchema,
  OPEN_STATUSES,
  PLAN_STATUSES,
  planInputSchema,
  type ExitPlan,
} from '../domain/plans/schema';
import { accountScope, ownedAccount } from './accounts/store';
import type { Routes } from './context';
import { ApiError } from './http/errors';
import { cursorTime, readCursor, toPage } from './http/paging';
import { accountListQuery, idParams } from './http/schemas';

const selectPlans = (db: Queryable, ...conditions: (SQL | undefined)[]) =>
  db
    .select({ plan: exitPlans.plan, createdAt: exitPlans.createdAt })
    .from(exitPlans)
    .innerJoin(accounts, eq(accounts.id, exitPlans.accountId))
    .where(and(...conditions))
    .orderBy(desc(exitPlans.createdAt), desc(exitPlans.id));

export async function openPlans(db: Queryable, accountId: string): Promise<ExitPlan[]> {
  const rows = await selectPlans(db, eq(accounts.id, accountId), inArray(exitPlans.status, OPEN_STATUSES));
  return rows.map(({ plan }) => plan);
}

const answersPlan = { tags: ['plans'], response: { 200: exitPlanSchema } };
const planCursor = z.tuple([cursorTime, id]);

export const planRoutes: Routes = async (app, { db, engines }) => {
  async function ownedPlan(userId: string, planId: string) {
    const [row] = await selectPlans(db, eq(accounts.userId, userId), eq(exitPlans.id, planId));
    if (!row) throw new ApiError('not_found');
    return { planId: row.plan.id, account: await ownedAccount(db, userId, row.plan.accountId) };
  }

  app.get(
    '/plans',
    {
      schema: {
        ...answersPlan,
        summary: 'List exit plans, newest first',
        querystring: accountListQuery.extend({ status: optionalInput(choiceInput(PLAN_STATUSES)) }),
        response: { 200: pageOf(exitPlanSchema) },
      },
    },
    async ({ user, query }) => {
      const before = readCursor(query.cursor, planCursor);
      const rows = await selectPlans(
        db,
        await accountScope(db, user.id, query.accountId),
        query.status ? eq(exitPlans.status, query.status) : undefined,
        before ? sql`(${exitPlans.createdAt}, ${exitPlans.id}) < ${before}` : undefined,
      ).limit(query.limit + 1);
      const page = toPage(rows, query.limit, (row) => [row.createdAt.getTime(), row.plan.id]);
      return { ...page, items: page.items.map(({ plan }) => plan) };
    },
  );

  app.post(
    '/plans',
    {
      schema: {
        ...answersPlan,
        summary: 'Create a plan, for an open position or the next matching one',
        body: planInputSchema,
      },
    },
    async ({ user, body: { accountId, ...draft } }) => {
      const account = await ownedAccount(db, user.id, accountId);
      return engines.call(account, (engine, ref) => engine.createPlan.mutate({ ...ref, draft }));
    },
  );

  app.put(
    '/plans/:id',
    { schema: { ...answersPlan, summary: 'Edit an open plan', params: idParams, body: planInputSchema } },
    async ({ user, params, body: { accountId, ...draft } }) => {
      const { account, planId } = await ownedPlan(user.id, params.id);
      if (accountId.toLowerCase() !== account.id) throw new ApiError('not_found');
      return engines.call(account, (engine, ref) => engine.editPlan.mutate({ ...ref, planId, draft }));
    },
  );

  app.delete(
    '/plans/:id',
    { schema: { ...answersPlan, summary: 'Cancel an open plan', params: idParams } },
    async ({ user, params }) => {
      const { account, planId } = await ownedPlan(user.id, params.id);
      return engines.call(account, (engine, ref) => engine.cancelPlan.mutate({ ...ref, planId }));
    },
  );
};
