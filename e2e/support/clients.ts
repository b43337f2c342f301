import { randomInt, randomUUID } from 'node:crypto';
import { brokerAccount, type BrokerAccount } from '../../dev/clients/brokerAccount';
import { readUntil } from '../../dev/clients/eventually';
import { httpClient } from '../../dev/clients/http';
import type { Account } from '../../domain/account';
import type { SignedIn } from '../../domain/auth';
import type { RiskEvent } from '../../domain/events/catalogue';
import type { RuleSet } from '../../domain/rules';
import type { Trade } from '../../domain/trade';
import { openSocket } from './socket';

interface StackAddresses {
  apiUrl: string;
  brokerUrl: string;
  databaseUrl: string;
  mailUrl: string;
  pushUrl: string;
}

const WIDE_RULES = { dailyLossLimit: 5000, dailyLossMode: 'money' };

/** Half a day away, so that no test meets a reset that it did not ask for. */
const distantReset = () => ({
  dayResetTime: new Date(Date.now() + 12 * 3_600_000).toISOString().slice(11, 14) + '00',
  timezone: 'UTC',
});

export function traderAt(apiUrl: string, token: string) {
  const http = httpClient(`${apiUrl}/api`, token);
  return {
    ...http,
    token,
    socket: (accountId?: string) => openSocket(apiUrl, token, accountId),
    /** Every item of a paged list. */
    async list<Item>(path: string, query: Record<string, string> = {}): Promise<Item[]> {
      const items: Item[] = [];
      for (const search = new URLSearchParams({ limit: '200', ...query }); ;) {
        const page = await http.get<{ items: Item[]; nextCursor: string | null }>(`${path}?${search}`);
        items.push(...page.items);
        if (!page.nextCursor) return items;
        search.set('cursor', page.nextCursor);
      }
    },
  };
}

async function signUpAt(apiUrl: string) {
  const login = {
    email: `trader-${randomUUID().slice(0, 13)}@holdline.test`,
    password: 'a long test phrase',
  };
  const { token, user } = await httpClient(`${apiUrl}/api`).post<SignedIn>('/auth/sign-up', login);
  return { ...login, user, ...traderAt(apiUrl, token) };
}
export type Trader = Awaited<ReturnType<typeof signUpAt>>;

function guardedAccount(id: string, trader: Trader, sim: BrokerAccount) {
  const read = () => trader.get<Account>(`/accounts/${id}`);
  const reset = distantReset();
  return {
    id,
    trader,
    sim,
    read,
    until: (test: (account: Account) => unknown, timeoutMs?: number) => readUntil(read, test, timeoutMs),
    setRules: (rules: object = {}) =>
      trader.put<RuleSet>(`/accounts/${id}/rules`, { ...WIDE_RULES, ...reset, ...rules }),
    act: (action: string, body?: object) => trader.post<Account>(`/accounts/${id}/${action}`, body),
    events: () => trader.list<RiskEvent>('/events', { accountId: id }),
    trades: () => trader.list<Trade>('/trades', { accountId: id }),
  };
}

interface ConnectOptions {
  trader?: Trader;
  /** An account that is already at the broker, or else the body that opens one. */
  sim?: BrokerAccount;
  broker?: object;
  prices?: Record<string, number>;
  /** Over a daily limit of 5,000; null saves no rules. */
  rules?: object | null;
  account?: object;
}

/** What a test can do to a running stack from outside. */
export function clientsOf(addresses: StackAddresses) {
  const { apiUrl, brokerUrl } = addresses;
  const signUp = () => signUpAt(apiUrl);

  async function createBrokerAccount(body: object = {}) {
    const setup = {
      login: String(randomInt(1e9, 1e10)),
      password: 'broker-pass-1',
      balance: 10_000,
      ...body,
    };
    await httpClient(brokerUrl).post('/accounts', setup);
    return brokerAccount(brokerUrl, String(setup.login), setup.password);
  }

  async function connect(options: ConnectOptions = {}) {
    const [trader, sim] = await Promise.all([
      options.trader ?? signUp(),
      options.sim ?? createBrokerAccount(options.broker),
    ]);
    for (const [symbol, price] of Object.entries(options.prices ?? {})) await sim.tick(symbol, price);
    const { server, login, password } = sim;
    const form = { server, login, password, label: 'Test account', ...options.account };
    const account = guardedAccount((await trader.post<Account>('/accounts', form)).id, trader, sim);
    if (options.rules !== null) await account.setRules(options.rules);
    return account;
  }

  return { ...addresses, signUp, createBrokerAccount, connect };
}
