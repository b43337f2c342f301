import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useTranslation } from 'react-i18next';
import { AccountsPending } from '../../components/account';
import { AccountCard } from '../../components/dashboard';
import { EmptyState, FloatingAction, Page, Text } from '../../components/ui';
import { useAccountIds, useAccountsLoaded, useProtectedCount, useRefresh } from '../../hooks/data';

export function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const loaded = useAccountsLoaded();
  const ids = useAccountIds();
  const protectedCount = useProtectedCount();
  const connect = { icon: Plus, label: t('connect'), onPress: () => navigation.navigate('Connect') };
  const hasAccounts = ids.length > 0;

  return (
    <Page
      title={t('title')}
      subtitle={
        hasAccounts && protectedCount !== null
          ? t('summary', { protectedCount, count: ids.length })
          : t('subtitle')
      }
      onRefresh={useRefresh()}
      floating={hasAccounts && <FloatingAction {...connect} />}
    >
      {!loaded && <AccountsPending />}
      {loaded && !hasAccounts && (
        <EmptyState
          icon={ShieldPlus}
          title={t('empty.title')}
          message={t('empty.message')}
          action={connect}
        />
      )}
      {ids.map((id) => (
        <AccountCard key={id} accountId={id} />
      ))}
      {loaded && (
        <Text variant="caption" align="center">
          {t('riskNote')}
        </Text>
      )}
    </Page>
  );
}
