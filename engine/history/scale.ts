import { dec, type Decimal } from '../../domain/decimal';
import type { SymbolDetail } from '../../domain/market';
import { pipSizeOf } from '../../domain/pips';
import { DealEntry } from '../ledger/deals';
import type { LedgerTrade } from '../ledger/trades';

export type SymbolFacts = Pick<SymbolDetail, 'digits' | 'pipSize'> &
  Partial<Pick<SymbolDetail, 'moneyPerPrice'>>;

const HALF_A_CENT = dec('0.005');

/** For a symbol that the broker no longer lists, its name and the trade's prices are all there is. */
export function guessSymbol({ symbol: name, entries, exits }: LedgerTrade): SymbolFacts {
  // A price may have lost trailing zeros, so its decimals say nothing about the pip.
  const pipSize = pipSizeOf({ name });
  const figures = [pipSize, ...[...entries, ...exits].map(({ deal }) => deal.price)];
  return { pipSize, digits: Math.max(...figures.map((figure) => figure.split('.')[1]?.length ?? 0)) };
}

/**
 * What a move of 1.0 paid on one lot of this trade. The symbol's figure is exact but at today's exchange rate,
 * while the trade's own profit is at the rate of its day but rounded: the first is used if it explains the second.
 */
export function moneyPerPriceOf(trade: LedgerTrade, gainTimesLots: Decimal | null, symbol: SymbolFacts) {
  const today = symbol.moneyPerPrice ? dec(symbol.moneyPerPrice) : null;
  // A close-by books the profit of both positions on one of them.
  if (!gainTimesLots || trade.exits.some(({ deal }) => deal.entry === DealEntry.OutBy)) return today;
  const rounding = HALF_A_CENT.times(trade.exits.length);
  if (today?.times(gainTimesLots).minus(trade.profit).abs().lte(rounding)) return today;
  const implied = gainTimesLots.isZero() ? null : trade.profit.div(gainTimesLots);
  return implied?.gt(0) ? implied : today;
}
