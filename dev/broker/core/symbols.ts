import { readSymbol, type PartialSymbol } from './setup';

export type SymbolTerms = Required<PartialSymbol>;

/** Rough values in dollars: they tell a currency from other letters, and convert when no quote can. */
export const DOLLAR_VALUES: Record<string, number> = {
  USD: 1,
  USDT: 1,
  EUR: 1.1,
  GBP: 1.27,
  JPY: 1 / 150,
  CHF: 1.15,
  CAD: 0.72,
  AUD: 0.66,
  NZD: 0.6,
  SGD: 0.76,
  HKD: 0.128,
  SEK: 0.1,
  NOK: 0.1,
  PLN: 0.26,
  CZK: 0.044,
  ZAR: 0.055,
  MXN: 0.055,
  BRL: 0.18,
};

const METAL_NAMES: Record<string, string> = { GOLD: 'XAUUSD', SILVER: 'XAGUSD' };

function currenciesIn(name: string): { base: string; profit: string } {
  const letters = /^[A-Z]*/.exec(name)?.[0] ?? '';
  const pair = METAL_NAMES[letters] ?? letters;
  const profit = pair.slice(3, 6);
  if (profit in DOLLAR_VALUES) return { base: pair.slice(0, 3), profit };
  const home = { JP: 'JPY', GER: 'EUR', DE: 'EUR', UK: 'GBP' }[letters] ?? 'USD';
  return { base: home, profit: home };
}

function usualTermsOf(base: string, profit: string) {
  if (base === profit) return { folder: 'Indices', digits: 2, contract: 1, calcMode: 2 };
  if (base === 'XAU') return { folder: 'Metals', digits: 3, contract: 100, calcMode: 0 };
  if (base === 'XAG') return { folder: 'Metals', digits: 3, contract: 5_000, calcMode: 0 };
  if (!(base in DOLLAR_VALUES)) return { folder: 'Crypto', digits: 2, contract: 1, calcMode: 2 };
  return { folder: 'Forex', digits: profit === 'JPY' ? 3 : 5, contract: 100_000, calcMode: 0 };
}

/** A terminal leaves no field out, so what a record lacks is filled in as brokers usually have it. */
export function completeSymbol(record: PartialSymbol): SymbolTerms {
  const named = currenciesIn(record.name);
  const base = record.currency_base ?? named.base;
  const profit = record.currency_profit ?? named.profit;
  const usual = record.name.startsWith(base + profit)
    ? usualTermsOf(base, profit)
    : usualTermsOf(named.base, named.profit);
  const digits = record.digits ?? (record.point ? Math.round(-Math.log10(record.point)) : usual.digits);
  const point = record.point || Number(`1e-${digits}`);
  const step = record.volume_step || 0.01;
  return {
    ...record,
    description: record.description ?? record.name,
    path: record.path ?? `${usual.folder}\\${record.name}`,
    digits,
    point,
    trade_contract_size: record.trade_contract_size || usual.contract,
    trade_tick_size: record.trade_tick_size || point,
    trade_tick_value: record.trade_tick_value ?? 0,
    trade_calc_mode: record.trade_calc_mode ?? usual.calcMode,
    volume_min: record.volume_min || step,
    volume_step: step,
    volume_max: record.volume_max || 500,
    currency_base: base,
    currency_profit: profit,
    currency_margin: record.currency_margin ?? base,
  };
}

const listed = (name: string, description: string, digits: number, contract: number, price: number) =>
  completeSymbol(
    readSymbol({ name, description, digits, trade_contract_size: contract, bid: price, ask: price }),
  );

export const DEFAULT_SYMBOLS = [
  listed('EURUSD', 'Euro vs US Dollar', 5, 100_000, 1.1),
  listed('GBPUSD', 'Pound Sterling vs US Dollar', 5, 100_000, 1.27),
  listed('USDJPY', 'US Dollar vs Japanese Yen', 3, 100_000, 150),
  listed('XAUUSD', 'Gold vs US Dollar', 3, 100, 2_650),
  listed('NAS100', 'US Tech 100 Index', 3, 1, 21_000),
  listed('BTCUSD', 'Bitcoin vs US Dollar', 2, 1, 95_000),
];
