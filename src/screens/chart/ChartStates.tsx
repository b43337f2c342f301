import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadFailure, LoadingView } from '../../components/ui';
import { useAccountsLoaded, useRefresh, useStaleness, type AccountSummary } from '../../hooks/data';
import { useErrorText } from '../../i18n';
import { ApiError } from '../../services/apiError';
import { ChartFrame } from './ChartFrame';

export function ChartLoading() {
  const { t } = useTranslation('chart');
  return (
    <ChartFrame>
      <LoadingView label={t('loading')} />
    </ChartFrame>
  );
}

export function ChartFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation('chart');
  return <LoadFailure title={t('state.failed.title')} message={useErrorText()(error)} onRetry={onRetry} />;
}

export function NoAccount() {
  const { t } = useTranslation('chart', { keyPrefix: 'state.noAccount' });
  const navigation = useNavigation();
  const refresh = useRefresh();
  const stale = useStaleness();
  if (!useAccountsLoaded()) {
    return stale ? (
      <ChartFailure error={ApiError.unanswered('network')} onRetry={refresh} />
    ) : (
      <ChartLoading />
    );
  }
  return (
    <EmptyState
      icon={ChartCandlestick}
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: () => navigation.navigate('Connect') }}
    />
  );
}

export function Disconnected({ account }: { account: AccountSummary }) {
  const { t } = useTranslation('chart', { keyPrefix: 'state.disconnected' });
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Unplug}
      tone="warning"
      title={t('title')}
      message={t('message', { account: account.label })}
      action={{
        label: t('action'),
        onPress: () => navigation.navigate('Account', { accountId: account.id, tab: 'live' }),
      }}
    />
  );
}

export function UnknownSymbol({ symbol, onSearch }: { symbol: string; onSearch(): void }) {
  const { t } = useTranslation('chart');
  return (
    <EmptyState
      icon={SearchX}
      title={t('state.unknownSymbol.title')}
      message={t('state.unknownSymbol.message', { symbol })}
      action={{ label: t('symbol.choose'), onPress: onSearch }}
    />
  );
}
