import { useTranslation } from 'react-i18next';
import { useRefresh, useStaleness } from '../../hooks/data';
import { LoadFailure, LoadingView } from '../ui';

/** Stands in for a screen while neither the server nor the cache has given the list of accounts. */
export function AccountsPending() {
  const { t } = useTranslation('dashboard');
  const reason = useStaleness()?.reason;
  const refresh = useRefresh();
  if (!reason || reason === 'connecting') return <LoadingView />;
  return <LoadFailure title={t('unavailable.title')} message={t('unavailable.message')} onRetry={refresh} />;
}
