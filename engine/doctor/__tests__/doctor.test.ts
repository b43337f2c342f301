import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { brokerAccount } from '../../../dev/clients/brokerAccount';
import { httpClient } from '../../../dev/clients/http';
import { standInPrograms, standInSettings } from '../../../dev/metatrader5/standIns';
import { Service } from '../../../dev/stack/service';
import { createTerminalHost } from '../../terminals';
import { examine } from '../examine';
import { Report } from '../report';
import { checkTrades } from '../tradeChecks';

const JUDGED_BY_TIME = /quick enough|holds up no|at once/;

const log = pino({ level: 'silent' });
const root = mkdtempSync(path.join(tmpdir(), 'holdline-doctor-'));
const broker = new Service('broker', 'dev/processes/broker.ts', { SIM_PORT: '0', SIM_LINK_PORT: '0' }, {});
beforeAll(() => broker.start());
afterAll(async () => {
  await broker.stop();
  rmSync(root, { recursive: true });
});

async function examineAccount(login, trade, prepare) {
  await httpClient(broker.url).post('/accounts', { login, password: 'right', balance: 10_000, market: true });
  const sim = brokerAccount(broker.url, login, 'right');
  await prepare?.(sim);
  const folder = path.join(root, login);
  const programs = standInPrograms(Number(broker.env.SIM_LINK_PORT));
  if (trade) programs.bridge.push('--may-open');
  const lines = [];
  const healthy = await examine({
    terminals: createTerminalHost(standInSettings(folder), log, programs),
    login: sim,
    symbol: 'btcusd',
    watchMs: 4_000,
    trade,
    log,
    print: (line) => lines.push(line),
  });
  expect(readdirSync(folder)).toEqual(['template']);
  const failed = lines.filter((line) => line.startsWith('FAILED') && !JUDGED_BY_TIME.test(line));
  return { healthy, lines, failed, ...(await sim.state()) };
}

test.concurrent(
  'asked to trade, it opens and closes the smallest lot and finds the stand-in sound',
  async () => {
    const { lines, failed, positions, requests } = await examineAccount('1', true);
    expect([failed, positions]).toEqual([[], []]);
    expect(lines).toContainEqual(
      expect.stringMatching(/^held .* ms {2}A closing deal keeps our magic number/),
    );
    expect(new Set(requests.map(({ volume }) => volume))).toEqual(new Set([0.01]));
  },
);

test.concurrent('unasked, it sends no order, and it names what does not hold', async () => {
  const { healthy, failed, requests } = await examineAccount('2', false, (sim) =>
    sim.faults({ algoTradingOff: true }),
  );
  expect([healthy, failed, requests]).toEqual([false, [expect.stringContaining('algo_trading_off')], []]);
});

test.concurrent.each([
  ['a real account', 2, []],
  ['an account with positions', 0, [{}]],
])('it never trades on %s', async (_, trade_mode, positions) => {
  const call = jest.fn(async () => ({ trade_mode }));
  const lines = [];
  await checkTrades(
    { probe: { call }, seen: { snapshot: { positions } } },
    new Report((line) => lines.push(line)),
  );
  expect(lines).toEqual([expect.stringContaining('so nothing is traded')]);
  expect(call).toHaveBeenCalledTimes(1);
});
