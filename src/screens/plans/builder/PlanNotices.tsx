import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExitPlan } from '../../../../domain/plans/schema';
import { Notice } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { formOf } from './planForm';
import type { PlanEditor } from './usePlanEditor';

/** Leaves the position out, since the editor follows an attachment by itself. */
const termsOf = (values: object | undefined) => JSON.stringify({ ...values, positionId: null });

const countFilled = (levels: { filled: boolean }[]) => levels.filter(({ filled }) => filled).length;

/** An untouched form follows its plan. One that has been typed in is only replaced when the trader asks. */
export function PlanChangeNotice({ editor, plan }: { editor: PlanEditor; plan: ExitPlan }) {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const { form, edited, busy } = editor;
  const { isDirty, defaultValues } = form.formState;
  const latest = formOf(plan, format);
  const outdated = !busy && termsOf(latest) !== termsOf(defaultValues);

  useEffect(() => {
    if (outdated && !isDirty) form.reset(latest);
  });

  if (!edited) return <Notice tone="warning" message={t('builder.finished')} />;
  const lacksAFill = countFilled(editor.levels) < countFilled(plan.levels);
  if (!isDirty || !(outdated || lacksAFill)) return null;
  return (
    <Notice
      tone="warning"
      message={t('builder.changed')}
      action={{ label: t('builder.reload'), onPress: () => form.reset(latest) }}
    />
  );
}

export function QueueNotice({
  editor: { otherPlans, values, positionId, edited, busy },
}: {
  editor: PlanEditor;
}) {
  const { t } = useTranslation('plans');
  const goesFirst = ({ status, symbol, side, createdAt }: ExitPlan) =>
    status === 'pending' &&
    symbol === values.symbol &&
    side === values.side &&
    (!edited || createdAt < edited.createdAt);
  // While a save is on its way, the socket may already have brought this very plan.
  if (busy || positionId !== null || !otherPlans.some(goesFirst)) return null;
  return <Notice message={t('builder.queued')} />;
}
