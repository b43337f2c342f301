import { useTranslation } from 'react-i18next';
import type { PlanInput } from '../../../domain/plans/schema';
import { toast } from '../../components/ui';
import { useEdit, useServices } from '../data';

/** Creates a plan, or edits the one named, and says where it went. */
export function useSavePlan() {
  const { t } = useTranslation('plans');
  const { plans } = useServices();
  return useEdit(async (input: PlanInput, planId?: string) => {
    const { symbol, positionId } = await (planId ? plans.update(planId, input) : plans.create(input));
    toast.success(t(positionId ? 'saved.attached' : 'saved.pending', { symbol }));
  });
}
