import type { AccountLive } from '../../domain/account';
import type { Corrections } from '../../domain/firm/schema';
import {
  symbolDetailSchema,
  symbolSpecSchema,
  type SymbolDetail,
  type SymbolSpec,
} from '../../domain/market';
import type { ExitPlan, PlanDraft } from '../../domain/plans/schema';
import { refuse, succeed, type Outcome } from '../../domain/refusal';
import type { RuleSet, RulesPreview, RulesSave } from '../../domain/rules';
import { within } from '../../server/within';
import type { BrokerHistory } from '../broker';
import type { GuardCommand, GuardRecords } from '../guard/contract';
import type { AccountRunner } from './runner';

/** What a trader asks of a running account. */

const STORE_COMMAND_MS = 8_000;
const STORE_VIEW_MS = 1_000;
const PRICES_MS = 3_000;

/** Waits a moment for the records behind the view, so that whoever reads a lock also finds its breach. */
export async function storedView(runner: AccountRunner): Promise<Outcome<AccountLive>> {
  await runner.inbox.caughtUp();
  const live = runner.view();
  if (runner.recorder.unstoredSteps > 0 && runner.checkStorage())
    await within(STORE_VIEW_MS, runner.recorder.stored());
  return live && runner.isRunning ? succeed(live) : refuse('not_owner');
}

/** Succeeds only once the command is stored. */
async function carryOut(runner: AccountRunner, command: GuardCommand): Promise<Outcome<GuardRecords | null>> {
  await runner.inbox.caughtUp();
  if (!runner.checkStorage()) return refuse('storage_unavailable');
  const effects = runner.step(command);
  if (!effects) return refuse('not_owner');
  if (effects.refusal) return effects.refusal;
  const stored = await within(STORE_COMMAND_MS, runner.recorder.stored());
  if (stored === undefined) return refuse('storage_unavailable');
  return stored ? succeed(effects.records) : refuse('not_owner');
}

export async function changeAccount(
  runner: AccountRunner,
  command: GuardCommand,
): Promise<Outcome<AccountLive>> {
  const outcome = await carryOut(runner, command);
  return outcome.ok ? storedView(runner) : outcome;
}

/** Waits for nothing, and needs no database. */
export async function flatten(runner: AccountRunner): Promise<Outcome<AccountLive>> {
  return runner.step({ type: 'flatten' })?.refusal ?? storedView(runner);
}

/** Another reset starts the day at another moment, whose equity the guard works out from the prices then. */
async function fetchPricesFor(runner: AccountRunner, save: RulesSave): Promise<void> {
  const request = runner.guard.pricesNeededFor(save, Date.now());
  if (request) await within(PRICES_MS, runner.answer({ type: 'prices', ...request }));
}

export async function saveRules(runner: AccountRunner, save: RulesSave): Promise<Outcome<RuleSet>> {
  await fetchPricesFor(runner, save);
  const outcome = await carryOut(runner, { type: 'save_rules', save });
  if (!outcome.ok) return outcome;
  const saved = outcome.value?.ruleSets.at(-1);
  return saved ? succeed(saved) : refuse('not_found');
}

export async function previewRules(runner: AccountRunner, save: RulesSave): Promise<Outcome<RulesPreview>> {
  await fetchPricesFor(runner, save);
  await runner.inbox.caughtUp();
  return runner.guard.previewRules(save, Date.now());
}

export async function previewCorrections(
  runner: AccountRunner,
  corrections: Corrections,
): Promise<Outcome<RulesPreview>> {
  await runner.inbox.caughtUp();
  return runner.guard.previewCorrections(corrections, Date.now());
}

export async function changePlan(
  runner: AccountRunner,
  command: GuardCommand & { planId: string },
): Promise<Outcome<ExitPlan>> {
  const outcome = await carryOut(runner, command);
  if (!outcome.ok) return outcome;
  const plan = outcome.value?.plans.findLast(({ id }) => id === command.planId);
  return plan ? succeed(plan) : refuse('not_found');
}

export async function savePlan(
  runner: AccountRunner,
  type: 'create_plan' | 'edit_plan',
  planId: string,
  draft: PlanDraft,
): Promise<Outcome<ExitPlan>> {
  const symbol = await findSymbol(runner, draft.symbol);
  return symbol.ok ? changePlan(runner, { type, planId, draft, symbol: symbol.value }) : symbol;
}

const askBroker = <Value>(runner: AccountRunner, ask: (broker: BrokerHistory) => Promise<Outcome<Value>>) =>
  ask(runner.session.link.history).catch(() => refuse('broker_unavailable'));

const findSymbol = (runner: AccountRunner, typedName: string) =>
  askBroker(runner, async (broker) => {
    const symbol = await broker.findSymbol(typedName);
    return symbol ? succeed(symbol) : refuse('unknown_symbol', { fields: { symbol: 'unknown_symbol' } });
  });

export async function describeSymbol(
  runner: AccountRunner,
  typedName: string,
): Promise<Outcome<SymbolDetail>> {
  const symbol = await findSymbol(runner, typedName);
  return symbol.ok ? succeed(symbolDetailSchema.parse(symbol.value)) : symbol;
}

export const listSymbols = (runner: AccountRunner): Promise<Outcome<SymbolSpec[]>> =>
  askBroker(runner, async (broker) => succeed(symbolSpecSchema.array().parse(await broker.symbols())));
