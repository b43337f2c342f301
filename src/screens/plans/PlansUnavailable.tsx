import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/ui';
import { useErrorText } from '../../i18n';

export function PlansUnavailable({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('plans');
  const errorText = useErrorText();
  return <LoadFailure title={t('tab.unavailable')} message={errorText(error)} onRetry={onRetry} />;
}
