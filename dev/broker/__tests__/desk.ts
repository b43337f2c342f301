import { Broker } from '../core/broker';
import { applyTicks } from '../core/ticks';
import { openPosition } from '../core/trader';
import { VirtualClock } from '../core/virtualClock';
import { Bridge } from '../terminal/bridge';

/** A Wednesday in winter, when the server runs two hours ahead of UTC. */
export const NOON = Date.UTC(2027, 0, 6, 12);
export const LOGIN = { login: '1', password: 'master', server: 'Holdline-Sim' };

export function bridgeTo(broker) {
  const sent = [];
  const bridge = new Bridge(broker, (message) => sent.push(JSON.parse(JSON.stringify(message))));
  let lastId = 0;
  const ask = (method, params) => {
    const id = ++lastId;
    bridge.receive({ id, method, params });
    return () => sent.find((message) => message.id === id);
  };
  const begin = (name, args = [], kwargs = {}) => ask('call', { name, args, kwargs });
  return {
    ask,
    begin,
    close: () => bridge.close(),
    call: (...call) => begin(...call)().result,
    errorOf: (...call) => begin(...call)().error?.code,
    takePushes: () => sent.splice(0).filter(({ method }) => method),
  };
}

/** A broker on a virtual clock, with one account and a bridge that is logged in to it. */
export function desk(setup = {}, now = NOON) {
  const clock = new VirtualClock(now);
  const broker = new Broker(clock);
  const account = broker.openAccount({ ...LOGIN, balance: 10_000, ...setup });
  const bridge = bridgeTo(broker);
  bridge.call('initialize', ['/t/terminal64.exe'], LOGIN);

  const closing = (ticket, fields = {}) => {
    const { symbol, type, volume } = account.positions.get(ticket);
    return { action: 1, position: ticket, symbol, type: 1 - type, volume, type_filling: 1, ...fields };
  };
  return {
    clock,
    broker,
    account,
    bridge,
    closing,
    send: (request) => bridge.call('order_send', [request]),
    tick: (symbol, bid, ask = bid) => applyTicks(account, [{ symbol, bid, ask }]),
    open: (symbol, side, volume, more = {}) =>
      openPosition(account, { symbol, type: side === 'buy' ? 0 : 1, volume, ...more }).order,
    lastDeal: () => account.deals.all.at(-1),
  };
}
