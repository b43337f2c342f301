import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Notice, RowGroup, SectionHeading, Stack, toast } from '../../components/ui';
import { useDisabledReason } from '../../hooks/data';
import type { EntitlementService } from '../../services/entitlement';
import { useFormat } from '../../utils/format';

const queryKey = ['entitlement'];

export function SubscriptionSection({ store }: { store: EntitlementService }) {
  const { t } = useTranslation('settings', { keyPrefix: 'plan' });
  const format = useFormat();
  const queryClient = useQueryClient();
  const { data: entitlement, isError } = useQuery({ queryKey, queryFn: () => store.getEntitlement() });
  const { mutate: ask, isPending } = useMutation({
    mutationFn: (request: 'purchase' | 'restore') => store[request](),
    onSuccess(answer) {
      queryClient.setQueryData(queryKey, answer);
      if (answer.active) toast.success(t('isActive', { plan: answer.plan }));
      else toast.info(t('noneFound'));
    },
    onError: () => toast.error(t('failed')),
    gcTime: 0,
  });
  const disabled = useDisabledReason() !== undefined || isPending;

  return (
    <Stack>
      <SectionHeading title={t('title')} subtitle={t('subtitle')} />
      {isError && <Notice tone="warning" message={t('failed')} />}
      <RowGroup>
        {entitlement && (
          <ListRow
            icon={Gem}
            title={entitlement.plan}
            detail={
              entitlement.expiresAt ? t('until', { date: format.date(entitlement.expiresAt) }) : undefined
            }
            trailing={
              entitlement.active ? <Badge tone="gain" label={t('active')} /> : <Badge label={t('inactive')} />
            }
          />
        )}
        {entitlement?.active === false && (
          <ListRow
            icon={CreditCard}
            title={t('purchase')}
            disabled={disabled}
            onPress={() => ask('purchase')}
          />
        )}
        <ListRow icon={RotateCcw} title={t('restore')} disabled={disabled} onPress={() => ask('restore')} />
      </RowGroup>
    </Stack>
  );
}
