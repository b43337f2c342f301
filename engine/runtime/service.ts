import { randomUUID } from 'node:crypto';
import { refuse, succeed, type Outcome } from '../../domain/refusal';
import type { Fleet } from '../fleet/fleet';
import type { AccountRef, EngineService } from '../rpc/service';
import {
  changeAccount,
  changePlan,
  describeSymbol,
  flatten,
  listSymbols,
  previewCorrections,
  previewRules,
  savePlan,
  saveRules,
  storedView,
} from './commands';
import type { Connections } from './connections';
import type { FreezeWatch } from './freezeWatch';
import type { Roster } from './roster';
import type { AccountRunner } from './runner';

export function createEngineService(
  roster: Roster,
  connections: Connections,
  fleet: Fleet,
  freezes: FreezeWatch,
): EngineService {
  const call =
    <Input extends AccountRef, Value>(
      work: (runner: AccountRunner, input: Input) => Promise<Outcome<Value>>,
    ) =>
    async (input: Input): Promise<Outcome<Value>> => {
      const runner = roster.runner(input.accountId);
      if (!runner || freezes.hasJustThawed()) return refuse('not_owner');
      return runner.userId === input.userId ? work(runner, input) : refuse('not_found');
    };

  async function* stream<Value>(
    { accountId, userId }: AccountRef,
    open: (runner: AccountRunner) => AsyncIterable<Value>,
  ) {
    const runner = roster.runner(accountId);
    if (runner?.userId === userId) yield* open(runner);
  }

  return {
    connect: (input) => connections.connect(input),
    disconnect: (input) => connections.disconnect(input),
    forget: (input) => connections.forget(input),
    heedEpochs: ({ engineId, epochs }) => fleet.heedEpochs(engineId, epochs),

    live: call(storedView),
    updates: (input, signal) => stream(input, ({ publisher }) => publisher.updates(signal)),

    saveRules: call((runner, { save }) => saveRules(runner, save)),
    previewRules: call((runner, { save }) => previewRules(runner, save)),
    flatten: call(flatten),
    pause: call((runner) => changeAccount(runner, { type: 'pause' })),
    resume: call((runner) => changeAccount(runner, { type: 'resume' })),
    lockOut: call((runner, { until }) => changeAccount(runner, { type: 'lock_out', until })),
    rearm: call((runner, { marginPct }) => changeAccount(runner, { type: 'rearm', marginPct })),
    correct: call((runner, { corrections }) => changeAccount(runner, { type: 'correct', corrections })),
    previewCorrections: call((runner, { corrections }) => previewCorrections(runner, corrections)),

    createPlan: call((runner, { draft }) => savePlan(runner, 'create_plan', randomUUID(), draft)),
    editPlan: call((runner, { planId, draft }) => savePlan(runner, 'edit_plan', planId, draft)),
    cancelPlan: call((runner, { planId }) => changePlan(runner, { type: 'cancel_plan', planId })),

    lookUpTrade: call(async ({ bookkeeper }, { positionId }) => {
      bookkeeper.nudge(positionId);
      return succeed(null);
    }),

    symbols: call(listSymbols),
    symbol: call((runner, { symbol }) => describeSymbol(runner, symbol)),
    candles: call(({ market }, input) => market.candles(input)),
    quotes: (input, signal) => stream(input, ({ market }) => market.quotes(input.symbol, signal)),
  };
}
