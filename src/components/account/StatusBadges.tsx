import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useTranslation } from 'react-i18next';
import type { Account, Protection } from '../../../domain/account';
import { useAccount, useIsAccountLive, useStaleness } from '../../hooks/data';
import type { Tone } from '../../theme';
import { protectionOf, troubleOf } from '../../utils/accountStanding';
import { Badge, Dot, Row, Text, type Icon } from '../ui';

type Standing = Protection | 'unknown';

const LOOKS: Record<Standing, { tone: Tone; icon: Icon }> = {
  protected: { tone: 'gain', icon: ShieldCheck },
  no_rules: { tone: 'warning', icon: ShieldAlert },
  watch_only: { tone: 'warning', icon: Eye },
  blind: { tone: 'loss', icon: ShieldOff },
  unknown: { tone: 'neutral', icon: ShieldQuestionMark },
};

/** Stale data may go on showing bad news, but never that an account is protected. */
function useStanding(accountId: string): Standing {
  const protection = useAccount(accountId, protectionOf) ?? 'unknown';
  const live = useIsAccountLive(accountId);
  return protection === 'protected' && !live ? 'unknown' : protection;
}

/** The colour of the border around an account's hero card. */
export function useStandingTone(accountId: string): Tone {
  const standing = useStanding(accountId);
  return standing === 'protected' ? 'accent' : LOOKS[standing].tone;
}

export function StatusBadges({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const standing = useStanding(accountId);
  const lockState = useAccount(accountId, ({ status, lockState }) =>
    lockState === 'active' && status !== 'connected' ? undefined : lockState,
  );
  return (
    <Row wrap>
      <Badge label={t(`standing.${standing}`)} {...LOOKS[standing]} />
      {lockState && (
        <Badge
          label={t(`lockState.${lockState}`)}
          tone={lockState === 'active' ? 'neutral' : 'warning'}
          icon={lockState === 'active' ? LockOpen : Lock}
        />
      )}
    </Row>
  );
}

const DOT_TONES = { live: 'gain', connecting: 'neutral', lost: 'loss' } as const;

function brokerLinkOf(account: Account): keyof typeof DOT_TONES {
  if (protectionOf(account) !== 'blind') return 'live';
  return troubleOf(account) === 'connecting' ? 'connecting' : 'lost';
}

/** Green only while the whole chain holds: from the broker to the engine, and on to this device. */
export function ConnectionDot({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const brokerLink = useAccount(accountId, brokerLinkOf) ?? 'lost';
  const live = useIsAccountLive(accountId);
  const staleReason = useStaleness()?.reason;
  const ownLink = staleReason && staleReason !== 'connecting' ? 'lost' : 'connecting';
  const state = live ? brokerLink : ownLink;
  return (
    <Row gap="xs">
      <Dot tone={DOT_TONES[state]} />
      <Text variant="detail" weight="bold" tone={DOT_TONES[state]}>
        {t(`connection.${state}`)}
      </Text>
    </Row>
  );
}
