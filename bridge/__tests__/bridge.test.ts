import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { PYTHON } from '../../dev/metatrader5/standIns';
import { Bridge } from '../../engine/mt5/bridge';

/** `account_info` gets stuck as the real package does: in C, holding the interpreter's lock. */
const BRIDGE = `
import collections, ctypes, time, types
from bridge.server import serve
Deal = collections.namedtuple("Deal", "ticket symbol")
def initialize(path, password): raise RuntimeError(password)
serve(types.SimpleNamespace(
    initialize=initialize,
    symbols_get=lambda group: tuple(Deal(ticket, group) for ticket in range(250)),
    terminal_info=lambda: time.sleep(600),
    account_info=lambda: print("{}", flush=True) or ctypes.PyDLL(None).sleep(600),
), [])`;

const callLine = (params) => `${JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'call', params })}\n`;
const WATCH_LINE = `${JSON.stringify({ id: 1, method: 'watch', params: { symbols: [] } })}\n`;

function talkTo(child) {
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  return async (text = '') => {
    child.stdin.write(text);
    return JSON.parse((await lines.next()).value);
  };
}

test("the bridge's own tests pass", async () => {
  const { stderr } = await promisify(execFile)(PYTHON, ['-m', 'unittest', 'discover', '-s', __dirname]);
  expect(stderr).toMatch(/Ran [1-9]\d* tests.*\s+OK/);
});

test('it survives bad input and never repeats a password', async () => {
  const child = spawn(PYTHON, ['-c', BRIDGE]);
  const ask = talkTo(child);
  try {
    for (const line of ['not json\n', '[]\n', '{"id":1,"method":"watch","params":{}}\n', callLine(null)]) {
      expect(await ask(line)).toHaveProperty('error.code');
    }
    const failed = await ask(
      callLine({ name: 'initialize', args: ['path'], kwargs: { password: 'hunter2' } }),
    );
    expect(failed.error).toEqual({ code: -32603, message: 'RuntimeError' });
  } finally {
    child.stdin.end();
  }
});

test('the engine gets a list from it in short lines, or whole from a plain call', async () => {
  const child = spawn(PYTHON, ['-c', BRIDGE]);
  const bridge = new Bridge(
    { input: child.stdin, output: child.stdout, kill: () => child.kill() },
    { onEnd() {} },
  );
  const request = { name: 'symbols_get', kwargs: { group: 'EURUSD.£' } };
  try {
    const parts = (await bridge.list(request, 20_000)).map((line) => JSON.parse(line).params.rows);
    expect(parts.map(({ length }) => length)).toEqual([100, 100, 50]);
    expect(parts[2].at(-1)).toEqual({ ticket: '249', symbol: 'EURUSD.£' });
    expect(await bridge.call(request, 20_000)).toEqual(parts.flat());
  } finally {
    bridge.end('Done');
  }
});

test.each([
  ['between calls', callLine({ name: 'symbols_get', kwargs: { group: '' } })],
  ['while it watches', WATCH_LINE],
])('it exits when its input closes %s', async (_when, line) => {
  const child = spawn(PYTHON, ['-c', BRIDGE]);
  await talkTo(child)(line);
  child.stdin.end();
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('a fault while it watches is reported, and ends it without a crash dump', async () => {
  const child = spawn(PYTHON, ['-c', BRIDGE.replace('time.sleep(600)', '1 / 0')]);
  child.stdin.write(WATCH_LINE);
  const [report, ending] = await Promise.all([readText(child.stderr), once(child, 'exit')]);
  expect(ending).toEqual([1, null]);
  expect(report).toContain('ZeroDivisionError');
});

(process.platform === 'linux' ? test : test.skip)(
  'it goes with its parent even when it is stuck',
  async () => {
    const script = `child_process.spawn(process.argv[1], ['-c', process.argv[2]], { stdio: 'inherit' })`;
    const parent = spawn(process.execPath, ['-e', script, PYTHON, BRIDGE]);
    await talkTo(parent)(callLine({ name: 'account_info' }));
    parent.kill('SIGKILL');
    // The output that they share closes only when both have gone.
    expect(await once(parent, 'close')).toEqual([null, 'SIGKILL']);
  },
);
