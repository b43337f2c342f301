import type { AccountState } from '../server/http';
import { byId, controlsOf, showNotice, showOptions, valuesOf } from './dom';
import { showAccount } from './tables';

const REFRESH_MS = 500;
/** The share of the price that gold falls, and the share of the balance that each position would lose by then. */
const BAD_DAY = { symbol: 'XAUUSD', fall: 0.006, seconds: 30, losses: [0.045, 0.015, 0.0125, 0.0125] };

const picker = byId<HTMLSelectElement>('account');

async function request<Body>(path: string, init?: RequestInit): Promise<Body> {
  const response = await fetch(path, init);
  const body = await response.json();
  if (!response.ok) throw new Error(body.error.message);
  return body;
}

const post = (path: string, body: BodyInit, type = 'application/json') =>
  request(path, { method: 'POST', body, headers: { 'content-type': type } });
const call = (name: string, body = {}) => post(`/accounts/${picker.value}/${name}`, JSON.stringify(body));
const readAccount = () => request<AccountState>(`/accounts/${picker.value}?last=8`);

function attempt(work: () => Promise<unknown>, done?: string): Promise<unknown> {
  return work().then(
    () => done && showNotice(done, 'gain'),
    (error) => showNotice(error.message, 'loss'),
  );
}

function onSubmit(id: string, done: string, send: (values: ReturnType<typeof valuesOf>) => Promise<unknown>) {
  const form = byId<HTMLFormElement>(id);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void attempt(() => send(valuesOf(form)), done);
  });
}

async function listAccounts(): Promise<string[]> {
  const { items } = await request<{ items: AccountState[] }>('/accounts');
  showOptions(
    picker,
    items.map(({ login, name }) => [login, `${name} · ${login}`]),
  );
  return items.map(({ login }) => login);
}

function showFaults(faults: Record<string, unknown>): void {
  for (const control of controlsOf(byId('faults'))) {
    if (control.type === 'checkbox') control.checked = faults[control.name] === true;
    else control.value = String(faults[control.name] ?? '');
  }
}

let shownLogin = '';

async function refresh(): Promise<void> {
  if (!picker.value && (await listAccounts()).length === 0) return;
  const state = await readAccount();
  if (state.login !== picker.value) return;
  if (state.login !== shownLogin) showFaults(state.faults);
  shownLogin = state.login;
  showAccount(state);
}

async function startBadDay(): Promise<void> {
  const { symbol, fall, seconds, losses } = BAD_DAY;
  const { balance, prices } = await readAccount();
  const { bid, worth } = prices.find((price) => price.symbol === symbol)!;
  for (const loss of losses) {
    const volume = Math.max((balance * loss) / (bid * fall * worth), 0.01).toFixed(2);
    await call('positions', { symbol, side: 'buy', volume });
  }
  await call('move', { symbol, by: -bid * fall, seconds });
}

onSubmit('trade', 'Order sent.', (order) =>
  order.type === 'buy' || order.type === 'sell'
    ? call('positions', { ...order, side: order.type })
    : call('orders', order),
);
onSubmit('faults', 'Faults applied.', (faults) => call('faults', faults));
onSubmit('replay', 'Replay started.', ({ file: name, ...options }) => {
  const file = new FormData(byId<HTMLFormElement>('replay')).get('file') as File;
  const query = new URLSearchParams(Object.entries(options).map(([key, value]) => [key, String(value)]));
  return post(
    `/accounts/${picker.value}/replay?${query}`,
    file,
    /\.gz$/i.test(String(name)) ? 'application/gzip' : 'text/csv',
  );
});
onSubmit(
  'new-account',
  'Account opened. Connect it in the app, with server Holdline-Sim.',
  async (account) => {
    if ((await listAccounts()).includes(String(account.login))) throw new Error('That login is taken.');
    await post('/accounts', JSON.stringify(account));
    picker.selectedIndex = (await listAccounts()).length - 1;
  },
);

byId('faults').addEventListener('reset', () => attempt(() => call('faults'), 'Faults cleared.'));
byId('bad-day').addEventListener('click', () => attempt(startBadDay, 'Gold is falling.'));
byId('stop-replay').addEventListener('click', () => attempt(() => call('replay/stop')));
picker.addEventListener('focus', () => attempt(listAccounts));
picker.addEventListener('change', () => attempt(refresh));
document.addEventListener('click', ({ target }) => {
  if (target instanceof HTMLButtonElement && target.name)
    void attempt(() => call(target.name, JSON.parse(target.value)));
});

function keepRefreshing(): void {
  void attempt(refresh).then(() => setTimeout(keepRefreshing, REFRESH_MS));
}
keepRefreshing();
