import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json, text } from 'node:stream/consumers';
import pino from 'pino';
import { standInSettings } from '../../../dev/metatrader5/standIns';
import { createTerminalHost, readTerminalSettings } from '..';
import { stopStrayTerminal } from '../processes';

// It does nothing outside Windows.
jest.mock('../processes', () => ({
  ...jest.requireActual('../processes'),
  stopStrayTerminal: jest.fn(async () => {}),
}));

const log = pino({ level: 'silent' });
const login = { server: 'FTMO-Demo', login: '7', password: 'pä=ss;word' };
const node = (script) => [process.execPath, '-e', script, '--'];
const programs = {
  terminal: () => node('process.stdin.resume()'),
  bridge: node('console.log(JSON.stringify(process.env))'),
};

const root = mkdtempSync(path.join(tmpdir(), 'holdline-host-'));
const settings = standInSettings(root);
const started = [];
afterEach(() => Promise.all(started.splice(0).map((terminal) => terminal.stop())));
afterAll(() => rmSync(root, { recursive: true }));

function writeUtf16(file, lines) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, `\ufeff${lines.join('\r\n')}\r\n`, 'utf16le');
}

async function start(own, id = randomUUID()) {
  const host = createTerminalHost(settings, log, { ...programs, ...own });
  const terminal = await host.start(id, login);
  started.push(terminal);
  const file = (...parts) => path.join(root, id, ...parts);
  const linesOf = (...parts) =>
    readFileSync(file(...parts), 'utf16le')
      .trim()
      .split('\r\n');
  return { host, id, terminal, file, linesOf };
}

test('the start-up file logs in with algo trading on, and goes after the login', async () => {
  const { terminal, file, linesOf } = await start();
  expect(terminal.path).toBe(file('terminal64.exe'));
  expect(linesOf('start.ini').join(' ')).toBe(
    '[Common] Login=7 Password=pä=ss;word Server=FTMO-Demo KeepPrivate=0 NewsEnable=0 ' +
      '[Experts] Enabled=1 AllowLiveTrading=1 Account=0 [Charts] MaxBars=100000',
  );
  await terminal.loggedIn();
  expect(existsSync(file('start.ini'))).toBe(false);
});

test("the template's settings stay, but not its saved logins or its block on algo trading", async () => {
  const config = path.join(settings.templateDir, 'config');
  writeUtf16(path.join(config, 'common.ini'), [
    '[Experts]',
    'Enabled=0',
    'Profile=1',
    '[Common]',
    'ProxyEnable=1',
  ]);
  writeFileSync(path.join(config, 'accounts.dat'), "the operator's");
  const { file, linesOf } = await start();
  expect(linesOf('config', 'common.ini').join(' ')).toBe(
    '[Common] ProxyEnable=1 [Experts] Enabled=1 AllowLiveTrading=1 Account=0 Profile=1',
  );
  expect(existsSync(file('config', 'accounts.dat'))).toBe(false);
});

test('a copy that a crash cut short is finished, and a whole one keeps its updates', async () => {
  const id = randomUUID();
  const program = path.join(root, id, 'terminal64.exe');
  writeUtf16(program, ['half']);
  await (await start({}, id)).terminal.stop();
  expect(readFileSync(program, 'utf8')).toBe('');

  writeFileSync(program, 'updated');
  await start({}, id);
  expect(readFileSync(program, 'utf8')).toBe('updated');
});

test('a stray terminal is stopped before its folder is used again, and a failure to is no obstacle', async () => {
  const { host, id, terminal, file } = await start();
  await terminal.stop();
  stopStrayTerminal.mockClear().mockRejectedValue(new Error('PowerShell is forbidden'));
  const again = await start({}, id);
  expect(stopStrayTerminal.mock.calls).toEqual([[file('terminal64.exe')]]);
  await again.terminal.stop();
  await host.remove(id);
  expect(existsSync(file())).toBe(false);
});

test('a password cannot add a setting, nor an id leave the folder', async () => {
  const host = createTerminalHost(settings, log, programs);
  await expect(host.start(randomUUID(), { ...login, password: 'a\r\n[StartUp]' })).rejects.toThrow(
    'line break',
  );
  await expect(host.remove('../template')).rejects.toThrow('Not an account id');
});

test("a bridge inherits none of the engine's secrets", async () => {
  process.env.CREDENTIAL_KEYS = 'secret';
  const environment = await json((await start()).terminal.startBridge().output);
  expect(environment).toMatchObject({ OPENBLAS_NUM_THREADS: '1' });
  expect(environment).not.toHaveProperty('CREDENTIAL_KEYS');
});

test('a missing Python ends the pipe, and a terminal that exits takes its bridges along', async () => {
  expect(await text((await start({ bridge: ['no-such-python'] })).terminal.startBridge().output)).toBe('');

  const { terminal } = await start({ terminal: () => node('0'), bridge: node('process.stdin.resume()') });
  await text(terminal.startBridge().output);
  expect(terminal.isRunning()).toBe(false);
});

test('the journal explains a failed login, until a login or a restart', async () => {
  const { terminal, file, id } = await start();
  const after = (...entries) => {
    writeUtf16(
      file('logs', '20270108.log'),
      entries.map((entry) => `KO\t2\t10:00:00.000\tNetwork\t'7': ${entry}`),
    );
    return terminal.failedLogin();
  };
  const refusal = 'authorization on Acme Markets-Live 2 failed (Invalid account)';
  expect(await after('authorization on FTMO-Demo failed (Service is not available)')).toEqual({
    server: 'FTMO-Demo',
    inOutage: true,
  });
  expect(await after(refusal, 'authorized on FTMO-Demo through Access Server 1')).toBeNull();
  expect(await after(refusal)).toEqual({ server: 'Acme Markets-Live 2', inOutage: false });

  await terminal.stop();
  expect(await (await start({}, id)).terminal.failedLogin()).toBeNull();
});

test('stopping removes the password, and removing the folder', async () => {
  const { host, id, terminal, file } = await start();
  await terminal.stop();
  expect([terminal.isRunning(), existsSync(file('start.ini'))]).toEqual([false, false]);
  expect(await host.accountIds()).toContain(id);
  expect(await host.accountIds()).not.toContain('template');
  await host.remove(id);
  expect(existsSync(file())).toBe(false);
});

test('settings that cannot work are refused by name', () => {
  const read = (folder) => () =>
    readTerminalSettings({ MT5_TEMPLATE_DIR: '/mt5', MT5_TERMINALS_DIR: folder });
  expect(read('/my terminals')).toThrow('MT5_TERMINALS_DIR: must have no spaces');
  expect(read('/mt5/accounts')).toThrow('MT5_TERMINALS_DIR: must lie outside');
  expect(read('/accounts')).toThrow('terminal64.exe is missing');
});
