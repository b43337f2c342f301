import { PassThrough } from 'node:stream';
import pino from 'pino';
import { Broker } from '../../../dev/broker/core/broker';
import { ACCOUNT_ACTIONS } from '../../../dev/broker/server/actions';
import { Bridge } from '../../../dev/broker/terminal/bridge';
import { remoteHistory, serveHistory } from '../../storage/remoteHistory';
import { openBrokerLink } from '../link';

/** The link on the simulated broker, in memory and on Jest's clock, with every bridge process in reach. */

jest.mock('node:timers/promises', () => ({
  setTimeout: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
}));

export const NOW = Date.parse('2027-01-08T10:00Z');
export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

const links = [];
beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(async () => {
  await Promise.all(links.splice(0).map((link) => link.close()));
  jest.useRealTimers();
});

function startProcess(broker, rig) {
  const [input, output] = [new PassThrough(), new PassThrough()];
  const process = { input, output, requests: [], alive: true, hung: rig.hangNewProcesses };
  const bridge = new Bridge(broker, (message) => {
    if (process.alive && !process.hung) output.write(`${JSON.stringify(message, rig.rewrite)}\n`);
  });
  input.on('data', (text) => {
    for (const request of String(text)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))) {
      process.requests.push(request);
      if (!process.hung) bridge.receive(request);
    }
  });
  process.kill = () => {
    process.alive = false;
    bridge.close();
    output.destroy();
  };
  process.push = (method, params) => output.write(`${JSON.stringify({ jsonrpc: '2.0', method, params })}\n`);
  rig.processes.push(process);
  return process;
}

export const logsIn = (process) => 'password' in process.requests[0].params.kwargs;

/** `rewrite` is a JSON replacer for everything that the bridges say. */
export async function startRig({ account: setup, faults, login, rewrite, journalLagMs = 0 } = {}) {
  const broker = new Broker({
    now: () => Date.now(),
    precise: () => 0,
    after: (ms, task) => setTimeout(task, ms),
  });
  const account = broker.openAccount({ login: '7', password: 'right', balance: 10_000, ...setup });
  const rig = {
    account,
    rewrite,
    processes: [],
    terminals: [],
    events: [],
    savedClocks: [],
    fed: (type) => rig.events.filter((event) => event.type === type),
    ticks: () => rig.fed('ticks').flatMap(({ ticks }) => ticks),
    snapshot: () => rig.fed('snapshot').at(-1).snapshot,
    isUp: () =>
      rig.events.findLast(({ type }) => type === 'snapshot' || type === 'lost')?.type === 'snapshot',
    watcher: () => rig.processes.findLast(logsIn),
    storageHistory: () =>
      remoteHistory(
        serveHistory(() => rig.link),
        'work',
      ),
    async act(action, body, target) {
      const answer = ACCOUNT_ACTIONS[action](account, body, target);
      await pass(5);
      return answer;
    },
    tick: (symbol, ...bids) => rig.act('ticks', { symbol, ticks: bids.map((bid) => ({ bid, ask: bid })) }),
    buy: (symbol) => rig.act('positions', { symbol, side: 'buy', volume: 1 }),
  };
  if (faults) await rig.act('faults', faults);

  async function start() {
    const path = `/terminals/${rig.terminals.length}/terminal64.exe`;
    const terminal = {
      path,
      running: true,
      isRunning: () => terminal.running,
      startBridge: (options) => Object.assign(startProcess(broker, rig), options),
      failedLogin: async () =>
        broker.failedLogins.has(path) && Date.now() >= NOW + journalLagMs
          ? { server: broker.failedLogins.get(path) }
          : null,
      loggedIn: async () => {},
      stop: async () => (terminal.running = false),
    };
    rig.terminals.push(terminal);
    return terminal;
  }
  rig.link = openBrokerLink({
    accountId: 'account',
    login: { server: 'Holdline-Sim', login: '7', password: 'right', ...login },
    terminals: { start },
    senders: 2,
    pollMs: 2,
    serverClock: { stored: null, save: (clock) => rig.savedClocks.push(clock) },
    log: pino({ level: 'silent' }),
    onFeed: (event) => rig.events.push(event),
  });
  links.push(rig.link);
  await pass(10);
  [, ...rig.senders] = rig.processes.slice(0, 3);
  return rig;
}
