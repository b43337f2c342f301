import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/data';
import type { Tone } from '../../theme';
import { troubleOf, type AccountTrouble } from '../../utils/accountStanding';
import { Notice } from '../ui';
import { ReconnectSheet } from './ReconnectSheet';

type Remedy = 'setRules' | 'checkDetails' | 'reconnect' | 'newPassword' | 'tradingPassword';

const TROUBLES: Record<AccountTrouble, { tone: Tone; remedy?: Remedy }> = {
  no_rules: { tone: 'warning', remedy: 'setRules' },
  investor_password: { tone: 'warning', remedy: 'tradingPassword' },
  algo_trading_off: { tone: 'warning', remedy: 'reconnect' },
  automation_forbidden: { tone: 'warning' },
  trading_disabled: { tone: 'warning' },
  connecting: { tone: 'accent' },
  feed_lost: { tone: 'loss' },
  no_engine: { tone: 'loss' },
  password_changed: { tone: 'loss', remedy: 'newPassword' },
  not_connected: { tone: 'loss', remedy: 'reconnect' },
  invalid_credentials: { tone: 'loss', remedy: 'checkDetails' },
  unknown_server: { tone: 'loss', remedy: 'checkDetails' },
  timeout: { tone: 'loss', remedy: 'checkDetails' },
  already_connected: { tone: 'loss', remedy: 'checkDetails' },
};

/** Why an account is not protected, and what the trader can do about it. */
export function TroubleNotice({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const trouble = useAccount(accountId, troubleOf);
  const [reconnecting, setReconnecting] = useState(false);

  function apply(remedy: Remedy) {
    if (remedy === 'setRules') navigation.navigate('Account', { accountId, tab: 'rules' });
    else if (remedy === 'checkDetails') navigation.navigate('Connect', { accountId });
    else setReconnecting(true);
  }

  const remedy = trouble ? TROUBLES[trouble].remedy : undefined;
  return (
    <>
      {trouble && (
        <Notice
          tone={TROUBLES[trouble].tone}
          title={t(`trouble.${trouble}.title`)}
          message={t(`trouble.${trouble}.message`)}
          action={remedy && { label: t(`remedy.${remedy}`), onPress: () => apply(remedy) }}
        />
      )}
      {reconnecting && (
        <ReconnectSheet accountId={accountId} visible onClose={() => setReconnecting(false)} />
      )}
    </>
  );
}
