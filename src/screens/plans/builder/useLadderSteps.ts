import { useTranslation } from 'react-i18next';
import type { Decimal } from '../../../../domain/decimal';
import type { Rung } from '../../../../domain/plans/ladder';
import { LEVEL_TONES, usePlanWording } from '../../../components/plans';
import { toneOfAmount, type Tone } from '../../../theme';
import { useFormat } from '../../../utils/format';
import type { FormLevel } from './planForm';
import type { WorkedPreview } from './usePlanPreview';

interface TonedText {
  text: string;
  tone: Tone;
}

export interface LadderStep {
  id: string;
  price: string;
  name: string;
  tone: Tone;
  lots?: string;
  money?: TonedText;
  /** The part of the position that closes here, from 0 to 1. */
  weight?: number;
  notes?: TonedText[];
  isEntry?: boolean;
}

type PlacedStep = Omit<LadderStep, 'price'> & { at: Decimal };

interface LadderSetting {
  currency: string | null | undefined;
  /** A real position has a price of its own to show. */
  isOpen: boolean;
}

/** The ladder in words, highest price first, as on a chart. */
export function useLadderSteps(
  { ladder, trade, digits }: WorkedPreview,
  { currency, isOpen }: LadderSetting,
): LadderStep[] {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const words = usePlanWording();
  const inLots = (lots: Decimal) => t('lots', { lots: format.lots(lots) });

  function volumeNote({ lots, carried, level }: Rung<FormLevel>, hasNext: boolean): string | null {
    if (level?.filled) return null;
    if (carried.isZero()) return lots.isZero() ? t('ladder.nothingLeft') : null;
    if (lots.isZero()) return t(hasNext ? 'ladder.rollsWhole' : 'ladder.staysOpen');
    return hasNext ? t('ladder.rollsPart', { lots: words.exact(carried) }) : null;
  }

  const steps = ladder.rungs.map((rung, index): PlacedStep => {
    const { kind, at, level, lots, money } = rung;
    const title = level ? words.levelName(level.kind, level.row, 'short') : t(`kind.${kind}`);
    const name = `${title} · ${t('pips', { pips: format.signedPips(rung.pips) })}`;
    const notes: TonedText[] = [];
    const aboutVolume = volumeNote(rung, ladder.rungs[index + 1]?.kind === kind);
    if (aboutVolume) notes.push({ text: aboutVolume, tone: 'warning' });
    if (level?.breakEven && !level.filled) notes.push({ text: t('ladder.movesStop'), tone: 'neutral' });
    return {
      id: title,
      at,
      name: level?.filled ? t('card.filled', { level: name }) : name,
      tone: level ? LEVEL_TONES[level.kind] : 'warning',
      lots: inLots(lots),
      money: { text: format.signedMoney(money, currency), tone: toneOfAmount(money) },
      weight: Math.min(1, lots.div(trade.base).toNumber()),
      notes,
    };
  });

  steps.unshift({
    id: 'entry',
    at: trade.entry,
    name: t('ladder.entry'),
    tone: 'accent',
    lots: inLots(trade.base),
    isEntry: true,
  });
  if (isOpen) steps.unshift({ id: 'current', at: trade.current, name: t('ladder.current'), tone: 'neutral' });
  if (ladder.trailStartsAt)
    steps.push({ id: 'trail', at: ladder.trailStartsAt, name: t('ladder.trailStarts'), tone: 'warning' });

  return steps
    .sort((a, b) => b.at.comparedTo(a.at) ?? 0)
    .map(({ at, ...step }) => ({ ...step, price: format.price(at, digits) }));
}
