import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AccountsPending, useAccountCaption } from '../../components/account';
import { EmptyState, Page, Segmented } from '../../components/ui';
import { useAccount, useAccountsLoaded, useRefresh, useStaleness } from '../../hooks/data';
import { ACCOUNT_TABS, type AccountTab, type StackScreenProps } from '../../navigation/routes';
import { HistoryTab } from '../history/HistoryTab';
import { PlansTab } from '../plans/PlansTab';
import { RulesTab } from '../rules/RulesTab';
import { LiveTab } from './LiveTab';

const PANELS: Record<AccountTab, ComponentType<{ accountId: string }>> = {
  live: LiveTab,
  rules: RulesTab,
  plans: PlansTab,
  history: HistoryTab,
};

/** The rules stay mounted once opened, so that a look at another tab loses nothing that was typed. */
function Panels({ accountId, tab }: { accountId: string; tab: AccountTab }) {
  const [rulesOpened, setRulesOpened] = useState(false);
  if (tab === 'rules' && !rulesOpened) setRulesOpened(true);

  return ACCOUNT_TABS.filter((name) => name === tab || (name === 'rules' && rulesOpened)).map((name) => {
    const Panel = PANELS[name];
    return (
      <View key={name} aria-hidden={name !== tab} style={name === tab ? styles.shown : styles.hidden}>
        <Panel accountId={accountId} />
      </View>
    );
  });
}

export function AccountScreen({ route, navigation }: StackScreenProps<'Account'>) {
  const { t } = useTranslation('account');
  const { accountId } = route.params;
  const tab = ACCOUNT_TABS.includes(route.params.tab) ? route.params.tab : 'live';
  const label = useAccount(accountId, (account) => account.label);
  const caption = useAccountCaption(accountId);
  const stale = useStaleness() !== null;
  const listIsCurrent = useAccountsLoaded() && !stale;
  const refresh = useRefresh();

  if (label === undefined) {
    return (
      <Page back title={t('title')}>
        {listIsCurrent ? (
          <EmptyState
            icon={SearchX}
            title={t('missing.title')}
            message={t('missing.message')}
            action={{
              label: t('missing.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Dashboard' }),
            }}
          />
        ) : (
          <AccountsPending />
        )}
      </Page>
    );
  }

  return (
    <Page
      back
      title={label}
      subtitle={caption}
      scroll={false}
      onRefresh={refresh}
      pinned={
        <Segmented
          role="tab"
          label={t('tabs.label')}
          options={ACCOUNT_TABS.map((name) => ({ value: name, label: t(`tabs.${name}`) }))}
          value={tab}
          onChange={(name) => navigation.setParams({ tab: name })}
        />
      }
    >
      <Panels key={accountId} accountId={accountId} tab={tab} />
    </Page>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // A phone mounts nothing under `display: none`, not even the sheet that asks about unsaved rules.
  hidden: Platform.select({ web: { display: 'none' }, default: { height: 0, overflow: 'hidden' } }),
});
