import { DAILY_ANCHORS, DAILY_BASES, OVERALL_BASES, OVERALL_TRAILS } from '../../domain/firm/schema';
import type { FirmRules } from '../../domain/firm/schema';
import { LIMIT_MODES, type LimitMode, type Rules } from '../../domain/rules';
import type { DayReset } from '../../domain/tradingDay';
import { DAY } from '../broker/core/clock';
import type { Dice } from './dice';

export const RESETS: DayReset[] = [
  { dayResetTime: '00:00', timezone: 'UTC' },
  { dayResetTime: '00:00', timezone: 'Europe/Prague' },
  { dayResetTime: '17:00', timezone: 'America/New_York' },
  { dayResetTime: '09:15', timezone: 'Asia/Kolkata' },
];

/** The Fridays before America and Europe change their clocks. */
const CLOCK_CHANGES = ['2027-03-12', '2027-03-26', '2027-10-29', '2027-11-05'].map(Date.parse);

const SYMBOLS = [
  { name: 'EURUSD', bid: 1.1, ask: 1.1, swap_long: -7, swap_short: 2 },
  { name: 'USDJPY', bid: 150, ask: 150, filling_mode: 1 },
  { name: 'XAUUSD', bid: 2_650, ask: 2_650, filling_mode: 2, trade_stops_level: 300 },
  { name: 'GER40', bid: 20_000, ask: 20_000, volume_step: 0.1, volume_max: 50 },
];

export interface Scenario {
  startsAt: number;
  kind: 'hedging' | 'netting' | 'fifo';
  /** What the simulated broker opens the account from. */
  account: object;
  traded: string[];
  rules: Rules;
  senders: number;
  isPolled: boolean;
}

function drawFirm(dice: Dice): FirmRules {
  const daily = {
    pct: `${dice.whole(2, 5)}`,
    base: dice.pick(DAILY_BASES),
    anchor: dice.pick(DAILY_ANCHORS),
  };
  const overall = {
    pct: `${dice.whole(5, 12)}`,
    trail: dice.pick(OVERALL_TRAILS),
    base: dice.pick(OVERALL_BASES),
    stopsAtInitial: dice.chance(0.5),
    peak: null,
  };
  return {
    programme: null,
    daily: dice.chance(0.8) ? daily : null,
    overall: dice.chance(0.8) ? overall : null,
    targetPct: null,
    marginPct: dice.pick(['0', '20', '50']),
  };
}

function drawRules(dice: Dice, balance: number): Rules {
  const limit = (mode: LimitMode, lowPct: number, highPct: number) =>
    (dice.between(lowPct, highPct) * (mode === 'pct' ? 1 : balance / 100)).toFixed(2);
  const [dailyLossMode, perTradeMode] = [dice.pick(LIMIT_MODES), dice.pick(LIMIT_MODES)];
  return {
    dailyLossLimit: limit(dailyLossMode, 1, 6),
    dailyLossMode,
    dailyProfitTarget: dice.chance(0.4) ? limit('money', 1, 5) : null,
    perTradeMax: dice.chance(0.5) ? limit(perTradeMode, 0.3, 2) : null,
    perTradeMode,
    streakCount: dice.chance(0.6) ? dice.whole(2, 3) : null,
    cooldownMinutes: dice.pick([0, 1, 30, 240]),
    ...dice.pick(RESETS),
    firm: dice.chance(0.5) ? drawFirm(dice) : null,
    commitMode: dice.chance(0.3),
    backstop: dice.chance(0.25),
  };
}

export function drawScenario(dice: Dice): Scenario {
  const kind = dice.pick(['hedging', 'hedging', 'netting', 'netting', 'fifo'] as const);
  const balance = dice.pick([10_000, 100_000]);
  const currency = dice.chance(0.8) ? 'USD' : 'EUR';
  const offered = SYMBOLS.map(({ name }) => name).filter((name) => currency === 'USD' || name !== 'USDJPY');
  const firstDay = dice.chance(0.05) ? dice.pick(CLOCK_CHANGES) : Date.UTC(2027, 0, dice.whole(1, 365));
  return {
    startsAt: firstDay + dice.whole(0, DAY),
    kind,
    account: {
      login: '1',
      password: 'simulated',
      balance,
      currency,
      netting: kind === 'netting',
      fifo: kind === 'fifo',
      commissionPerLot: dice.pick([0, 0.5, 3.5]),
      symbols: SYMBOLS,
    },
    traded: [...new Set([dice.pick(offered), dice.pick(offered)])],
    rules: drawRules(dice, balance),
    senders: dice.whole(1, 3),
    isPolled: dice.chance(0.5),
  };
}
