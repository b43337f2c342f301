import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dec, percentOf } from '../../../domain/decimal';
import { amountInput, percentInput } from '../../../domain/fields';
import type { LimitMode } from '../../../domain/rules';
import { useAccount } from '../../hooks/data';
import { space } from '../../theme';
import { useFormat } from '../../utils/format';
import { TOPIC_FIELDS, type RulesDraft } from '../../utils/rulesDraft';
import { ChipRow } from '../ui';
import { NumberField } from './fields';

const UNIT_SIGNS: [LimitMode, RegExp][] = [
  ['pct', /\s*%\s*/],
  ['money', /\s*(?:(?:R|US)?\$|[€£¥])\s*/i],
];

function useDayStart(accountId: string) {
  const [startEquity, currency] = useAccount(accountId, (it) => [it.day?.startEquity, it.currency]) ?? [];
  return { startEquity: startEquity && dec(startEquity).gt(0) ? startEquity : null, currency };
}

/** A loss limit in money or percent. A typed unit sets the mode, so that `2%` is never 2.00 nor `$100` all of it. */
export function LimitField({ accountId, topic }: { accountId: string; topic: 'dailyLoss' | 'perTrade' }) {
  const { t } = useTranslation('rules');
  const format = useFormat();
  const { startEquity, currency } = useDayStart(accountId);
  const { control, setValue, trigger } = useFormContext<RulesDraft>();
  const [name, modeName] = TOPIC_FIELDS[topic];
  const text = useWatch({ control, name });
  const { value: mode, onChange: setMode } = useController({ control, name: modeName }).field;

  function inMoney(): string | undefined {
    const limit = (mode === 'pct' ? percentInput : amountInput).safeParse(text).data;
    if (!limit) return undefined;
    const amount = mode === 'money' ? limit : startEquity && percentOf(startEquity, limit);
    if (!amount) return undefined;
    if (!startEquity) return format.money(amount, currency);
    const pct = format.percent(dec(amount).div(startEquity).times(100), 3);
    return t('limit.worth', { amount: format.money(amount, currency), pct });
  }

  function takeUnit(typed: string) {
    const [typedMode, sign] = UNIT_SIGNS.find(([, pattern]) => pattern.test(typed)) ?? [];
    if (!sign) return;
    setMode(typedMode);
    const number = typed.replace(sign, '');
    setValue(name, number, { shouldValidate: number !== '' });
  }

  const label = t(`topic.${topic}`);
  return (
    <NumberField
      name={name}
      label={label}
      placeholder={topic === 'perTrade' ? t('off') : undefined}
      hint={inMoney() ?? t(`limit.${topic}`)}
      onChangeText={takeUnit}
      suffix={
        <View style={styles.modes}>
          <ChipRow<LimitMode>
            label={t('limit.unit', { limit: label })}
            options={[
              { value: 'money', label: currency ?? t('limit.money') },
              { value: 'pct', label: '%' },
            ]}
            value={mode}
            onChange={(chosen) => {
              setMode(chosen);
              if (text) void trigger(name);
            }}
          />
        </View>
      }
    />
  );
}

/** The target is kept in money, so a typed percentage turns into its amount before the trader's eyes. */
export function ProfitTargetField({ accountId }: { accountId: string }) {
  const { t } = useTranslation('rules');
  const format = useFormat();
  const { startEquity, currency } = useDayStart(accountId);
  const { control, setValue } = useFormContext<RulesDraft>();
  const text = useWatch({ control, name: 'dailyProfitTarget' });
  const [converted, setConverted] = useState<{ pct: string; text: string }>();

  function convertPercent(typed: string) {
    const pct = typed.includes('%') ? percentInput.safeParse(typed).data : undefined;
    if (!pct || !startEquity) return;
    const inMoney = format.typed(percentOf(startEquity, pct).decimalPlaces(2));
    setValue('dailyProfitTarget', inMoney, { shouldValidate: true });
    setConverted({ pct, text: inMoney });
  }

  function hint(): string {
    const target = amountInput.safeParse(text).data;
    if (!target || text.includes('%')) return t('limit.dailyProfit');
    const amount = format.money(target, currency);
    if (converted?.text !== text) return t('limit.profitAt', { amount });
    return t('limit.worth', { amount, pct: format.percent(converted.pct, 3) });
  }

  return (
    <NumberField
      name="dailyProfitTarget"
      label={t('topic.dailyProfit')}
      placeholder={t('off')}
      hint={hint()}
      suffix={currency}
      onChangeText={convertPercent}
    />
  );
}

const styles = StyleSheet.create({ modes: { marginRight: -space.sm } });
