import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExitPlan } from '../../../domain/plans/schema';
import { AccountsPending } from '../../components/account';
import { EmptyState, LoadingView, Page } from '../../components/ui';
import { useAccount, useAccountsLoaded, useStaleness } from '../../hooks/data';
import { useAccountPlans } from '../../hooks/plans/useAccountPlans';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { useFormat } from '../../utils/format';
import { PlanBuilder } from './builder/PlanBuilder';
import { emptyForm, formOf, tradeOf } from './builder/planForm';
import { PlansUnavailable } from './PlansUnavailable';

type StartProps = StackParams['PlanBuilder'] & { onLeave: () => void };

function Waiting({ children }: { children: ReactNode }) {
  const { t } = useTranslation('plans');
  return (
    <Page back title={t('position.title')}>
      {children}
    </Page>
  );
}

function Missing({ onLeave }: Pick<StartProps, 'onLeave'>) {
  const { t } = useTranslation('plans');
  return (
    <EmptyState
      icon={SearchX}
      title={t('builder.missingTitle')}
      message={t('builder.missingMessage')}
      action={{ label: t('builder.seePlans'), onPress: onLeave }}
    />
  );
}

function FromScratch({ accountId, positionId, onLeave }: StartProps) {
  const trade = useAccount(accountId, ({ positions }) => {
    const position = positions.find(({ id }) => id === positionId);
    return position ? tradeOf(position) : { positionId: positionId ?? null };
  });
  return <PlanBuilder accountId={accountId} defaultValues={{ ...emptyForm(), ...trade }} onSaved={onLeave} />;
}

function FromPlan({ accountId, planId, copyOf, onLeave }: StartProps) {
  const format = useFormat();
  const { plans, listed, error, hasMore, loadMore, refetch } = useAccountPlans(accountId);
  const found = plans.find(({ id }) => id === (planId ?? copyOf));
  // A plan that ends during a reconnect is in no list for a moment, and the form must outlast that.
  const [lastSeen, setLastSeen] = useState<ExitPlan>();
  if (found && found !== lastSeen) setLastSeen(found);
  const plan = found ?? lastSeen;

  useEffect(() => {
    if (!plan && !error) loadMore();
  });

  if (plan) {
    const start = planId
      ? { plan, defaultValues: formOf(plan, format) }
      : { defaultValues: { ...formOf(plan, format), positionId: null } };
    return <PlanBuilder accountId={accountId} {...start} onSaved={onLeave} />;
  }
  const settled = listed && !hasMore ? <Missing onLeave={onLeave} /> : <LoadingView />;
  return <Waiting>{error ? <PlansUnavailable error={error} onRetry={refetch} /> : settled}</Waiting>;
}

export function PlanBuilderScreen({ route: { params }, navigation }: StackScreenProps<'PlanBuilder'>) {
  const { accountId, planId, copyOf, positionId } = params;
  const known = useAccount(accountId, () => true);
  const stale = useStaleness() !== null;
  const listIsCurrent = useAccountsLoaded() && !stale;
  const onLeave = () => navigation.popTo('Account', { accountId, tab: positionId ? 'live' : 'plans' });

  if (!known) return <Waiting>{listIsCurrent ? <Missing onLeave={onLeave} /> : <AccountsPending />}</Waiting>;
  const Start = planId || copyOf ? FromPlan : FromScratch;
  return <Start key={[planId, copyOf, positionId].join()} {...params} onLeave={onLeave} />;
}
