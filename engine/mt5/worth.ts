import { dec } from '../../domain/decimal';
import type { SymbolWorth } from '../broker';
import type { WireWorth } from './protocol';
import type { SymbolRecord } from './records';
import { denoised } from './translate';

const CENT_CURRENCIES: Record<string, string> = { USC: 'USD', EUC: 'EUR', GBC: 'GBP', GBX: 'GBP' };
const CENT_SCALES = [1, 100, 0.01];
/** Forex, CFDs and shares, which pay move × contract size in their profit currency. */
const CONTRACT_CALC_MODES = [0, 2, 3, 4, 5, 32];
const MAX_RATE_MISMATCH = 0.25;

interface ConversionPairs {
  /** The worth rises with this pair, and falls as the `inverse` one rises. */
  direct: string;
  inverse: string;
}

export interface ConversionQuote {
  symbol: string;
  inverse: boolean;
  mid: number;
}

/** Null where no quote converts the symbol's profit. */
export function conversionPairsOf(symbol: SymbolRecord, accountCurrency: string): ConversionPairs | null {
  const [profit, account] = [symbol.currency_profit, accountCurrency].map(
    (code) => CENT_CURRENCIES[code] ?? code,
  );
  if (!profit || profit === account || !CONTRACT_CALC_MODES.includes(symbol.trade_calc_mode)) return null;
  return { direct: `${profit}${account}`, inverse: `${account}${profit}` };
}

export const isNamedAfter = (symbol: string, pair: string): boolean => symbol.toUpperCase().includes(pair);

/** MT5 converts through the pair with the held symbol's own suffix, where the broker has several. */
export function bestPairFor(held: string, candidates: SymbolRecord[]): string | undefined {
  const merit = ({ name, trade_mode }: SymbolRecord) => {
    const suffix = name.slice(6);
    return (suffix && held.endsWith(suffix) ? 4 : 0) + (trade_mode === 0 ? 0 : 2) + (suffix ? 0 : 1);
  };
  return candidates.toSorted((a, b) => merit(b) - merit(a))[0]?.name;
}

/**
 * The rate is read out of the measurement itself. Our last quote may be a tick older than it, and the move
 * between them would then be applied twice; the quote only confirms that this is the pair that converts.
 */
function conversionOf(perUnitOfContract: number, { symbol, inverse, mid }: ConversionQuote) {
  const rate = CENT_SCALES.map((scale) =>
    inverse ? scale / perUnitOfContract : perUnitOfContract / scale,
  ).find((implied) => Math.abs(implied / mid - 1) < MAX_RATE_MISMATCH);
  return rate === undefined ? null : { symbol, inverse, rate };
}

/** From what the terminal says a move pays, never from `trade_tick_value`, which brokers get wrong. */
export function toWorth(
  symbol: SymbolRecord,
  measured: WireWorth | null,
  quote: ConversionQuote | null,
): SymbolWorth | null {
  if (!measured?.gain || !measured.loss || measured.lots <= 0 || measured.move <= 0) return null;
  const perLot = (profit: number) => Math.abs(profit) / measured.lots / measured.move;
  const gain = dec(denoised(perLot(measured.gain)));
  const loss = dec(denoised(perLot(measured.loss)));
  if (quote?.symbol === symbol.name) {
    return { gain, loss, conversion: { symbol: symbol.name, inverse: true, rate: measured.price } };
  }
  const perUnitOfContract = (perLot(measured.gain) + perLot(measured.loss)) / 2 / symbol.trade_contract_size;
  return { gain, loss, conversion: quote && conversionOf(perUnitOfContract, quote) };
}
