import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeading, Stack } from '../../components/ui';
import { useDisabledReason, useServices } from '../../hooks/data';
import { QuestionSheet } from './sheets';

const WAYS_OUT = [
  { way: 'signOut', icon: LogOut, tone: 'neutral' },
  { way: 'everywhere', icon: MonitorSmartphone, tone: 'neutral' },
  { way: 'delete', icon: UserX, tone: 'loss' },
] as const;

export function LeavingSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'session' });
  const { auth, user } = useServices();
  const offline = useDisabledReason() !== undefined;
  const [asked, setAsked] = useState<(typeof WAYS_OUT)[number]['way']>();

  const questions = {
    signOut: { action: auth.signOut, worksOffline: true },
    everywhere: { action: auth.signOutEverywhere },
    delete: { action: user.remove, confirmLabel: t('delete.confirm'), doneText: t('delete.done') },
  };

  return (
    <Stack>
      <SectionHeading title={t('title')} />
      <RowGroup>
        {WAYS_OUT.map(({ way, ...look }) => (
          <ListRow
            key={way}
            {...look}
            title={t(`${way}.title`)}
            detail={t(`${way}.detail`)}
            disabled={offline && way !== 'signOut'}
            onPress={() => setAsked(way)}
          />
        ))}
      </RowGroup>
      {asked && (
        <QuestionSheet
          title={t(`${asked}.question`)}
          message={t(`${asked}.message`)}
          confirmLabel={t(`${asked}.title`)}
          onClose={() => setAsked(undefined)}
          {...questions[asked]}
        />
      )}
    </Stack>
  );
}
