import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { percentOf } from '../../../domain/decimal';
import { amountInput, percentInput } from '../../../domain/fields';
import { presetOf } from '../../../domain/firm/presets';
import { DAILY_ANCHORS, DAILY_BASES, OVERALL_BASES, OVERALL_TRAILS } from '../../../domain/firm/schema';
import { useAccount } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { isBlank, type RulesDraft } from '../../utils/rulesDraft';
import { ChipRow, Divider, Stack } from '../ui';
import { ChoiceField, NumberField, SwitchField } from './fields';

function DailyRuleFields() {
  const { t } = useTranslation('rules');
  const pct = useWatch<RulesDraft, 'firm.daily.pct'>({ name: 'firm.daily.pct' });
  return (
    <>
      <NumberField name="firm.daily.pct" label={t('firm.dailyPct')} placeholder={t('off')} suffix="%" />
      {!isBlank(pct) && (
        <>
          <ChoiceField
            name="firm.daily.base"
            label={t('firm.dailyBase')}
            values={DAILY_BASES}
            labelOf={(base) => t(`firm.basis.${base}`)}
          />
          <ChoiceField
            name="firm.daily.anchor"
            label={t('firm.dailyAnchor')}
            values={DAILY_ANCHORS}
            labelOf={(anchor) => t(`firm.basis.${anchor}`)}
          />
        </>
      )}
    </>
  );
}

function OverallRuleFields({ accountId }: { accountId: string }) {
  const { t } = useTranslation('rules');
  const format = useFormat();
  const { pct, trail, peak: typedPeak } = useWatch<RulesDraft, 'firm.overall'>({ name: 'firm.overall' });
  const [peak, currency] = useAccount(accountId, (account) => [account.peak, account.currency]) ?? [];
  const isOn = !isBlank(pct);
  const trails = isOn && trail !== 'none';
  return (
    <>
      <NumberField name="firm.overall.pct" label={t('firm.overallPct')} placeholder={t('off')} suffix="%" />
      {isOn && (
        <ChoiceField
          name="firm.overall.trail"
          label={t('firm.trail')}
          values={OVERALL_TRAILS}
          labelOf={(option) => t(`firm.trails.${option}`)}
        />
      )}
      {trails && (
        <>
          <ChoiceField
            name="firm.overall.base"
            label={t('firm.overallBase')}
            values={OVERALL_BASES}
            labelOf={(base) => t(`firm.basis.${base}`)}
          />
          <SwitchField name="firm.overall.stopsAtInitial" title={t('firm.stops')} />
        </>
      )}
      {(trails || (isOn && !isBlank(typedPeak))) && (
        <NumberField
          name="firm.overall.peak"
          label={t('firm.peak')}
          suffix={currency}
          hint={peak ? t('firm.peakKnown', { amount: format.money(peak, currency) }) : t('firm.peakUnknown')}
        />
      )}
    </>
  );
}

function TargetField({ accountId }: { accountId: string }) {
  const { t } = useTranslation('rules');
  const format = useFormat();
  const currency = useAccount(accountId, (account) => account.currency);
  const { control, setValue } = useFormContext<RulesDraft>();
  const [text, programme, startText] = useWatch({
    control,
    name: ['firm.targetPct', 'firm.programme', 'startBalance'],
  });
  const pct = percentInput.safeParse(text).data;
  const start = amountInput.safeParse(startText).data;
  const published = presetOf(programme)?.targetsPct ?? [];
  return (
    <Stack gap="xs">
      <NumberField
        name="firm.targetPct"
        label={t('firm.target')}
        placeholder={t('off')}
        suffix="%"
        hint={
          pct && start
            ? t('firm.targetAt', { amount: format.money(percentOf(start, pct).plus(start), currency) })
            : t('firm.targetHint')
        }
      />
      {published.length > 1 && (
        <ChipRow
          label={t('firm.phaseTargets')}
          options={published.map((value) => ({ value, label: format.percent(value) }))}
          value={pct}
          onChange={(value) => setValue('firm.targetPct', format.typed(value), { shouldValidate: true })}
        />
      )}
    </Stack>
  );
}

export function FirmDetails({ accountId }: { accountId: string }) {
  const { t } = useTranslation('rules');
  return (
    <>
      <DailyRuleFields />
      <Divider />
      <OverallRuleFields accountId={accountId} />
      <Divider />
      <TargetField accountId={accountId} />
      <NumberField name="firm.marginPct" label={t('firm.margin')} suffix="%" hint={t('firm.marginHint')} />
    </>
  );
}
