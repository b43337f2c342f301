import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { correctionsSchema, type Corrections } from '../../../domain/firm/schema';
import type { RuleSet } from '../../../domain/rules';
import { useAccount, useServices } from '../../hooks/data';
import { useCorrectionsPreview } from '../../hooks/rules/useRulesPreview';
import { useEditForm } from '../../hooks/useEditForm';
import { useErrorText } from '../../i18n';
import { useFormat } from '../../utils/format';
import { ConfirmSheet, FormField, toast } from '../ui';
import { FloorWells } from './FigureWells';

export function CorrectionsSheet({ rules, onClose }: { rules: RuleSet; onClose: () => void }) {
  const { t } = useTranslation('firm');
  const format = useFormat();
  const errorText = useErrorText();
  const { accounts } = useServices();
  const { accountId } = rules;
  const ours = useAccount(accountId, ({ currency, startBalance, peak, day }) => ({
    currency,
    startBalance,
    peak,
    dayStartBalance: day?.startBalance,
    dayStartEquity: day?.startEquity,
  }));

  const trails = (rules.firm?.overall?.trail ?? 'none') !== 'none';
  const names = correctionsSchema.keyof().options.filter((name) => name !== 'peak' || trails);
  const textsOf = (corrections?: Corrections) =>
    Object.fromEntries(names.map((name) => [name, format.typed(corrections?.[name])]));

  const { field, submit, busy, disabled, error } = useEditForm({
    schema: correctionsSchema,
    defaultValues: textsOf(),
    async send(corrections) {
      await accounts.correct(accountId, textsOf(corrections));
      toast.success(t('correct.done'));
      onClose();
    },
  });
  const typed = correctionsSchema.safeParse(useWatch({ control: field('startBalance').control })).data;
  const { preview, outdated, error: refusal } = useCorrectionsPreview(accountId, textsOf(typed));
  if (!ours) return null;

  const isEmpty = names.every((name) => typed?.[name] == null);
  const effect = isEmpty || refusal ? undefined : preview;
  const fires = effect !== undefined && (effect.wouldClose.length > 0 || effect.wouldLock !== null);
  // One stray digit can close everything, so no figure is sent before its effect has been shown.
  const isUnchecked = typed !== undefined && (!effect || outdated);

  return (
    <ConfirmSheet
      visible
      title={t('correct.title')}
      message={t('correct.message')}
      danger={fires}
      confirmLabel={t(fires ? 'correct.confirmAnyway' : 'correct.confirm')}
      onConfirm={submit}
      onClose={onClose}
      busy={busy}
      disabled={disabled || isUnchecked}
      error={error ?? (refusal ? errorText(refusal) : fires ? t('correct.fires') : undefined)}
    >
      {names.map((name) => (
        <FormField
          key={name}
          {...field(name)}
          // Closing positions takes a press of the red button, not a habitual Enter.
          {...((fires || isUnchecked) && name === names.at(-1) && { onSubmitEditing: undefined })}
          label={t(`figure.${name}`)}
          hint={t('correct.ours', { amount: format.money(ours[name], ours.currency) })}
          suffix={ours.currency}
          inputMode="decimal"
          autoComplete="off"
        />
      ))}
      {typed && preview && !refusal && <FloorWells floors={preview.floors} currency={ours.currency} />}
    </ConfirmSheet>
  );
}
