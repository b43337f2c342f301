import { accountScenarios } from './accounts';
import { closingScenarios } from './closing';
import { connectionScenarios } from './connection';

/** Declares the scenarios that every way to the broker must pass, and answers the means to add more. */
export function brokerScenarios(runningStack) {
  const scenario = (name, run) =>
    test.concurrent(name, async () => {
      const stack = runningStack();
      const trader = await stack.signUp();
      await run({ stack, trader, connect: (options) => stack.connect({ trader, ...options }) });
      // A connected account would go on polling beside the scenarios that follow.
      for (const { id } of await trader.list('/accounts')) await trader.delete(`/accounts/${id}`);
    });

  connectionScenarios(scenario);
  closingScenarios(scenario);
  accountScenarios(scenario);
  return scenario;
}
