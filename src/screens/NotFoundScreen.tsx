import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page } from '../components/ui';
import type { StackScreenProps } from '../navigation/routes';

export function NotFoundScreen({ navigation }: StackScreenProps<'NotFound'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('notFound.title')} back>
      <EmptyState
        icon={Compass}
        title={t('notFound.heading')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Dashboard' }),
        }}
      />
    </Page>
  );
}
