import { dec, larger, sumOf, ZERO, type Decimal, type DecimalLike } from '../../domain/decimal';
import { directionOf } from '../../domain/market';
import { ESTIMATES, type Trade, type TradeLeg } from '../../domain/trade';
import type { Deal } from '../broker';
import { DealReason } from '../ledger/deals';
import { closeReasonOf, markOfDeal } from '../ledger/magic';
import { netOfTrade, type LedgerTrade } from '../ledger/trades';
import { excursionOf, lifeOf, openPricesOf, watchesOf } from './excursion';
import { combine, executionOf, slippageTimesLots, type Execution } from './execution';
import type { Notes } from './noteStore';
import { guessSymbol, moneyPerPriceOf, type SymbolFacts } from './scale';

const PIP_DECIMALS = 4;

type TradeFigures = Omit<Trade, 'accountId' | 'currency' | 'forensicsPending'>;

const text = (value: Decimal | null | undefined): string | null => value?.toString() ?? null;

function levelOf(deal: Deal): number | null {
  const mark = markOfDeal(deal);
  return mark?.reason === 'tp_level' || mark?.reason === 'sl_level' ? mark.detail : null;
}

/** Everything that can be said of a trade that has closed. `siblings` are all the trades of its position. */
export function describeTrade(
  trade: LedgerTrade,
  siblings: LedgerTrade[],
  notes: Notes,
  symbol: SymbolFacts = guessSymbol(trade),
): TradeFigures {
  const life = lifeOf(trade);
  const entries = life ? trade.entries.map((fill) => executionOf(fill, notes)) : [];
  const exits = trade.exits.map((fill) => executionOf(fill, notes));
  const last = exits.at(-1);
  if (!last) throw new Error(`Trade ${trade.id} has not closed`);
  const { deal: firstDeal } = trade.entries[0] ?? last;

  const entry = life && combine(entries);
  const exit = combine(exits);
  const volume = sumOf(exits, (fill) => fill.volume);
  const gainAt =
    entry && ((price: DecimalLike) => dec(price).minus(entry.price).times(directionOf(trade.side)));
  const gain = gainAt && gainAt(exit.price);

  const openPrices = life && openPricesOf(trade);
  const exitGains = exits.flatMap(
    ({ deal }) => openPrices?.get(deal)?.minus(deal.price).times(-directionOf(trade.side)) ?? [],
  );
  const watches = watchesOf(trade, siblings, notes);
  const found = notes.foundExtremes[trade.id];
  const excursion = life && gainAt && excursionOf({ life, exitGains, watches, found }, gainAt);
  const leftBehind = gain && excursion && larger(excursion.favourable.minus(gain), ZERO);
  const captured = gain && excursion?.favourable.gt(0) ? larger(gain, ZERO).div(excursion.favourable) : null;

  const moneyPerPrice = () => moneyPerPriceOf(trade, gain && gain.times(volume), symbol);
  const inPips = (distance?: Decimal | null) =>
    text(distance?.div(symbol.pipSize).decimalPlaces(PIP_DECIMALS));
  const inMoney = (distanceTimesLots?: Decimal | null) =>
    text(distanceTimesLots && moneyPerPrice()?.times(distanceTimesLots).decimalPlaces(2));

  const legOf = ({ deal, ...fill }: Execution, index: number): TradeLeg => ({
    ticket: deal.ticket,
    time: new Date(deal.time).toISOString(),
    volume: fill.volume.toString(),
    requestedPrice: fill.requestedPrice,
    price: deal.price,
    pips: inPips(exitGains[index]),
    profit: deal.profit,
    slippagePips: inPips(fill.slippage),
    slippageEstimated: fill.slippageEstimated,
    latencyMs: fill.latencyMs,
    reason: closeReasonOf(deal),
    level: levelOf(deal),
  });
  const isEstimated = {
    entrySlippage: entry?.slippageEstimated,
    exitSlippage: exit.slippageEstimated,
    latency: last.latencyEstimated,
    excursion: excursion?.estimated,
  };

  return {
    id: trade.id,
    positionId: trade.positionId,
    symbol: trade.symbol,
    side: trade.side,
    origin: firstDeal.reason === DealReason.Expert && !markOfDeal(firstDeal) ? 'expert' : 'manual',
    volume: volume.toString(),
    digits: symbol.digits,
    pipSize: symbol.pipSize,
    openTime: life && new Date(life[0]).toISOString(),
    closeTime: new Date(last.deal.time).toISOString(),
    requestedOpen: text(entry?.requestedPrice),
    filledOpen: text(entry?.price),
    requestedClose: text(exit.requestedPrice),
    filledClose: exit.price.toString(),
    pips: inPips(gain),
    pnl: netOfTrade(trade).toString(),
    commission: trade.commission.toString(),
    swap: trade.swap.toString(),
    entrySlippagePips: inPips(entry?.slippage),
    exitSlippagePips: inPips(exit.slippage),
    slippageCost: inMoney(slippageTimesLots([...entries, ...exits])),
    latencyMs: last.latencyMs,
    mfePips: inPips(excursion?.favourable),
    maePips: inPips(excursion?.adverse),
    mfeAmount: inMoney(excursion?.favourable.times(volume)),
    maeAmount: inMoney(excursion?.adverse.times(volume)),
    leftBehindPips: inPips(leftBehind),
    leftBehindAmount: inMoney(leftBehind?.times(volume)),
    capturedPct: text(captured?.times(100).decimalPlaces(1)),
    closeReason: closeReasonOf(last.deal),
    legs: exits.map(legOf),
    estimated: ESTIMATES.filter((figure) => isEstimated[figure]),
  };
}
