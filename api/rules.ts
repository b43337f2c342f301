import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../db/client';
import { ruleSets } from '../db/schema/guarding';
import { ruleSetSchema, rulesInputSchema, rulesPreviewSchema, type RuleSet } from '../domain/rules';
import { ownedAccount } from './accounts/store';
import type { Routes } from './context';
import { ApiError } from './http/errors';
import { idParams } from './http/schemas';

export async function currentRules(db: Queryable, accountId: string): Promise<RuleSet | null> {
  const [newest] = await db
    .select()
    .from(ruleSets)
    .where(eq(ruleSets.accountId, accountId))
    .orderBy(desc(ruleSets.version))
    .limit(1);
  return newest?.ruleSet ?? null;
}

const onRules = { tags: ['rules'], params: idParams, response: { 200: ruleSetSchema } };

export const ruleRoutes: Routes = async (app, { db, engines }) => {
  app.get(
    '/accounts/:id/rules',
    { schema: { ...onRules, summary: 'Read the rules in force' } },
    async ({ user, params }) => {
      const account = await ownedAccount(db, user.id, params.id);
      const rules = await currentRules(db, account.id);
      if (!rules) throw new ApiError('no_rules');
      return rules;
    },
  );

  app.put(
    '/accounts/:id/rules',
    {
      schema: {
        ...onRules,
        summary: 'Save a new version, in force from the next tick',
        body: rulesInputSchema,
      },
    },
    async ({ user, params, body: save }) => {
      const account = await ownedAccount(db, user.id, params.id);
      return engines.call(account, (engine, ref) => engine.saveRules.mutate({ ...ref, save }));
    },
  );

  app.post(
    '/accounts/:id/rules/preview',
    {
      schema: {
        ...onRules,
        summary: 'See the limits in money, and what a save would close at once',
        body: rulesInputSchema,
        response: { 200: rulesPreviewSchema },
      },
    },
    async ({ user, params, body: save }) => {
      const account = await ownedAccount(db, user.id, params.id);
      return engines.call(account, (engine, ref) => engine.previewRules.query({ ...ref, save }));
    },
  );
};
