import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { correctionsSchema, type Corrections } from '../../../domain/firm/schema';
import type { RuleSet } from '../../../domain/rules';
import { useAccount, useServices } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import { outlookAfter } from '../../utils/firmFigures';
import { useFormat } from '../../utils/format';
import { ConfirmSheet, FormField, toast } from '../ui';
import { FloorWells } from './FigureWells';

export function CorrectionsSheet({ rules, onClose }: { rules: RuleSet; onClose: () => void }) {
  const { t } = useTranslation('firm');
  const format = useFormat();
  const { accounts } = useServices();
  const account = useAccount(rules.accountId, (whole) => whole);

  const trails = (rules.firm?.overall?.trail ?? 'none') !== 'none';
  const names = correctionsSchema.keyof().options.filter((name) => name !== 'peak' || trails);
  const textsOf = (corrections?: Corrections) =>
    Object.fromEntries(names.map((name) => [name, format.typed(corrections?.[name])]));

  const { field, submit, busy, disabled, error } = useEditForm({
    schema: correctionsSchema,
    defaultValues: textsOf(),
    async send(corrections) {
      await accounts.correct(rules.accountId, textsOf(corrections));
      toast.success(t('correct.done'));
      onClose();
    },
  });
  const typed = correctionsSchema.safeParse(useWatch({ control: field('startBalance').control })).data;
  if (!account) return null;

  const isEmpty = typed !== undefined && names.every((name) => typed[name] === null);
  const outlook = typed && outlookAfter(account, rules, typed);
  // Under an overall lock nothing is open, and there is no stronger lock to fall into.
  const fires = !isEmpty && Boolean(outlook?.fires) && account.lockState !== 'paused_overall';
  const ours = {
    startBalance: account.startBalance,
    peak: account.peak,
    dayStartBalance: account.day?.startBalance,
    dayStartEquity: account.day?.startEquity,
  };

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
      disabled={disabled || isEmpty}
      error={error ?? (fires ? t('correct.fires') : undefined)}
    >
      {names.map((name) => (
        <FormField
          key={name}
          {...field(name)}
          // Closing positions takes a press of the red button, not a habitual Enter.
          {...((fires || isEmpty) && name === names.at(-1) && { onSubmitEditing: undefined })}
          label={t(`figure.${name}`)}
          hint={t('correct.ours', { amount: format.money(ours[name], account.currency) })}
          suffix={account.currency}
          inputMode="decimal"
          autoComplete="off"
        />
      ))}
      {outlook && <FloorWells floors={outlook} currency={account.currency} />}
    </ConfirmSheet>
  );
}
