import { setTimeout as sleep } from 'node:timers/promises';
import type { Account, ConnectInput } from '../../domain/account';
import { presetOf, rulesOfPreset } from '../../domain/firm/presets';
import type { PlanInput } from '../../domain/plans/schema';
import type { RulesInput } from '../../domain/rules';
import { TICK_PERIOD } from '../broker/prices/marketShape';
import type { BrokerAccount } from '../clients/brokerAccount';
import { eventually } from '../clients/eventually';
import type { HttpClient } from '../clients/http';
import type { Habits } from './history';

interface Stage {
  api: HttpClient;
  sim: BrokerAccount;
  until(test: (account: Account) => unknown): Promise<Account>;
}

export interface DemoAccount {
  terms: {
    login: string;
    name: string;
    password: string;
    investorPassword?: string;
    balance: number;
    currency?: string;
    commissionPerLot: number;
  };
  kind: ConnectInput['kind'];
  habits: Habits;
  rules: RulesInput;
  /** Brings a flat, unlocked account into the state that it is there to show. */
  stage?(stage: Stage): Promise<unknown>;
}

async function openPositionsWithPlan({ api, sim, until }: Stage) {
  const positionId = await sim.open('XAUUSD', 'buy', 0.2);
  await sim.open('EURUSD', 'sell', 1);
  await sim.open('NAS100', 'buy', 1.5);
  const { id } = await until(({ positions }) => positions.length === 3);
  return api.post('/plans', {
    accountId: id,
    symbol: 'XAUUSD',
    side: 'buy',
    positionId,
    trailDistancePips: 120,
    trailActivationPips: 250,
    levels: [
      { kind: 'tp', trigger: 150, triggerUnit: 'pips', closePct: 50, breakEven: true },
      { kind: 'tp', trigger: 300, triggerUnit: 'pips', closePct: 25 },
      { kind: 'sl', trigger: 250, triggerUnit: 'pips', closePct: 100 },
    ],
  } satisfies PlanInput);
}

/** Gold falls against a position until Holdline itself closes it. */
async function loseTheDay({ sim, until }: Stage) {
  const [lots, ouncesALot, overshoot] = [1, 100, 25];
  await sim.open('XAUUSD', 'buy', lots);
  await until(({ positions }) => positions.length > 0);
  return eventually(async () => {
    const { lossLimits, positions } = await until(({ protection }) => protection === 'protected');
    if (positions.length === 0) return true;
    const drop = (Number(lossLimits[0]?.room) + overshoot) / (lots * ouncesALot);
    await sim.post('/move', { symbol: 'XAUUSD', by: -drop });
    return sleep(1.5 * TICK_PERIOD, false);
  });
}

export const DEMO_ACCOUNTS: DemoAccount[] = [
  {
    terms: {
      login: '51002481',
      name: 'FTMO 100K challenge',
      password: 'demo-trader',
      balance: 100_000,
      commissionPerLot: 2.5,
    },
    kind: 'challenge',
    habits: {
      days: 21,
      symbols: ['XAUUSD', 'XAUUSD', 'EURUSD', 'NAS100', 'GBPUSD'],
      riskPct: 0.25,
      skill: 0.5,
    },
    rules: {
      ...rulesOfPreset(presetOf('ftmo-2-step')!),
      dailyLossLimit: 2.5,
      dailyProfitTarget: 4_000,
      perTradeMax: 1,
      perTradeMode: 'pct',
      streakCount: 4,
      cooldownMinutes: 30,
    },
    stage: openPositionsWithPlan,
  },
  {
    terms: {
      login: '73650914',
      name: 'Funded 50K',
      password: 'demo-trader',
      balance: 50_000,
      commissionPerLot: 3.5,
    },
    kind: 'funded',
    habits: {
      days: 42,
      symbols: ['XAUUSD', 'NAS100', 'USDJPY'],
      riskPct: 0.3,
      skill: 0.45,
      payoutDaysAgo: 14,
    },
    rules: {
      dailyLossLimit: 1_000,
      dailyLossMode: 'money',
      dayResetTime: '17:00',
      timezone: 'America/New_York',
    },
    stage: loseTheDay,
  },
  {
    terms: {
      login: '20417763',
      name: 'Personal euro account',
      password: 'demo-trader',
      investorPassword: 'demo-investor',
      balance: 8_000,
      currency: 'EUR',
      commissionPerLot: 0,
    },
    kind: 'personal',
    habits: { days: 28, symbols: ['BTCUSD', 'EURUSD', 'GBPUSD'], riskPct: 0.5, skill: 0.3 },
    rules: {
      dailyLossLimit: 3,
      dailyLossMode: 'pct',
      perTradeMax: 120,
      perTradeMode: 'money',
      dayResetTime: '00:00',
      timezone: 'Europe/Lisbon',
    },
  },
];
