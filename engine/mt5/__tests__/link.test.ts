import { logsIn, pass, startRig } from './rig';

const closeOf = ({ ticket }, more) => ({
  kind: 'close',
  ticket,
  symbol: 'EURUSD',
  side: 'buy',
  volume: 1,
  price: 1.1,
  filling: 1,
  magic: '7720100000000',
  comment: 'Holdline',
  ...more,
});

describe('logging in', () => {
  test('four processes start, and only the watcher is given the password', async () => {
    const rig = await startRig();
    expect(await rig.link.firstLogin).toBeNull();
    expect(rig.processes.map(logsIn)).toEqual([true, false, false, false]);
    expect(rig.snapshot()).toMatchObject({ currency: 'USD', netting: false, tradeBlock: null });
  });

  test('a wrong password is tried once', async () => {
    const rig = await startRig({ login: { password: 'wrong' } });
    expect(await rig.link.firstLogin).toBe('invalid_credentials');
    await pass(600_000);
    expect([rig.processes.length, rig.terminals[0].running, rig.events]).toEqual([1, false, []]);
  });

  test.each([0, 1_500])(
    'an unknown server is no wrong password, with a journal %d ms late',
    async (journalLagMs) => {
      const rig = await startRig({ login: { server: 'Nobody-Live' }, journalLagMs });
      await pass(journalLagMs);
      expect(await rig.link.firstLogin).toBe('unknown_server');
    },
  );

  test('a login that takes minutes times out within one, and goes on in the same terminal', async () => {
    const rig = await startRig({ faults: { hangLogin: true } });
    await pass(59_000);
    expect(await rig.link.firstLogin).toBe('timeout');
    await pass(110_000);
    await rig.act('faults', {});
    expect([rig.isUp(), rig.terminals.length]).toEqual([true, 1]);
  });

  test.each([
    ['data_path', '/terminals/other'],
    ['login', '8'],
    ['server', 'Other-Live'],
  ])("a terminal with someone else's %s feeds nothing", async (field, foreign) => {
    const rig = await startRig({ rewrite: (key, value) => (key === field ? foreign : value) });
    await pass(59_000);
    expect([await rig.link.firstLogin, rig.events]).toEqual(['timeout', []]);
  });

  test('a changed password ends the retries', async () => {
    const rig = await startRig();
    await rig.act('password', { password: 'new' });
    await pass(600_000);
    expect(rig.fed('lost').map(({ reason }) => reason)).toEqual(['feed_lost', 'password_changed']);
    expect(rig.processes.filter(logsIn)).toHaveLength(2);
  });

  test('a refusal that the journal puts down to an outage is no changed password', async () => {
    const rig = await startRig({ rewrite: (key, value) => (key === 'code' ? -6 : value) });
    rig.terminals[0].failedLogin = async () => ({ server: 'Holdline-Sim', inOutage: true });
    await rig.act('faults', { offline: true });
    await pass(6_000);
    await rig.act('faults', {});
    await pass(5_000);
    expect(rig.isUp()).toBe(true);
  });

  test('a changed password is found in the journal when the package reports a login', async () => {
    const rig = await startRig();
    rig.terminals[0].failedLogin = async () => ({ server: 'holdline-sim', inOutage: false });
    await rig.act('faults', { unreadable: true });
    await pass(11_000);
    expect(rig.events.at(-1)).toEqual({ type: 'lost', reason: 'password_changed' });
  });

  test('trading that is blocked for Python alone is a block', async () => {
    const rig = await startRig({ rewrite: (key, value) => key === 'tradeapi_disabled' || value });
    expect(rig.snapshot().tradeBlock).toBe('algo_trading_off');
  });
});

describe('recovery', () => {
  test('a quiet account stays up, and ten seconds without a heartbeat replace the watcher', async () => {
    const rig = await startRig();
    await pass(60_000);
    rig.watcher().hung = true;
    await pass(9_000);
    expect(rig.fed('lost')).toEqual([]);
    await pass(1_100);
    expect(rig.fed('lost')).toHaveLength(1);
    expect([rig.isUp(), rig.processes.length, rig.terminals.length]).toEqual([true, 5, 1]);
  });

  test('an outage is one loss, with a try every five seconds', async () => {
    const rig = await startRig();
    await rig.act('faults', { offline: true });
    await pass(31_000);
    expect(rig.processes.filter(logsIn)).toHaveLength(7);
    await rig.act('faults', {});
    await pass(5_000);
    expect([rig.isUp(), rig.fed('lost').length]).toEqual([true, 1]);
  });

  test('a hung terminal is restarted', async () => {
    const rig = await startRig();
    rig.hangNewProcesses = true;
    for (const process of rig.processes) process.hung = true;
    await pass(29_000);
    rig.hangNewProcesses = false;
    await pass(10_000);
    expect([rig.isUp(), ...rig.terminals.map(({ running }) => running)]).toEqual([true, false, true]);
  });

  test('a terminal that logs in but stays unreadable is restarted after minutes, not seconds', async () => {
    const rig = await startRig();
    await rig.act('faults', { unreadable: true });
    await pass(100_000);
    expect(rig.terminals).toHaveLength(1);
    await pass(30_000);
    expect(rig.terminals).toHaveLength(2);
  });

  test('senders that die are replaced without an alarm', async () => {
    const rig = await startRig();
    const position = await rig.buy('EURUSD');
    for (const sender of rig.senders) sender.kill();
    await pass(5_000);
    expect([rig.fed('lost'), (await rig.link.send(closeOf(position))).retcode]).toEqual([[], 10009]);
  });

  test.each([
    ['die', (sender) => sender.kill(), 2_100],
    ['hang while idle', (sender) => (sender.hung = true), 22_100],
  ])('an account whose senders %s, and cannot be replaced, is not up', async (_, harm, noticedMs) => {
    const rig = await startRig();
    rig.hangNewProcesses = true;
    rig.senders.forEach(harm);
    await pass(noticedMs);
    expect(rig.isUp()).toBe(false);
  });

  test('a feed that returns by itself does not hide that the senders went meanwhile', async () => {
    const rig = await startRig();
    await rig.act('faults', { offline: true });
    rig.hangNewProcesses = true;
    for (const sender of rig.senders) sender.kill();
    await pass(3_000);
    await rig.act('faults', {});
    expect(rig.isUp()).toBe(false);
  });

  test('closing leaves no process, and feeds nothing more', async () => {
    const rig = await startRig();
    const fed = rig.events.length;
    await rig.link.close();
    await pass(60_000);
    expect(rig.processes.filter(({ alive }) => alive)).toEqual([]);
    expect([rig.terminals[0].running, rig.events.length, jest.getTimerCount()]).toEqual([false, fed, 0]);
  });
});

describe('sending', () => {
  test('a close is written before send returns, names its position and has a short ASCII comment', async () => {
    const rig = await startRig();
    const position = await rig.buy('EURUSD');
    const result = rig.link.send(closeOf(position, { comment: 'Holdline – a comment that is far too long' }));
    expect(rig.account.requests).toMatchObject([
      { action: 1, position: position.ticket, type: 1, volume: 1, comment: 'Holdline  a comm' },
    ]);
    expect(await result).toEqual({ retcode: 10009, volume: 1, dealt: true });
  });

  test('setting a stop sends the target too', async () => {
    const rig = await startRig();
    const { ticket } = await rig.buy('EURUSD');
    await rig.link.send({ kind: 'stops', ticket, symbol: 'EURUSD', sl: 1.09, tp: 1.12 });
    expect([...rig.account.positions.values()]).toMatchObject([{ sl: 1.09, tp: 1.12 }]);
  });

  test('an order whose process dies or never answers has an unknown outcome', async () => {
    const rig = await startRig({ faults: { fillDelayMs: 120_000 } });
    const positions = [await rig.buy('EURUSD'), await rig.buy('EURUSD')];
    const results = Promise.all(positions.map((position) => rig.link.send(closeOf(position))));
    rig.senders[0].kill();
    await pass(30_000);
    expect((await results).map(({ retcode }) => retcode)).toEqual([null, null]);
    expect(rig.fed('lost')).toEqual([]);
  });

  test('a request that the package refuses never left', async () => {
    const rig = await startRig();
    const result = await rig.link.send(closeOf(await rig.buy('EURUSD'), { filling: 0.5 }));
    expect([result.retcode, rig.account.requests]).toEqual([10013, []]);
  });
});

test('the watcher and the senders go ahead of other work, and the history does not', async () => {
  const rig = await startRig();
  await rig.link.history.countDeals(0, Date.now());
  const readsHistory = ({ requests }) => requests.some(({ params }) => params.name === 'history_deals_total');
  expect(rig.processes.filter(({ urgent }) => urgent)).toHaveLength(3);
  expect(rig.processes.filter(readsHistory)).toMatchObject([{ urgent: false }]);
});
