import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n';
import { ApiError } from '../../services/apiError';
import { EmptyState, LoadFailure, LoadingView } from '../ui';

/** Stands in a page whose trade is still loading, or could not be read. */
export function TradeUnavailable({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation(['trade', 'common']);
  const errorText = useErrorText();
  const navigation = useNavigation();

  if (!error) return <LoadingView />;
  return error instanceof ApiError && error.status === 404 ? (
    <EmptyState
      icon={SearchX}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{
        label: t('notFound.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'History' }, { pop: true }),
      }}
    />
  ) : (
    <LoadFailure title={t('common:loadFailed')} message={errorText(error)} onRetry={onRetry} />
  );
}
