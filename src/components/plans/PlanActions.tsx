import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { planDraftSchema, type ExitPlan } from '../../../domain/plans/schema';
import { useDisabledReason, useEdit, useServices } from '../../hooks/data';
import { useSavePlan } from '../../hooks/plans/useSavePlan';
import { useBreakpoint, type Tone } from '../../theme';
import { Button, ConfirmSheet, toast, type Action } from '../ui';
import { usePlanWording } from './usePlanWording';

function PlanButton({ plan, icon, ...button }: Action & { plan: ExitPlan; tone?: Tone }) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const { narrow, wide } = useBreakpoint();
  return (
    <Button
      variant="secondary"
      size="sm"
      grow={!wide}
      icon={narrow ? undefined : icon}
      aria-label={t('card.action', { action: button.label, plan: words.title(plan) })}
      disabled={useDisabledReason() !== undefined}
      {...button}
    />
  );
}

export function OpenPlanActions({ plan }: { plan: ExitPlan }) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const navigation = useNavigation();
  const cancel = useEdit(useServices().plans.cancel);
  const [asking, setAsking] = useState(false);

  const edit = () => navigation.navigate('PlanBuilder', { accountId: plan.accountId, planId: plan.id });
  function close() {
    setAsking(false);
    cancel.reset();
  }
  async function confirm() {
    if ((await cancel.run(plan.id)).ok) toast.success(t('cancel.done'));
  }

  return (
    <>
      <PlanButton plan={plan} icon={Ban} label={t('card.cancel')} onPress={() => setAsking(true)} />
      <PlanButton plan={plan} icon={Pencil} tone="accent" label={t('card.edit')} onPress={edit} />
      <ConfirmSheet
        visible={asking}
        title={t('cancel.title')}
        subtitle={words.title(plan)}
        message={t(plan.status === 'attached' ? 'cancel.attached' : 'cancel.pending')}
        confirmLabel={t('card.cancel')}
        cancelLabel={t('cancel.keep')}
        busy={cancel.busy}
        disabled={cancel.disabledReason !== undefined}
        error={cancel.disabledReason ?? cancel.error}
        onConfirm={confirm}
        onClose={close}
      />
    </>
  );
}

export function PastPlanActions({ plan }: { plan: ExitPlan }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const save = useSavePlan();
  const { accountId } = plan;

  const copy = () => navigation.navigate('PlanBuilder', { accountId, copyOf: plan.id });
  async function repeat() {
    const result = await save.run({ ...planDraftSchema.parse(plan), accountId, positionId: null });
    if (!result.ok) toast.error(result.message);
  }

  return (
    <>
      <PlanButton plan={plan} icon={Copy} label={t('card.copy')} onPress={copy} />
      <PlanButton
        plan={plan}
        icon={Repeat}
        tone="accent"
        label={t('card.again')}
        busy={save.busy}
        onPress={repeat}
      />
    </>
  );
}
