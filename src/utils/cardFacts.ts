import { dec } from '../../domain/decimal';
import { directionOf } from '../../domain/market';
import { durationOf, type Trade } from '../../domain/trade';
import type { Format } from './format';
import { wordPips, wordSize, type TradeText } from './tradeWording';

export interface CardFigure {
  label: string;
  value: string;
}

/** Every word and number on a card. Templates print nothing else, so this alone decides what is made public. */
export interface CardFacts {
  outcome: 'gain' | 'loss' | 'neutral';
  symbol: string;
  side: string;
  date: string;
  headline: string;
  subline: string;
  /** Entry, exit and duration, as far as they are known. */
  basics: CardFigure[];
  extras: CardFigure[];
  /** In pips from the entry. */
  range: { worst: number; exit: number; best: number; ends: [CardFigure, CardFigure] } | null;
}

interface CardOptions {
  hideAmounts: boolean;
  startBalance: string | null | undefined;
}

export function cardFactsOf(
  trade: Trade,
  { hideAmounts, startBalance }: CardOptions,
  t: TradeText,
  format: Format,
): CardFacts {
  const { pips, pnl, filledOpen, openTime, mfePips, maePips, capturedPct, digits } = trade;
  const movePct =
    filledOpen && dec(filledOpen).gt(0)
      ? dec(trade.filledClose)
          .div(filledOpen)
          .minus(1)
          .times(100 * directionOf(trade.side))
      : null;
  const returnPct = startBalance && dec(startBalance).gt(0) ? dec(pnl).times(100).div(startBalance) : null;
  const [move, gain] = [movePct, returnPct].map(
    (pct) => pct && format.signedPercent(pct, pct.abs().lt(0.01) ? 4 : 2),
  );

  const inPips = pips && wordPips(format.signedPips(pips), t);
  const inPercent = gain ? t('card.ofAccount', { share: gain }) : move && t('card.ofPrice', { share: move });
  const results = [!hideAmounts && format.signedMoney(pnl, trade.currency), inPips, inPercent];
  const [headline = t('card.closed'), ...lesser] = results.filter((result) => typeof result === 'string');
  const leading = dec(hideAmounts ? (pips ?? pnl) : pnl);

  const known = (...figures: [string, string | null | undefined | false][]) =>
    figures.flatMap(([label, value]) => (value ? { label, value } : []));
  const [worst, best] = known(
    [t('card.worst'), maePips && wordPips(format.signedPips(dec(maePips).negated()), t)],
    [t('card.best'), mfePips && wordPips(format.signedPips(mfePips), t)],
  );

  return {
    outcome: leading.isZero() ? 'neutral' : leading.gt(0) ? 'gain' : 'loss',
    symbol: trade.symbol,
    side: hideAmounts ? t(`common:side.${trade.side}`) : wordSize(trade, t, format),
    date: format.date(trade.closeTime),
    headline,
    subline: lesser.join(' · '),
    basics: known(
      [t('entry'), filledOpen && format.price(filledOpen, digits)],
      [t(trade.legs.length > 1 ? 'averageExit' : 'exit'), format.price(trade.filledClose, digits)],
      [t('duration'), openTime && format.duration(durationOf(trade))],
    ),
    extras: known(
      [t('card.move'), move],
      capturedPct && dec(capturedPct).gt(0)
        ? [t('captured'), format.percent(capturedPct, 0)]
        : [t('card.worst'), worst?.value],
      [t('closeReason'), t(`common:closeReason.${trade.closeReason}`)],
    ),
    range:
      worst && best
        ? { worst: -Number(maePips), exit: Number(pips), best: Number(mfePips), ends: [worst, best] }
        : null,
  };
}
