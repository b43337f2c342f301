import { isFlat, perTrade, untilFloating, untilHolding, untilRealized, untilTrades } from './steps';

const resultsOf = (trades) => trades.map(({ side, volume, pnl }) => [side, Number(volume), Number(pnl)]);

/** The price only touches `touch` between two quotes of `rest`, so the engine's own arithmetic must see it. */
const spike = (account, symbol, touch, rest) =>
  account.sim.ticks(
    symbol,
    [touch, rest].map((bid) => ({ bid, ask: bid })),
  );

async function expectCapBetween(account, symbol, { short, reached, rest, pnlAtRest }) {
  await spike(account, symbol, short, rest);
  await untilFloating(account, pnlAtRest);
  expect((await account.sim.state()).requests).toEqual([]);
  await spike(account, symbol, reached, rest);
  expect(await untilTrades(account, 1)).toMatchObject([{ closeReason: 'per_trade' }]);
}

export function accountScenarios(scenario) {
  scenario('an order that fills and is stopped out between two polls counts', async ({ connect }) => {
    const account = await connect({ rules: { streakCount: 3, cooldownMinutes: 30 } });
    await account.sim.order('EURUSD', 'buy_limit', 1, 1.099, { sl: 1.0985 });
    await spike(account, 'EURUSD', 1.099, 1.0985);
    expect(await untilTrades(account, 1)).toMatchObject([{ closeReason: 'sl_level' }]);
    expect((await untilRealized(account, -50)).day.consecutiveLosses).toBe(1);
  });

  scenario('a netting reversal ends one trade and starts another', async ({ connect }) => {
    const account = await connect({ broker: { netting: true }, rules: perTrade(100) });
    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.tick('EURUSD', 1.1005);
    await account.sim.open('EURUSD', 'sell', 1.5);
    await account.until(({ positions }) => positions[0]?.side === 'sell');
    await account.sim.tick('EURUSD', 1.1025);
    expect(resultsOf(await untilTrades(account, 2))).toEqual([
      ['sell', 0.5, -100],
      ['buy', 1, 50],
    ]);
    expect(await account.sim.state()).toMatchObject({ positions: [], requests: [{ volume: 0.5 }] });
  });

  scenario('close-by ends both positions and counts their result once', async ({ connect }) => {
    const account = await connect();
    const buy = await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.tick('EURUSD', 1.1003);
    const by = await account.sim.open('EURUSD', 'sell', 1);
    await account.sim.post(`/positions/${buy}/close-by`, { by });
    expect((await untilTrades(account, 2)).map(({ pnl }) => Number(pnl)).sort()).toEqual([0, 30]);
    expect((await untilRealized(account, 30)).positions).toEqual([]);
  });

  scenario('a position that the server reopens is closed under its new ticket', async ({ connect }) => {
    const account = await connect({ rules: perTrade(100) });
    const identifier = await account.sim.open('EURUSD', 'buy', 1);
    await untilHolding(account, 1);
    const { ticket } = await account.sim.post(`/positions/${identifier}/reopen`);
    await account.sim.tick('EURUSD', 1.099);
    expect((await account.sim.until(isFlat)).requests).toMatchObject([{ position: ticket }]);
    expect(await untilTrades(account, 1)).toMatchObject([{ positionId: identifier }]);
  });

  scenario('a cent account counts in cents', async ({ connect }) => {
    const symbols = [{ name: 'EURUSDc', trade_contract_size: 1_000, bid: 1.1, ask: 1.1 }];
    const account = await connect({ broker: { currency: 'USC', symbols }, rules: perTrade(100) });
    await account.sim.open('EURUSDc', 'buy', 1);
    expect((await untilHolding(account, 1)).currency).toBe('USC');
    await expectCapBetween(account, 'EURUSDc', {
      short: 1.09901,
      reached: 1.099,
      rest: 1.0999,
      pnlAtRest: -10,
    });
  });

  scenario('yen profit is converted at the closing price', async ({ connect }) => {
    const account = await connect({ rules: perTrade(1_000) });
    await account.sim.open('USDJPY', 'buy', 1);
    await untilHolding(account, 1);
    // 148,500 yen at 148.515 are 999.90 dollars, and 148,600 at 148.514 are 1,000.58.
    await expectCapBetween(account, 'USDJPY', {
      short: 148.515,
      reached: 148.514,
      rest: 149.9,
      pnlAtRest: -66.71,
    });
  });

  scenario("on a euro account the euro's own move can reach the cap on gold", async ({ connect }) => {
    const account = await connect({
      broker: { currency: 'EUR' },
      prices: { EURUSD: 1.25 },
      rules: perTrade(100),
    });
    await account.sim.open('XAUUSD', 'buy', 0.1);
    await account.sim.tick('XAUUSD', 2_638);
    await untilFloating(account, -96);
    await account.sim.tick('EURUSD', 1.28);
    await untilFloating(account, -93.75);
    await expectCapBetween(account, 'EURUSD', { short: 1.201, reached: 1.199, rest: 1.25, pnlAtRest: -96 });
  });

  scenario('a tick value that is ten times too small changes nothing', async ({ connect }) => {
    const symbols = [{ name: 'XAUUSD.£', digits: 2, trade_tick_value: 0.1, bid: 2_650, ask: 2_650 }];
    const account = await connect({ broker: { symbols }, rules: perTrade(100) });
    await account.sim.open('XAUUSD.£', 'buy', 1);
    expect((await untilHolding(account, 1)).positions).toMatchObject([
      { symbol: 'XAUUSD.£', pipSize: '0.1' },
    ]);
    await expectCapBetween(account, 'XAUUSD.£', {
      short: 2_649.01,
      reached: 2_649,
      rest: 2_649.9,
      pnlAtRest: -10,
    });
  });

  scenario(
    "a plan typed without the broker's suffix trails through ticks of one poll",
    async ({ connect }) => {
      const account = await connect({ broker: { symbols: [{ name: 'XAGUSDm', bid: 30, ask: 30 }] } });
      const trail = { trailDistancePips: 2, trailActivationPips: 10, levels: [] };
      await account.trader.post('/plans', {
        accountId: account.id,
        symbol: ' xagusd',
        side: 'buy',
        ...trail,
      });
      await account.sim.open('XAGUSDm', 'buy', 0.1);
      await account.until(({ positions }) => positions[0]?.planId);
      await account.sim.ticks(
        'XAGUSDm',
        [30.09, 30.15, 30.12].map((bid) => ({ bid, ask: bid })),
      );
      expect(await untilTrades(account, 1)).toMatchObject([{ closeReason: 'trailing', mfePips: '15' }]);
    },
  );

  scenario('credit is no profit, and its removal no loss', async ({ connect }) => {
    const account = await connect({ rules: { dailyLossLimit: 500, dailyProfitTarget: 500 } });
    const ticket = await account.sim.open('EURUSD', 'buy', 1);
    for (const amount of [2_000, -1_000]) await account.sim.post('/balance', { amount, type: 3 });
    await account.sim.tick('EURUSD', 1.1001);
    await account.sim.close(ticket);
    const { lockState, balance } = await untilRealized(account, 10);
    expect([lockState, Number(balance)]).toEqual(['active', 10_010]);
  });

  scenario("the broker's stop-out is a trade with that reason", async ({ connect }) => {
    const account = await connect({ broker: { balance: 1_200, stopOutPct: 50 } });
    await account.sim.open('EURUSD', 'buy', 1);
    await untilHolding(account, 1);
    await account.sim.tick('EURUSD', 1.093);
    expect(await untilTrades(account, 1)).toMatchObject([{ closeReason: 'stop_out' }]);
    await untilRealized(account, -700);
  });
}
