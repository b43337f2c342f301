import { useTranslation } from 'react-i18next';
import type { Ladder } from '../../../../domain/plans/ladder';
import { toneOfAmount, type Tone } from '../../../theme';
import { useFormat } from '../../../utils/format';

interface Outcome {
  label: string;
  value: string;
  tone?: Tone;
}

export function useOutcomes(
  { reward, risk, rewardToRisk, lotsWithoutStop }: Ladder<unknown>,
  currency: string | null | undefined,
): Record<'reward' | 'risk' | 'ratio', Outcome> {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const inMoney = (amount: typeof risk) => ({
    value: format.signedMoney(amount, currency),
    tone: toneOfAmount(amount),
  });
  const ratio = format.number(rewardToRisk);
  return {
    reward: { label: t('ladder.reward'), ...inMoney(reward) },
    risk: lotsWithoutStop.gt(0)
      ? { label: t('ladder.risk'), value: t('ladder.uncapped'), tone: 'warning' }
      : { label: t(risk?.gte(0) ? 'ladder.lockedIn' : 'ladder.risk'), ...inMoney(risk) },
    ratio: { label: t('ladder.ratio'), value: rewardToRisk ? t('ladder.ratioValue', { ratio }) : ratio },
  };
}
