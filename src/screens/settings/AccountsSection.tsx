import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeading, Stack } from '../../components/ui';
import { useAccountSummaries } from '../../hooks/data';
import { ManageAccount } from './ManageAccount';

const STATUS_TONES = {
  connected: 'accent',
  connecting: 'warning',
  failed: 'loss',
  disconnected: 'neutral',
} as const;

export function AccountsSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'accounts' });
  const navigation = useNavigation();
  const accounts = useAccountSummaries();
  const [managedId, setManagedId] = useState<string>();
  const managed = accounts.find(({ id }) => id === managedId);

  return (
    <Stack>
      <SectionHeading title={t('title')} />
      <RowGroup>
        {accounts.map(({ id, label, server, login, status }) => (
          <ListRow
            key={id}
            icon={Wallet}
            tone={STATUS_TONES[status]}
            title={label}
            // "Connected" is left unsaid, since it would be taken for "protected".
            detail={[status !== 'connected' && t(`status.${status}`), server, login]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => setManagedId(id)}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="gain"
          title={t('connect')}
          detail={t('connectDetail')}
          onPress={() => navigation.navigate('Connect')}
        />
      </RowGroup>
      {managed && <ManageAccount account={managed} onClose={() => setManagedId(undefined)} />}
    </Stack>
  );
}
