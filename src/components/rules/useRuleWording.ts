import { useTranslation } from 'react-i18next';
import { presetOf } from '../../../domain/firm/presets';
import type { FirmRules } from '../../../domain/firm/schema';
import type { LimitMode, Rules } from '../../../domain/rules';
import type { DayReset } from '../../../domain/tradingDay';
import { useAccount } from '../../hooks/data';
import { programmeName } from '../../utils/firmFigures';
import { useFormat } from '../../utils/format';
import type { RuleTopic } from '../../utils/rulesDraft';

export const zoneLabel = (zone: string) => zone.replaceAll('_', ' ');

export const resetLabel = ({ dayResetTime, timezone }: DayReset) => `${dayResetTime} ${zoneLabel(timezone)}`;

/** Rules in words. Each topic is a list of phrases, so that a change can show just those that differ. */
export function useRuleWording(accountId: string) {
  const { t } = useTranslation(['rules', 'firm']);
  const format = useFormat();
  const currency = useAccount(accountId, (account) => account.currency);

  const percent = (pct: string) => format.percent(pct, 4);
  const onOrOff = (on: boolean) => t(on ? 'on' : 'off');
  const limit = (value: string | null, mode: LimitMode) => {
    if (value === null) return t('off');
    return mode === 'pct' ? percent(value) : format.money(value, currency);
  };

  const wordFirm = ({ daily, overall, targetPct, marginPct }: FirmRules): string[] =>
    [
      daily &&
        t(`phrase.daily.${daily.anchor === daily.base ? 'same' : daily.anchor}`, {
          pct: percent(daily.pct),
          base: t(`phrase.base.${daily.base}`),
        }),
      overall &&
        t(`phrase.overall.${overall.trail}`, {
          pct: percent(overall.pct),
          base: t(`phrase.base.${overall.base}`),
        }),
      overall?.stopsAtInitial && overall.trail !== 'none' && t('phrase.stops'),
      overall?.peak && t('phrase.peak', { amount: format.money(overall.peak, currency) }),
      targetPct && t('phrase.target', { pct: percent(targetPct) }),
      t('phrase.margin', { pct: percent(marginPct) }),
    ].filter((phrase) => typeof phrase === 'string');

  function nameOf({ programme }: FirmRules): string {
    const preset = presetOf(programme);
    return preset ? programmeName(preset) : t('firm:programme.other');
  }

  const wordRules = (rules: Rules): Record<RuleTopic, string[]> => ({
    dailyLoss: [limit(rules.dailyLossLimit, rules.dailyLossMode)],
    dailyProfit: [limit(rules.dailyProfitTarget, 'money')],
    perTrade: [limit(rules.perTradeMax, rules.perTradeMode)],
    streak: [rules.streakCount === null ? t('off') : String(rules.streakCount)],
    cooldown: [`${rules.cooldownMinutes} ${t('minutes')}`],
    reset: [resetLabel(rules)],
    firm: rules.firm ? [nameOf(rules.firm), ...wordFirm(rules.firm)] : [],
    backstop: [onOrOff(rules.backstop)],
    commitMode: [onOrOff(rules.commitMode)],
  });

  return { wordRules, wordFirm, nameOf };
}
