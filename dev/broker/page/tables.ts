import { Action, Retcode } from '../core/records';
import type { AccountState } from '../server/http';
import { byId, element, showOptions, showTable } from './dom';

const NUDGE = 0.001;
const TYPE_NAMES = [
  'Buy',
  'Sell',
  'Buy limit',
  'Sell limit',
  'Buy stop',
  'Sell stop',
  'Buy stop limit',
  'Sell stop limit',
];
const ACTION_NAMES: Record<number, string> = {
  [Action.Deal]: 'Close',
  [Action.Stops]: 'Set stops',
  [Action.Remove]: 'Cancel order',
};

const money = (amount: number) => amount.toLocaleString('en', { minimumFractionDigits: 2 });

/** The page sends a clicked button's `value` to the call in its `name`. */
const callButton = (text: string, call: string, body = {}) =>
  element('button', [text], { name: call, value: JSON.stringify(body) });

function retcodeCell(retcode: number | null) {
  if (retcode === null) return 'Waiting';
  const [name = ''] = Object.entries(Retcode).find(([, code]) => code === retcode) ?? [];
  const words = name.replace(/\B[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return element('span', [`${retcode} ${words}`], { className: retcode === Retcode.Done ? 'gain' : 'loss' });
}

function showPrices({ prices }: AccountState): void {
  const rows = prices.map(({ symbol, digits, bid, ask }) => {
    const nudge = (sign: string, by: number) =>
      Object.assign(callButton(sign, 'move', { symbol, by }), { title: `Move ${symbol} by ${by}` });
    const step = Number((bid * NUDGE).toPrecision(1));
    return [symbol, bid.toFixed(digits), ask.toFixed(digits), nudge('−', -step), nudge('+', step)];
  });
  showTable('prices', ['Symbol', 'Bid', 'Ask', 'Down', 'Up'], rows, '');
  document.querySelectorAll<HTMLSelectElement>('select[name=symbol]').forEach((select) =>
    showOptions(
      select,
      prices.map(({ symbol }) => [symbol, symbol]),
    ),
  );
}

function showPositions({ positions, orders }: AccountState): void {
  const held = positions.map(({ ticket, type, volume, symbol, price_open, profit }) => [
    `${TYPE_NAMES[type]} ${volume} ${symbol}`,
    String(price_open),
    element('span', [money(profit)], { className: profit < 0 ? 'loss' : 'gain' }),
    callButton('Close', `positions/${ticket}/close`),
  ]);
  const pending = orders.map(({ ticket, type, volume_current, symbol, price_open }) => [
    `${TYPE_NAMES[type]} ${volume_current} ${symbol}`,
    String(price_open),
    'Pending',
    callButton('Cancel', `orders/${ticket}/cancel`),
  ]);
  showTable('positions', ['Trade', 'Price', 'Profit', ''], [...held, ...pending], 'Nothing is open.');
}

function showRequests({ requests }: AccountState): void {
  const rows = requests
    .toReversed()
    .map(({ action, volume, symbol, retcode, reactionMs }) => [
      `${ACTION_NAMES[action]} ${volume || ''} ${symbol}`,
      retcodeCell(retcode),
      reactionMs === null ? '' : `${reactionMs.toFixed(1)} ms`,
    ]);
  showTable('requests', ['Request', 'Answer', 'After the last tick'], rows, 'None since the broker started.');
}

export function showAccount(state: AccountState): void {
  const { balance, equity, currency, replay } = state;
  byId('balance').textContent = `${money(balance)} ${currency}`;
  byId('equity').textContent = `${money(equity)} ${currency}`;
  byId('replay-progress').textContent = replay && `${replay.symbol}: tick ${replay.sent} of ${replay.total}`;
  byId('stop-replay').hidden = !replay;
  showPrices(state);
  showPositions(state);
  showRequests(state);
}
