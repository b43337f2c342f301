import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { PYTHON } from '../../dev/metatrader5/standIns';

/** `terminal_info` gets stuck as the real package does: in C, holding the interpreter's lock. */
const BRIDGE = `
import collections, ctypes, time, types
from bridge.server import serve
Deal = collections.namedtuple("Deal", "ticket symbol")
def initialize(path, password): raise RuntimeError(password)
serve(types.SimpleNamespace(
    initialize=initialize,
    symbols_get=lambda group: tuple(Deal(ticket, group) for ticket in range(600)),
    account_info=lambda: print("{}", flush=True) or time.sleep(600),
    terminal_info=lambda: print("{}", flush=True) or ctypes.PyDLL(None).sleep(600),
), [])`;

const callLine = (params) => `${JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'call', params })}\n`;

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

test('it answers in short lines, survives bad input and never repeats a password', async () => {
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

    const parts = [
      await ask(callLine({ name: 'symbols_get', kwargs: { group: 'EURUSD.£' } })),
      await ask(),
      await ask(),
    ];
    expect(parts.map(({ params, result }) => (result ?? params.rows).length)).toEqual([250, 250, 100]);
    expect(parts[2].result.at(-1)).toEqual({ ticket: '599', symbol: 'EURUSD.£' });
  } finally {
    child.stdin.end();
  }
});

test('it exits in the middle of a call when its input closes', async () => {
  const child = spawn(PYTHON, ['-c', BRIDGE]);
  await talkTo(child)(callLine({ name: 'account_info' }));
  child.stdin.end();
  expect(await once(child, 'exit')).toEqual([0, null]);
});

(process.platform === 'linux' ? test : test.skip)(
  'it goes with its parent even when it is stuck',
  async () => {
    const script = `child_process.spawn(process.argv[1], ['-c', process.argv[2]], { stdio: 'inherit' })`;
    const parent = spawn(process.execPath, ['-e', script, PYTHON, BRIDGE]);
    await talkTo(parent)(callLine({ name: 'terminal_info' }));
    parent.kill('SIGKILL');
    // The output that they share closes only when both have gone.
    expect(await once(parent, 'close')).toEqual([null, 'SIGKILL']);
  },
);
