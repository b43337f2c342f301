import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useRefresh, useStaleness } from '../../hooks/data';
import { EmptyState, LoadingView } from '../ui';

/** Stands in for a screen while neither the server nor the cache has given the list of accounts. */
export function AccountsPending() {
  const { t } = useTranslation(['dashboard', 'common']);
  const reason = useStaleness()?.reason;
  const refresh = useRefresh();
  if (!reason || reason === 'connecting') return <LoadingView />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{ label: t('common:retry'), onPress: refresh }}
    />
  );
}
