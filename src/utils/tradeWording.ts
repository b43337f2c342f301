import type { TFunction } from 'i18next';
import { dec } from '../../domain/decimal';
import type { Trade, TradeLeg } from '../../domain/trade';
import type { Format } from './format';

export type TradeText = TFunction<['trade', 'common']>;

/** The reason for a close, with its level if a plan made it. */
export function wordClose({ reason, level }: Pick<TradeLeg, 'reason' | 'level'>, t: TradeText): string {
  const words = t(`common:closeReason.${reason}`);
  if (level === null) return words;
  return level === 0 ? t('breakEven') : t('atLevel', { reason: words, level });
}

export const wordPips = (pips: string, t: TradeText): string => t('pips', { pips });

export const wordSize = ({ side, volume }: Trade, t: TradeText, format: Format): string =>
  `${t(`common:side.${side}`)} · ${t('lots', { lots: format.lots(volume) })}`;

/** One plain sentence on what the trade could have made, and did not. */
export function wordLeftBehind(trade: Trade, t: TradeText, format: Format): string {
  const { pips, mfePips, leftBehindAmount, currency } = trade;
  if (pips === null) return t('leftBehind.noOpening');
  if (mfePips === null) return t(trade.forensicsPending ? 'leftBehind.pending' : 'leftBehind.noPrices');
  if (dec(mfePips).isZero()) return t('leftBehind.neverAhead');
  // From the figures as they are shown, so that the sentence adds up.
  const leftBehindPips = dec(mfePips).decimalPlaces(1).minus(dec(pips).decimalPlaces(1));
  if (leftBehindPips.lte(0)) return t('leftBehind.nothing');

  const inPips = wordPips(format.pips(leftBehindPips), t);
  return t(trade.legs.length > 1 ? 'leftBehind.someInParts' : 'leftBehind.some', {
    best: format.signedPips(mfePips),
    closed: format.signedPips(pips),
    left: leftBehindAmount === null ? inPips : `${inPips} (${format.money(leftBehindAmount, currency)})`,
  });
}
