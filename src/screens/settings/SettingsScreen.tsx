import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Page, Stack, Text } from '../../components/ui';
import { useServices, useUser } from '../../hooks/data';
import { AccountsSection } from './AccountsSection';
import { AlertsSection } from './AlertsSection';
import { AppearanceSection } from './AppearanceSection';
import { LeavingSection } from './LeavingSection';
import { SecuritySection } from './SecuritySection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { entitlement } = useServices();
  const user = useUser();
  if (!user) return null;

  return (
    <Page title={t('common:tabs.Settings')} subtitle={user.email}>
      <Stack gap="xxl">
        <AccountsSection />
        <AlertsSection user={user} />
        <SecuritySection user={user} />
        <AppearanceSection user={user} />
        {entitlement && <SubscriptionSection store={entitlement} />}
        <LeavingSection />
        <Text variant="caption" align="center">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Stack>
    </Page>
  );
}
