import { setTimeout as sleep } from 'node:timers/promises';
import { readUntil, startStack } from '../support';

let stack;
beforeAll(async () => (stack = await startStack()));
afterAll(() => stack?.stop());

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAILY = { pct: 5, base: 'initial', anchor: 'balance' };
const STATIC = { pct: 10, trail: 'none', base: 'initial' };
const TRAILING = { pct: 6, trail: 'balance', base: 'initial', stopsAtInitial: true };

const connect = (rules, broker = {}) =>
  stack.connect({
    broker: { balance: 100_000, ...broker },
    account: { kind: 'challenge', startBalance: 100_000 },
    prices: { EURUSD: 1.1 },
    rules,
  });

/** A deposit of 100,000 a month ago, and then one trade a day with each of these results. */
function afterTrading(...results: number[]) {
  const daysIn = (days: number) => Date.now() + (days - 30) * 24 * HOUR;
  const trades = results.flatMap((profit, index) => {
    const trade = { symbol: 'EURUSD', position_id: index + 1, volume: 1, price: 1.1 };
    return [
      { ...trade, type: 0, entry: 0, time_msc: daysIn(index + 1) },
      { ...trade, type: 1, entry: 1, time_msc: daysIn(index + 1) + 1_000, profit },
    ];
  });
  const deposit = { type: 2, profit: 100_000, time_msc: daysIn(0) };
  return {
    balance: results.reduce((sum, result) => sum + result, 100_000),
    deals: [deposit, ...trades].map((deal, index) => ({ ...deal, ticket: index + 1 })),
  };
}

async function refusalOf({ id, trader }, action: string, body = {}) {
  const answer = await trader.request('POST', `/accounts/${id}/${action}`, body);
  return [answer.status, answer.body.error?.code];
}

// It comes first because it waits for a real reset, and the others run meanwhile.
test.concurrent(
  'after the reset, waiting rules apply and an overall lock can be re-armed with a smaller margin',
  async () => {
    const account = await connect(null, afterTrading(-8_500));
    const reset = new Date(Math.ceil((Date.now() + 15_000) / MINUTE) * MINUTE).toISOString();
    const rules = { firm: { overall: STATIC }, dayResetTime: reset.slice(11, 16) };
    await account.setRules({ ...rules, commitMode: true });
    await account.setRules(rules);
    expect((await account.read()).locks).toMatchObject([{ kind: 'overall', rearmFrom: reset }]);

    await sleep(Date.parse(reset) - Date.now());
    expect(await account.until(({ rulesVersion }) => rulesVersion === 3)).toMatchObject({
      lockState: 'paused_overall',
    });
    expect(await refusalOf(account, 'resume')).toEqual([409, 'locked']);
    expect(await refusalOf(account, 'rearm', { marginPct: 15 })).toEqual([422, 'invalid_input']);
    expect(await account.act('rearm', { marginPct: 10 })).toMatchObject({
      lockState: 'active',
      floors: { overall: '90000', closeAt: '91000' },
    });

    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.tick('EURUSD', 1.095);
    await account.until(({ lockState, balance }) => lockState === 'paused_overall' && balance === '91000');
  },
  3 * MINUTE,
);

test.concurrent(
  "reports the firm's floors of a grown account, and closes at the margin above them",
  async () => {
    const account = await connect(
      { firm: { daily: DAILY, overall: STATIC, targetPct: 12 } },
      afterTrading(10_000),
    );
    expect(await account.read()).toMatchObject({
      floors: { daily: '105000', overall: '90000', closeAt: '106000' },
      targetBalance: '112000',
    });

    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.tick('EURUSD', 1.06001);
    expect(await account.until(({ equity }) => equity === '106001')).toMatchObject({ lockState: 'active' });
    await account.sim.tick('EURUSD', 1.06);
    await account.until(({ lockState }) => lockState === 'paused_daily');
    expect(await account.sim.until(({ positions }) => positions.length === 0)).toMatchObject({
      balance: 106_000,
    });
  },
);

test.concurrent(
  'the overall floor fires on a third losing day, and nothing lifts its lock early',
  async () => {
    const account = await connect({ firm: { daily: DAILY, overall: STATIC } }, afterTrading(-3_500, -3_500));
    const ticket = await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.tick('EURUSD', 1.09);

    const { locks, day } = await account.until(({ lockState }) => lockState === 'paused_overall');
    expect(locks).toMatchObject([{ kind: 'overall', until: null, rearmFrom: day.resetsAt }]);
    const [trade] = await readUntil(account.trades, ([newest]) => newest?.id === String(ticket));
    expect(trade).toMatchObject({ closeReason: 'overall_loss', pnl: '-1000' });

    expect(await refusalOf(account, 'rearm', { marginPct: 5 })).toEqual([409, 'locked']);
    await account.setRules({ firm: null });
    expect(await refusalOf(account, 'resume')).toEqual([409, 'locked']);
  },
);

test.concurrent('rebuilds the peak from imported history, and takes a correction of it', async () => {
  const account = await connect({ firm: { overall: TRAILING } }, afterTrading(1_500, 2_500, -3_000));
  expect(await account.until(({ peak }) => peak === '104000')).toMatchObject({
    floors: { overall: '98000', closeAt: '99200' },
    firstDeposit: '100000',
    daysTraded: 3,
  });
  expect(await account.act('corrections', { peak: '104.500,00' })).toMatchObject({
    peak: '104500',
    floors: { overall: '98500' },
  });
});

test.concurrent('a payout is no loss for the day, and leaves the overall floor where it is', async () => {
  const account = await connect(
    { firm: { daily: DAILY, overall: TRAILING, marginPct: 0 } },
    afterTrading(10_000),
  );
  await account.sim.deposit(-6_000);
  const after = await account.until(({ balance }) => balance === '104000');
  expect(after).toMatchObject({
    lockState: 'active',
    day: { realizedPnl: '0' },
    floors: { daily: '99000', overall: '100000' },
  });
  expect(after.lossLimits[0]).toMatchObject({ kind: 'firm_overall', room: '4000' });
});

test.concurrent('a preview says what a floor above equity would close, and closes nothing', async () => {
  const { id, trader, sim, read } = await connect({ firm: { overall: STATIC } });
  const ticket = await sim.open('EURUSD', 'buy', 1);
  await readUntil(read, ({ positions }) => positions.length === 1);
  const rules = { dailyLossLimit: 5, dailyLossMode: 'pct', firm: { overall: STATIC }, startBalance: 200_000 };
  const effect = {
    floors: { overall: '180000' },
    wouldClose: [{ positionId: String(ticket), reason: 'overall_loss' }],
    wouldLock: 'paused_overall',
  };
  expect(await trader.post(`/accounts/${id}/rules/preview`, rules)).toMatchObject(effect);
  expect(await trader.post(`/accounts/${id}/corrections/preview`, { startBalance: 200_000 })).toMatchObject(
    effect,
  );
  expect(await read()).toMatchObject({ lockState: 'active', startBalance: '100000', rulesVersion: 1 });
  expect((await sim.state()).requests).toEqual([]);
});

test.concurrent('commit mode tightens now, and enforces the old limit while a looser one waits', async () => {
  const firm = { overall: { ...STATIC, pct: 4 } };
  const account = await connect({ dailyLossLimit: 500, commitMode: true, firm });
  const { day } = await account.read();
  expect(await account.setRules({ dailyLossLimit: 900, streakCount: 3, commitMode: false })).toMatchObject({
    dailyLossLimit: '500',
    streakCount: 3,
    commitMode: true,
    firm: { overall: { pct: '4' } },
    pending: { appliesAt: day.resetsAt, rules: { dailyLossLimit: '900', commitMode: false, firm: null } },
  });
  expect(await refusalOf(account, 'corrections', { startBalance: 50_000 })).toEqual([409, 'committed']);

  await account.sim.open('EURUSD', 'buy', 1);
  await account.sim.tick('EURUSD', 1.095);
  expect(await account.sim.until(({ positions }) => positions.length === 0)).toMatchObject({
    balance: 99_500,
  });
});

test.concurrent('connecting anew with a lower starting balance is no way round commit mode', async () => {
  const account = await connect({ commitMode: true, firm: { overall: STATIC } });
  await account.act('disconnect');
  const { trader, sim } = account;
  await stack.connect({ trader, sim, account: { startBalance: 50_000 }, rules: null });
  expect(await account.until(({ protection }) => protection === 'protected')).toMatchObject({
    startBalance: '100000',
    floors: { overall: '90000' },
  });
});

test.concurrent('a lock-out keeps what is open, closes what is new, and cannot be undone', async () => {
  const account = await connect({});
  const kept = await account.sim.open('EURUSD', 'buy', 1);
  await account.until(({ positions }) => positions.length === 1);
  const inHours = (hours: number) => ({ until: new Date(Date.now() + hours * HOUR).toISOString() });
  const lockout = inHours(2);
  expect(await account.act('lockout', lockout)).toMatchObject({
    lockState: 'paused_self',
    pauseUntil: lockout.until,
  });

  await account.sim.open('EURUSD', 'sell', 2);
  expect(await readUntil(account.trades, ({ length }) => length > 0)).toMatchObject([
    { side: 'sell', closeReason: 'locked' },
  ]);
  expect((await account.read()).positions).toMatchObject([{ id: String(kept) }]);
  expect(await refusalOf(account, 'resume')).toEqual([409, 'locked']);
  expect(await refusalOf(account, 'lockout', inHours(1))).toEqual([409, 'locked']);
});

test.concurrent(
  'the backstop is a real stop, which saves the account while Holdline cannot see it',
  async () => {
    const account = await connect({ firm: { daily: DAILY }, backstop: true });
    await account.sim.open('EURUSD', 'buy', 10, { tp: 1.12 });
    // Holdline closes after 4,000, and the backstop sits a tenth further: 44 pips on ten lots.
    const { positions } = await account.sim.until(({ positions: [position] }) => position.sl > 0);
    expect(positions).toMatchObject([{ sl: 1.0956, tp: 1.12 }]);
    await account.until(({ positions: [position] }) => position.slIsBackstop);

    await account.sim.faults({ offline: true });
    await account.until(({ protection }) => protection === 'blind');
    await account.sim.tick('EURUSD', 1.0956);
    expect(await account.sim.state()).toMatchObject({ positions: [], balance: 95_600 });
  },
);
