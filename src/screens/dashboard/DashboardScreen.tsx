import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AccountsPending } from '../../components/account';
import { AccountCard } from '../../components/dashboard';
import { EmptyState, FloatingAction, Page, Text, usePageScrollProps, type Action } from '../../components/ui';
import { useAccountIds, useAccountsLoaded, useProtectedCount, useRefresh } from '../../hooks/data';
import { space } from '../../theme';

/**
 * Only the cards near the view are mounted, so a tick on any other account draws nothing. FlashList would
 * recycle them, which shuffles the order for keyboards and screen readers.
 */
function AccountList({ connect }: { connect: Action }) {
  const { t } = useTranslation('dashboard');
  const loaded = useAccountsLoaded();
  return (
    <FlatList
      {...usePageScrollProps()}
      data={useAccountIds()}
      keyExtractor={(id) => id}
      initialNumToRender={3}
      windowSize={5}
      renderItem={({ item }) => <AccountCard accountId={item} />}
      ListEmptyComponent={
        loaded ? (
          <EmptyState
            icon={ShieldPlus}
            title={t('empty.title')}
            message={t('empty.message')}
            action={connect}
          />
        ) : (
          <AccountsPending />
        )
      }
      ListFooterComponent={
        loaded ? (
          <Text variant="caption" align="center" style={styles.note}>
            {t('riskNote')}
          </Text>
        ) : null
      }
    />
  );
}

export function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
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
      scroll={false}
      onRefresh={useRefresh()}
      floating={hasAccounts && <FloatingAction {...connect} />}
    >
      <AccountList connect={connect} />
    </Page>
  );
}

const styles = StyleSheet.create({ note: { padding: space.lg } });
