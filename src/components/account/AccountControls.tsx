import Lock from 'lucide-react-native/icons/lock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useEdit, useIsAccountLive, useServices } from '../../hooks/data';
import { Button, Row, Stack, Text, toast } from '../ui';
import { FlattenSheet } from './FlattenSheet';
import { LockoutSheet } from './LockoutSheet';

const CONTROL = { variant: 'secondary', size: 'sm', grow: true } as const;

export function AccountControls({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const pause = useEdit(useServices().accounts.pause);
  const [sheet, setSheet] = useState<'flatten' | 'lockout'>();
  const live = useIsAccountLive(accountId);
  const account = useAccount(accountId, ({ status, protection, positions, pendingOrders, locks }) => ({
    connected: status === 'connected',
    watchOnly: protection === 'watch_only',
    flat: positions.length + pendingOrders === 0,
    paused: locks.some(({ kind }) => kind === 'manual'),
  }));
  if (!account?.connected) return null;

  async function pauseTrading() {
    const result = await pause.run(accountId);
    if (result.ok) toast.success(t('pause.done'));
    else toast.error(result.message);
  }

  const offline = pause.disabledReason !== undefined;
  // Stale figures may lack the very position that the trader wants closed.
  const knownFlat = live && account.flat;
  const sheetProps = { accountId, visible: true, onClose: () => setSheet(undefined) };
  return (
    <Stack gap="sm">
      <Row wrap>
        {!account.paused && (
          <Button
            {...CONTROL}
            icon={Pause}
            label={t('pause.action')}
            onPress={pauseTrading}
            busy={pause.busy}
            disabled={offline}
          />
        )}
        <Button
          {...CONTROL}
          icon={Lock}
          label={t('lockout.action')}
          onPress={() => setSheet('lockout')}
          disabled={offline}
        />
        <Button
          {...CONTROL}
          tone="loss"
          icon={OctagonX}
          label={t('flatten.action')}
          onPress={() => setSheet('flatten')}
          disabled={offline || account.watchOnly || knownFlat}
        />
      </Row>
      {offline && (
        <Text variant="caption" tone="warning">
          {pause.disabledReason}
        </Text>
      )}
      <Text variant="caption">{t(account.watchOnly ? 'watchOnlyNote' : 'spreadNote')}</Text>
      {sheet === 'flatten' && <FlattenSheet {...sheetProps} />}
      {sheet === 'lockout' && <LockoutSheet {...sheetProps} />}
    </Stack>
  );
}
