import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { User } from '../../../domain/auth';
import { Notice, RowGroup, SectionHeading, Stack, ToggleRow } from '../../components/ui';
import { usePushDevice } from '../../hooks/device/usePushDevice';
import { ConfirmAddress } from './ConfirmAddress';
import { useUserChange } from './useUserChange';

export function AlertsSection({ user }: { user: User }) {
  const { t } = useTranslation('settings', { keyPrefix: 'alerts' });
  const { change, offline } = useUserChange();
  return (
    <Stack>
      <SectionHeading title={t('title')} subtitle={t('subtitle')} />
      <RowGroup>
        <ToggleRow
          icon={Bell}
          title={t('push')}
          detail={t('pushDetail')}
          value={user.pushAlerts}
          disabled={offline}
          onChange={(pushAlerts) => change({ pushAlerts })}
        />
        <ToggleRow
          icon={Mail}
          title={t('email')}
          detail={user.emailConfirmed ? t('emailDetail', { email: user.email }) : t('emailWaiting')}
          value={user.emailAlerts}
          disabled={offline}
          onChange={(emailAlerts) => change({ emailAlerts })}
        />
      </RowGroup>
      {user.pushAlerts && <PushHint offline={offline} />}
      {!user.emailConfirmed && <ConfirmAddress email={user.email} />}
    </Stack>
  );
}

function PushHint({ offline }: { offline: boolean }) {
  const { t } = useTranslation(['settings', 'common']);
  const { status, askPermission, retry } = usePushDevice();
  // Offline, the token from the last launch still stands.
  if (!status || status === 'granted' || (status === 'failed' && offline)) return null;

  const remedies = {
    denied: { label: t('alerts.openSettings'), onPress: () => Linking.openSettings() },
    undetermined: { label: t('alerts.allow'), onPress: askPermission },
    failed: { label: t('common:retry'), onPress: retry },
  };
  return <Notice tone="warning" message={t(`alerts.${status}`)} action={remedies[status]} />;
}
