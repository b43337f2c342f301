import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eventually, startStack } from '../support';
import { brokerScenarios } from './broker';
import { isFlat, untilHolding } from './broker/steps';

const terminals = mkdtempSync(path.join(tmpdir(), 'holdline-terminals-'));
let stack;
beforeAll(async () => {
  stack = await startStack({
    engineEntry: 'dev/metatrader5/engine.ts',
    env: { MT5_TERMINALS_DIR: terminals },
  });
});
afterAll(async () => {
  await stack?.stop();
  rmSync(terminals, { recursive: true, force: true });
});

const scenario = brokerScenarios(() => stack);

const terminalPid = (account) =>
  JSON.parse(readFileSync(path.join(terminals, account.id, 'status.json'))).pid;

scenario('a dead terminal is started again, and guards again', async ({ connect }) => {
  const account = await connect({ rules: { dailyLossLimit: 100 } });
  await account.sim.open('EURUSD', 'buy', 1);
  await untilHolding(account, 1);
  const first = terminalPid(account);
  process.kill(first, 'SIGKILL');
  await eventually(async () => (await account.events()).some(({ code }) => code === 'protection_lost'));

  await account.sim.tick('EURUSD', 1.0989);
  await account.sim.until(isFlat);
  expect(terminalPid(account)).not.toBe(first);
});

scenario(
  'the password leaves the disk after the login, and the folder with the account',
  async ({ connect }) => {
    const account = await connect();
    const folder = path.join(terminals, account.id);
    const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) =>
      entry.isFile(),
    );
    expect(files.map(({ name }) => name)).toEqual(expect.arrayContaining(['terminal64.exe', 'common.ini']));
    for (const { parentPath, name } of files) {
      const bytes = readFileSync(path.join(parentPath, name));
      expect(bytes.toString('utf16le') + bytes.toString()).not.toContain(account.sim.password);
    }

    await account.trader.delete(`/accounts/${account.id}`);
    await eventually(() => !existsSync(folder));
  },
);
