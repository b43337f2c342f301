import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui';
import { useErrorText } from '../../i18n';

export function PlansUnavailable({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation(['plans', 'common']);
  const errorText = useErrorText();
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('tab.unavailable')}
      message={errorText(error)}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
