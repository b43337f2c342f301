import { initTRPC } from '@trpc/server';
import { z } from 'zod';
import { reconnectSchema } from '../../domain/account';
import { decimalText, id } from '../../domain/fields';
import { correctionsSchema } from '../../domain/firm/schema';
import { TIMEFRAMES } from '../../domain/market';
import { planDraftSchema } from '../../domain/plans/schema';
import { rulesSaveSchema } from '../../domain/rules';
import type { EngineService } from './service';

const trpc = initTRPC.context<EngineService>().create({
  isDev: false,
  // An error's own message may quote a query's parameters. It is logged here, cleaned, and goes no further.
  errorFormatter: ({ shape, error }) => ({ ...shape, message: error.code }),
});

const onAccount = trpc.procedure.input(z.object({ userId: id, accountId: id }));
const onRules = onAccount.input(z.object({ save: rulesSaveSchema }));
const onCorrections = onAccount.input(
  z.object({ corrections: z.record(correctionsSchema.keyof(), decimalText.nullable()) }),
);
const onPlan = onAccount.input(z.object({ planId: id }));
const onSymbol = onAccount.input(z.object({ symbol: z.string() }));
const withDraft = z.object({ draft: planDraftSchema });

/** Only an API reaches this, and it has already read what the trader typed: numbers here are plain decimals. */
export const engineRouter = trpc.router({
  connect: onAccount.input(reconnectSchema).mutation(({ ctx, input }) => ctx.connect(input)),
  disconnect: onAccount.mutation(({ ctx, input }) => ctx.disconnect(input)),
  forget: onAccount.mutation(({ ctx, input }) => ctx.forget(input)),
  heedEpochs: trpc.procedure
    .input(z.object({ engineId: z.string(), epochs: z.record(id, z.int()) }))
    .mutation(({ ctx, input }) => ctx.heedEpochs(input)),

  live: onAccount.query(({ ctx, input }) => ctx.live(input)),
  updates: onAccount.subscription(({ ctx, input, signal }) => ctx.updates(input, signal)),

  saveRules: onRules.mutation(({ ctx, input }) => ctx.saveRules(input)),
  previewRules: onRules.query(({ ctx, input }) => ctx.previewRules(input)),
  flatten: onAccount.mutation(({ ctx, input }) => ctx.flatten(input)),
  pause: onAccount.mutation(({ ctx, input }) => ctx.pause(input)),
  resume: onAccount.mutation(({ ctx, input }) => ctx.resume(input)),
  lockOut: onAccount.input(z.object({ until: z.int() })).mutation(({ ctx, input }) => ctx.lockOut(input)),
  rearm: onAccount.input(z.object({ marginPct: decimalText })).mutation(({ ctx, input }) => ctx.rearm(input)),
  correct: onCorrections.mutation(({ ctx, input }) => ctx.correct(input)),
  previewCorrections: onCorrections.query(({ ctx, input }) => ctx.previewCorrections(input)),

  createPlan: onAccount.input(withDraft).mutation(({ ctx, input }) => ctx.createPlan(input)),
  editPlan: onPlan.input(withDraft).mutation(({ ctx, input }) => ctx.editPlan(input)),
  cancelPlan: onPlan.mutation(({ ctx, input }) => ctx.cancelPlan(input)),

  lookUpTrade: onAccount
    .input(z.object({ positionId: z.string() }))
    .mutation(({ ctx, input }) => ctx.lookUpTrade(input)),

  symbols: onAccount.query(({ ctx, input }) => ctx.symbols(input)),
  symbol: onSymbol.query(({ ctx, input }) => ctx.symbol(input)),
  candles: onSymbol
    .input(z.object({ timeframe: z.enum(TIMEFRAMES), before: z.int().nullable(), limit: z.int().positive() }))
    .query(({ ctx, input }) => ctx.candles(input)),
  quotes: onSymbol.subscription(({ ctx, input, signal }) => ctx.quotes(input, signal)),
});

export type EngineRouter = typeof engineRouter;
