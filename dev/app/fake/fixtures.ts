import type { Account, AccountLive, Lock, Position } from '../../../domain/account';
import type { User } from '../../../domain/auth';
import { dec, larger, sumOf, ZERO } from '../../../domain/decimal';
import { EVENT_TYPE_OF, type CodedEvent, type RiskEvent } from '../../../domain/events/catalogue';
import { wordEvent } from '../../../domain/events/wording';
import type { SymbolDetail } from '../../../domain/market';
import type { RuleSet } from '../../../domain/rules';
import { DEFAULT_RESET, tradingDayAt } from '../../../domain/tradingDay';

export const FAKE_LOGIN = { email: 'trader@fake.holdline.test', password: 'fake-password', code: '246810' };
export const FAKE_BROKER = { server: 'Holdline-Sim', password: 'fake-broker-password' };

let lastId = 0;
export const fakeId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;

const USER_ID = fakeId();
/** The account that every fixture belongs to unless it is told otherwise. */
export const ACCOUNT_ID = fakeId();

export const minutesFromNow = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

export const fakeUser = (changes?: Partial<User>): User => ({
  id: USER_ID,
  email: FAKE_LOGIN.email,
  createdAt: '2027-01-04T08:00:00.000Z',
  biometricLock: false,
  emailConfirmed: true,
  hasPassword: true,
  language: 'en',
  pushAlerts: true,
  emailAlerts: true,
  ...changes,
});

export const fakePosition = (changes?: Partial<Position>): Position => ({
  id: '5001',
  accountId: ACCOUNT_ID,
  symbol: 'EURUSD',
  side: 'buy',
  volume: '1',
  openPrice: '1.1',
  openTime: minutesFromNow(-42),
  currentPrice: '1.0991',
  digits: 5,
  pipSize: '0.0001',
  sl: '1.095',
  tp: '1.11',
  slIsBackstop: false,
  floatingPnl: '-90',
  guardPrice: '1.0956',
  planId: null,
  trailingActive: false,
  trailingStop: null,
  closing: null,
  ...changes,
});

/** The figures of a 10,000 account with a daily limit of 500, given its positions and what it has realized. */
export function fakeFigures(positions: Position[], realizedPnl = '-60', accountId = ACCOUNT_ID) {
  const today = tradingDayAt(Date.now(), DEFAULT_RESET);
  const floating = sumOf(positions, (position) => position.floatingPnl);
  const balance = dec(10_000).plus(realizedPnl);
  const room = larger(balance.plus(floating).minus(9_500), ZERO);
  const usedPct = Math.max(0, 100 - room.div(5).toNumber());
  return {
    positions,
    balance: balance.toString(),
    equity: balance.plus(floating).toString(),
    lossLimits: [{ kind: 'own_daily', closeAt: '9500', allowance: '500', room: room.toString(), usedPct }],
    day: {
      accountId,
      tradingDay: today.date,
      resetsAt: new Date(today.end).toISOString(),
      startBalance: '10000',
      startEquity: '10000',
      startEstimated: false,
      realizedPnl,
      floatingPnl: floating.toString(),
      consecutiveLosses: 1,
      requests: 0,
    },
  } satisfies Partial<AccountLive>;
}

/** The fields of an account that is under these locks, strongest first. */
export function fakeLocks(...given: (Pick<Lock, 'kind'> & Partial<Lock>)[]) {
  const locks = given.map((lock) => ({
    cause: null,
    since: minutesFromNow(0),
    until: null,
    rearmFrom: null,
    ...lock,
  }));
  const [strongest] = locks;
  return {
    locks,
    lockState: strongest ? `paused_${strongest.kind}` : 'active',
    pauseUntil: strongest?.until ?? null,
  } satisfies Partial<AccountLive>;
}

export const fakeAccount = ({ id = ACCOUNT_ID, ...changes }: Partial<Account> = {}): Account => ({
  id,
  userId: USER_ID,
  label: 'Challenge 10K',
  server: FAKE_BROKER.server,
  login: '70010001',
  credentialRef: 'fake-credential',
  kind: 'challenge',
  status: 'connected',
  failureReason: null,
  historyImport: { state: 'done', progressPct: 100, deals: 2 },
  createdAt: '2027-01-04T08:05:00.000Z',
  currency: 'USD',
  startBalance: '10000',
  firstDeposit: '10000',
  protection: 'protected',
  protectionReason: null,
  lastTickAt: minutesFromNow(0),
  rulesVersion: 1,
  floors: { daily: null, overall: null, closeAt: '9500' },
  peak: null,
  targetBalance: null,
  daysTraded: 3,
  pendingOrders: 0,
  ...fakeLocks(),
  ...fakeFigures([fakePosition({ accountId: id })], '-60', id),
  ...changes,
});

export const fakeRules = (changes?: Partial<RuleSet>): RuleSet => ({
  id: fakeId(),
  accountId: ACCOUNT_ID,
  version: 1,
  createdAt: '2027-01-04T08:06:00.000Z',
  dailyLossLimit: '500',
  dailyLossMode: 'money',
  dailyProfitTarget: null,
  perTradeMax: null,
  perTradeMode: 'money',
  streakCount: 3,
  cooldownMinutes: 30,
  ...DEFAULT_RESET,
  firm: null,
  commitMode: false,
  backstop: false,
  pending: null,
  ...changes,
});

export type EventDraft = CodedEvent & Partial<Omit<RiskEvent, 'code' | 'params'>>;

export const fakeEvent = (draft: EventDraft): RiskEvent => ({
  id: fakeId(),
  accountId: ACCOUNT_ID,
  type: EVENT_TYPE_OF[draft.code],
  detail: wordEvent(draft, { language: 'en', timezone: 'UTC' }).body,
  at: minutesFromNow(0),
  latencyMs: null,
  latencyMicros: null,
  ...draft,
});

const symbol = (
  [name, description]: [string, string],
  digits: number,
  pipSize: string,
  [bid, ask]: [string, string],
  moneyPerPrice: string,
): SymbolDetail => ({
  name,
  description,
  digits,
  pipSize,
  tickSize: dec(1).shiftedBy(-digits).toString(),
  volumeMin: '0.01',
  volumeMax: '100',
  volumeStep: '0.01',
  bid,
  ask,
  moneyPerPrice,
});

export const FAKE_SYMBOLS = [
  symbol(['EURUSD', 'Euro vs US Dollar'], 5, '0.0001', ['1.0991', '1.0992'], '100000'),
  symbol(['GBPUSD', 'Pound vs US Dollar'], 5, '0.0001', ['1.27', '1.2701'], '100000'),
  symbol(['XAUUSD', 'Gold vs US Dollar'], 3, '0.1', ['2400', '2400.2'], '100'),
  symbol(['NAS100', 'Nasdaq 100'], 3, '1', ['20000', '20001'], '1'),
];
