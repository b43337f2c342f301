import type { Rules } from '../rules';
import type { DayReset } from '../tradingDay';
import { FIRMS, type FirmId } from './firms';
import programmes from './programmes.json';
import { DEFAULT_MARGIN_PCT, type FirmDailyRule, type FirmOverallRule } from './schema';

/** A programme's published limits. Where sources disagree, the firm's main table stands. */
export interface Preset {
  id: string;
  firm: FirmId;
  name: string;
  daily: FirmDailyRule | null;
  overall: Omit<FirmOverallRule, 'peak'>;
  reset: DayReset;
  /** The targets of its phases and variants, the first phase's first. */
  targetsPct: string[];
  /** A profitable day gains at least 0.5 % of the starting balance. */
  minDays: { count: number; profitable: boolean } | null;
  source: string;
  /** Year and month. */
  checkedOn: string;
}

export const PRESETS = programmes as Preset[];

export const presetOf = (programme: string | null | undefined): Preset | undefined =>
  PRESETS.find((preset) => preset.id === programme);

const lettersOf = (name: string) => name.toLowerCase().replace(/[^a-z\d]/g, '');

/** By its id or its full name, however that is spaced. */
export const presetNamed = (typed: string): Preset | undefined =>
  PRESETS.find(({ id, firm, name }) =>
    [id, FIRMS[firm].name + name].map(lettersOf).includes(lettersOf(typed)),
  );

type PresetRules = Pick<Rules, 'dailyLossLimit' | 'dailyLossMode' | 'dayResetTime' | 'timezone' | 'firm'>;

/** The trader's own daily limit starts at the firm's figure, so that the floor with its margin comes first. */
export const rulesOfPreset = (preset: Preset): PresetRules => ({
  dailyLossLimit: (preset.daily ?? preset.overall).pct,
  dailyLossMode: 'pct',
  ...preset.reset,
  firm: {
    programme: preset.id,
    daily: preset.daily,
    overall: { ...preset.overall, peak: null },
    targetPct: preset.targetsPct[0] ?? null,
    marginPct: DEFAULT_MARGIN_PCT,
  },
});
