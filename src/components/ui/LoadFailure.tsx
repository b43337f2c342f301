import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function LoadFailure({ onRetry, ...words }: LoadFailureProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} tone="warning" {...words} action={{ label: t('retry'), onPress: onRetry }} />
  );
}
