import { dec, ZERO, type Decimal } from '../../domain/decimal';
import type { Side } from '../../domain/market';
import type { Deal } from '../broker';
import { DealEntry, inDealOrder, isServerDeal, isTradeDeal, sideOfDeal } from './deals';

/** A deal's share in a trade. A reversal's deal is split between two trades. */
export interface Fill {
  deal: Deal;
  volume: Decimal;
}

/** One position from open to flat. */
export interface LedgerTrade {
  /** The position's identifier; after a reversal, followed by the reversing deal's ticket. */
  id: string;
  positionId: string;
  symbol: string;
  side: Side;
  /** Empty when the opening deal is older than the history. */
  entries: Fill[];
  exits: Fill[];
  /** Entries less exits, so below zero when entries are missing. */
  openVolume: Decimal;
  profit: Decimal;
  /** Fees included. */
  commission: Decimal;
  swap: Decimal;
}

export const netOfTrade = (trade: LedgerTrade): Decimal =>
  trade.profit.plus(trade.commission).plus(trade.swap);

/** Without its opening deal a trade always looks flat: only the open positions can say otherwise. */
export const isFlat = (trade: LedgerTrade): boolean => trade.exits.length > 0 && trade.openVolume.lte(0);

const opposite = (side: Side): Side => (side === 'buy' ? 'sell' : 'buy');

/** The trades in one position's deals, oldest first. Only a netting reversal makes more than one. */
export function tradesOfPosition(deals: Iterable<Deal>): LedgerTrade[] {
  const trades: LedgerTrade[] = [];
  const begin = ({ positionId, ticket, symbol }: Deal, side: Side): LedgerTrade => {
    const id = trades.length === 0 ? positionId : `${positionId}-${ticket}`;
    const money = { profit: ZERO, commission: ZERO, swap: ZERO };
    const trade = { id, positionId, symbol, side, entries: [], exits: [], openVolume: ZERO, ...money };
    trades.push(trade);
    return trade;
  };

  for (const deal of [...deals].filter(isTradeDeal).sort(inDealOrder)) {
    const opens = deal.entry === DealEntry.In;
    const trade = trades.at(-1) ?? begin(deal, opens ? sideOfDeal(deal) : opposite(sideOfDeal(deal)));
    const volume = dec(deal.volume);
    const costs = dec(deal.commission).plus(deal.fee);
    trade.profit = trade.profit.plus(deal.profit);
    trade.swap = trade.swap.plus(deal.swap);

    if (isServerDeal(deal)) {
      trade.commission = trade.commission.plus(costs);
      // A split reopens with another volume, so the pair counts once its second half is here.
      if (opens) trade.openVolume = volume;
    } else if (opens) {
      addFill(trade, 'entries', { deal, volume }, costs);
    } else if (deal.entry === DealEntry.InOut && trade.openVolume.gt(0) && volume.gt(trade.openVolume)) {
      const closed = trade.openVolume;
      const closingCosts = costs.times(closed).div(volume).decimalPlaces(2);
      addFill(trade, 'exits', { deal, volume: closed }, closingCosts);
      const reversed = begin(deal, sideOfDeal(deal));
      addFill(reversed, 'entries', { deal, volume: volume.minus(closed) }, costs.minus(closingCosts));
    } else {
      addFill(trade, 'exits', { deal, volume }, costs);
      if (deal.entry === DealEntry.InOut) begin(deal, sideOfDeal(deal));
    }
  }
  return trades;
}

function addFill(trade: LedgerTrade, list: 'entries' | 'exits', fill: Fill, costs: Decimal): void {
  trade[list].push(fill);
  trade.commission = trade.commission.plus(costs);
  trade.openVolume =
    list === 'entries' ? trade.openVolume.plus(fill.volume) : trade.openVolume.minus(fill.volume);
}
