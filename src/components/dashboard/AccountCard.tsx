import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/data';
import { radius, space, useLook } from '../../theme';
import { lastLockEnd } from '../../utils/accountStanding';
import {
  AccountFigures,
  ConnectionDot,
  LiveAmount,
  StatusBadges,
  TroubleNotice,
  useAccountCaption,
  useStandingTone,
  useWhen,
} from '../account';
import { HeroCard, Row, Stack, Text, Touchable } from '../ui';

function LockEnd({ accountId }: { accountId: string }) {
  const { t } = useTranslation('dashboard');
  const when = useWhen();
  const end = useAccount(accountId, ({ locks }) =>
    locks.every(({ until }) => until) ? lastLockEnd(locks) : null,
  );
  if (!end) return null;
  return (
    <Text variant="caption" weight="semibold" tone="warning">
      {t('lockedUntil', { until: when(end) })}
    </Text>
  );
}

function OpenPositions({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const { colors } = useLook();
  const open = useAccount(accountId, ({ equity, positions }) => {
    if (equity === null) return undefined;
    return {
      count: positions.length,
      closing: positions.filter(({ closing }) => closing).length,
      symbols: [...new Set(positions.map(({ symbol }) => symbol))].join(' · '),
    };
  });
  if (!open) return null;

  return (
    <Row>
      <Stack gap="none" grow>
        <Text variant="strong">{t('positions.count', { count: open.count })}</Text>
        {open.count > 0 && (
          <Text variant="caption" numberOfLines={1}>
            {open.symbols}
          </Text>
        )}
        {open.closing > 0 && (
          <Text variant="caption" weight="semibold" tone="warning">
            {t('positions.closing', { count: open.closing })}
          </Text>
        )}
      </Stack>
      {open.count > 0 && (
        <LiveAmount accountId={accountId} select={({ day }) => day?.floatingPnl} signed variant="strong" />
      )}
      <ChevronRight size={18} color={colors.textMuted} />
    </Row>
  );
}

/** Nothing here reads a figure that moves with the price: its parts follow those by themselves. */
export const AccountCard = memo(function AccountCard({ accountId }: { accountId: string }) {
  const navigation = useNavigation();
  const tone = useStandingTone(accountId);
  const caption = useAccountCaption(accountId);
  const label = useAccount(accountId, (account) => account.label);

  return (
    <HeroCard tone={tone} role="group" aria-label={label} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Account', { accountId, tab: 'live' })}
        style={styles.summary}
      >
        <Stack>
          <Stack gap="none">
            <Row justify="space-between" gap="md">
              <Text variant="heading" numberOfLines={2} style={styles.label}>
                {label}
              </Text>
              <ConnectionDot accountId={accountId} />
            </Row>
            <Text variant="caption">{caption}</Text>
          </Stack>
          <StatusBadges accountId={accountId} />
          <LockEnd accountId={accountId} />
        </Stack>
        <AccountFigures accountId={accountId} />
        <OpenPositions accountId={accountId} />
      </Touchable>
      <TroubleNotice accountId={accountId} />
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.lg, marginBottom: space.lg },
  summary: { gap: space.lg, borderRadius: radius.well, outlineOffset: space.sm },
  label: { flexShrink: 1 },
});
