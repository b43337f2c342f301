import { useTranslation } from 'react-i18next';
import { dec, type DecimalLike } from '../../../domain/decimal';
import type { ExitLevel, ExitPlan, LevelKind } from '../../../domain/plans/schema';
import type { Tone } from '../../theme';
import { useFormat } from '../../utils/format';

export const LEVEL_TONES: Record<LevelKind, Tone> = { tp: 'gain', sl: 'loss' };

const ALL_DECIMALS = 10;
const decimalsOf = (value: DecimalLike) => dec(value).decimalPlaces() ?? 0;

export function usePlanWording() {
  const { t } = useTranslation(['plans', 'common']);
  const format = useFormat();

  /** Nothing that the trader typed is rounded. */
  const exact = (value: DecimalLike) => format.number(value, ALL_DECIMALS);
  const share = (pct: DecimalLike) => format.percent(pct, ALL_DECIMALS);
  /** A plan does not know its symbol's digits, so it shows at least the pip's. */
  const price = (value: DecimalLike, { pipSize }: ExitPlan) =>
    format.price(value, Math.max(decimalsOf(value), decimalsOf(pipSize)));

  return {
    exact,
    share,
    price,
    title: ({ symbol, side }: Pick<ExitPlan, 'symbol' | 'side'>) =>
      t('title', { symbol, side: t(`common:side.${side}`) }),
    levelName: (kind: LevelKind, index: number, length: 'kind' | 'short' = 'kind') =>
      t('levels.name', { kind: t(`${length}.${kind}`), number: index + 1 }),
    trigger: ({ kind, trigger, triggerUnit }: ExitLevel, plan: ExitPlan) =>
      triggerUnit === 'price'
        ? price(trigger, plan)
        : t('pips', { pips: `${kind === 'tp' ? '+' : '−'}${exact(trigger)}` }),
  };
}
