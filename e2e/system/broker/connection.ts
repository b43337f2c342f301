import { setTimeout as sleep } from 'node:timers/promises';
import {
  eventCodes,
  isFlat,
  pastTrade,
  perTrade,
  untilEvent,
  untilHolding,
  untilRealized,
  untilTrades,
} from './steps';

const isBlind = ({ protection }) => protection === 'blind';
const isProtected = ({ protection }) => protection === 'protected';

export function connectionScenarios(scenario) {
  for (const fault of ['silent', 'offline']) {
    scenario(
      `a limit passed while the terminal is ${fault} is a breach on reconnect`,
      async ({ connect }) => {
        const account = await connect({ rules: { dailyLossLimit: 100 } });
        await account.sim.open('EURUSD', 'buy', 1);
        await untilHolding(account, 1);
        await account.sim.faults({ [fault]: true });
        await account.sim.tick('EURUSD', 1.0989);
        expect((await account.until(isBlind)).protectionReason).toBe('feed_lost');
        expect((await untilEvent(account, 'protection_lost')).type).toBe('disconnect');

        await account.sim.faults({});
        await account.sim.until(isFlat);
        await account.until(({ lockState }) => lockState === 'paused_daily');
      },
    );
  }

  scenario('positions that cannot be read are unknown, not closed', async ({ connect }) => {
    const account = await connect({ rules: { streakCount: 2, cooldownMinutes: 30 } });
    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.tick('EURUSD', 1.0995);
    await untilHolding(account, 2);
    await account.sim.faults({ unreadable: true });
    await account.until(isBlind);
    await sleep(10_000);
    expect(await account.read()).toMatchObject({ protection: 'blind', lockState: 'active' });

    await account.sim.faults({});
    const { positions, lockState } = await account.until(isProtected);
    expect([positions.length, lockState, await account.trades()]).toEqual([2, 'active', []]);
    expect((await eventCodes(account)).filter((code) => code === 'protection_lost')).toHaveLength(1);
  });

  scenario(
    'a password changed at the broker alerts, and the new one keeps rules and history',
    async ({ connect }) => {
      const account = await connect({ rules: { dailyLossLimit: 100 } });
      await account.sim.close(await account.sim.open('EURUSD', 'buy', 1));
      await untilTrades(account, 1);
      await account.sim.post('/password', { password: 'changed-at-the-broker' });
      await account.until(
        ({ protectionReason, status }) => protectionReason === 'password_changed' && status === 'failed',
      );

      await account.act('reconnect', { password: 'changed-at-the-broker' });
      expect((await account.until(isProtected)).rulesVersion).toBe(1);
      expect(await account.trades()).toHaveLength(1);
    },
  );

  scenario(
    'a spike that came and went while the terminal was offline closes nothing',
    async ({ connect }) => {
      const account = await connect({ rules: { dailyLossLimit: 100 } });
      await account.sim.open('EURUSD', 'buy', 1);
      await untilHolding(account, 1);
      await account.sim.faults({ offline: true });
      await account.until(isBlind);
      await account.sim.tick('EURUSD', 1.09);
      await account.sim.tick('EURUSD', 1.0999);

      await account.sim.faults({});
      await account.until((now) => isProtected(now) && Number(now.day.floatingPnl) === -10);
      expect((await account.sim.state()).requests).toEqual([]);
    },
  );

  scenario('a wrong password fails with invalid credentials', async ({ stack, trader }) => {
    const { server, login } = await stack.createBrokerAccount();
    const { status, body } = await trader.request('POST', '/accounts', {
      server,
      login,
      password: 'no',
      label: 'A',
    });
    expect([status, body.error.code]).toEqual([422, 'invalid_credentials']);
    expect(await trader.list('/accounts')).toMatchObject([
      { status: 'failed', failureReason: 'invalid_credentials' },
    ]);
  });

  scenario(
    'a broker that does not answer is a timeout, never a wrong password',
    async ({ stack, trader }) => {
      const { server, login, password, faults } = await stack.createBrokerAccount();
      await faults({ offline: true });
      const { status, body } = await trader.request('POST', '/accounts', {
        server,
        login,
        password,
        label: 'A',
      });
      expect([status, body.error.code]).toEqual([422, 'timeout']);
    },
  );

  scenario(
    'each permission that is withdrawn shows as watch only, before any breach',
    async ({ connect }) => {
      const account = await connect();
      for (const [fault, reason] of [
        ['algoTradingOff', 'algo_trading_off'],
        ['expertsForbidden', 'automation_forbidden'],
        ['tradingDisabled', 'trading_disabled'],
      ]) {
        await account.sim.faults({ [fault]: true });
        expect((await account.until((now) => now.protectionReason === reason)).protection).toBe('watch_only');
      }
      await account.sim.faults({});
      await account.until(isProtected);
    },
  );

  scenario('with the investor password a breach alerts and sends nothing', async ({ stack, connect }) => {
    const sim = await stack.createBrokerAccount({ investorPassword: 'läs-bara' });
    const account = await connect({ sim, account: { password: 'läs-bara' }, rules: { dailyLossLimit: 100 } });
    expect(await account.read()).toMatchObject({
      protection: 'watch_only',
      protectionReason: 'investor_password',
    });
    await sim.open('EURUSD', 'buy', 1);
    await sim.tick('EURUSD', 1.0989);
    expect((await untilEvent(account, 'daily_loss_breach')).params.watchOnly).toBe(true);
    expect((await sim.state()).requests).toEqual([]);
  });

  scenario('a loss in a history that arrives late counts for the day', async ({ stack, connect }) => {
    const sim = await stack.createBrokerAccount({ balance: 9_920, deals: pastTrade(-80) });
    await sim.open('EURUSD', 'buy', 1);
    await sim.tick('EURUSD', 1.0997);
    await sim.faults({ lateHistoryMs: 2_000 });
    const account = await connect({ sim, rules: { dailyLossLimit: 100 } });
    await sim.until(isFlat);
    expect((await untilRealized(account, -110)).lockState).toBe('paused_daily');
  });

  scenario('a history call that hangs holds up no close', async ({ connect }) => {
    const account = await connect({ rules: perTrade(100) });
    await account.sim.faults({ hangHistory: true });
    let chartCame = false;
    const chart = account.trader
      .request('GET', `/candles?symbol=EURUSD&tf=M1&accountId=${account.id}`)
      .then(() => (chartCame = true));
    await account.sim.open('EURUSD', 'buy', 1);
    await untilHolding(account, 1);
    await account.sim.tick('EURUSD', 1.099);
    await untilRealized(account, -100);
    expect(chartCame).toBe(false);
    await account.sim.faults({});
    await chart;
  });
}
