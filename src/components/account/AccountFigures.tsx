import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Account } from '../../../domain/account';
import { useAccount, useIsAccountLive } from '../../hooks/data';
import { space, useBreakpoint } from '../../theme';
import { dayPnlOf, protectionOf } from '../../utils/accountStanding';
import { useFormat } from '../../utils/format';
import { LimitMeter, Row, Stack, Text, Well } from '../ui';
import { LiveAmount } from './LiveAmount';

function NearestLimitMeter({ accountId, current }: { accountId: string; current: boolean }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const limit = useAccount(accountId, ({ lossLimits: [nearest], currency }) => {
    if (!nearest) return undefined;
    return { kind: nearest.kind, closeAt: nearest.closeAt, usedPct: Math.floor(nearest.usedPct), currency };
  });
  if (!limit) return null;

  const used = t(`limit.used.${limit.kind}`, { used: format.percent(limit.usedPct, 0) });
  return (
    <Stack gap="sm">
      <LimitMeter label={used} usedPct={limit.usedPct} tone={current ? undefined : 'neutral'} />
      <Row justify="space-between" wrap style={styles.captions}>
        <Text variant="caption" numeric>
          {used}
        </Text>
        <Text variant="caption" numeric>
          {t('limit.at', { equity: format.money(limit.closeAt, limit.currency) })}
        </Text>
      </Row>
    </Stack>
  );
}

const AMOUNTS = {
  room: ({ lossLimits }: Account) => lossLimits[0]?.room,
  equity: ({ equity }: Account) => equity,
  balance: ({ balance }: Account) => balance,
  dayPnl: dayPnlOf,
};

/** What is left to lose, over equity and today's result. Without a limit, equity takes the top place. */
export function AccountFigures({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const { narrow } = useBreakpoint();
  const live = useIsAccountLive(accountId);
  const account = useAccount(accountId, (known) => ({
    hasFigures: known.equity !== null,
    limitKind: known.lossLimits[0]?.kind,
    blind: protectionOf(known) === 'blind',
  }));
  if (!account?.hasFigures) return null;

  const { limitKind, blind } = account;
  const current = live && !blind;
  const label = limitKind ? t(`limit.room.${limitKind}`) : t('figure.equity');
  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <Stack gap="none">
          <Text variant="label">{current ? label : t('lastKnown', { label })}</Text>
          <LiveAmount
            accountId={accountId}
            select={limitKind ? AMOUNTS.room : AMOUNTS.equity}
            variant={narrow ? 'title' : 'hero'}
            tone={current ? 'main' : 'muted'}
          />
        </Stack>
        <NearestLimitMeter accountId={accountId} current={current} />
      </Stack>
      <Row align="stretch" wrap>
        {([limitKind ? 'equity' : 'balance', 'dayPnl'] as const).map((figure) => (
          <Well key={figure} style={[styles.well, narrow && styles.narrowWell]}>
            <Text variant="caption">{t(`figure.${figure}`)}</Text>
            <LiveAmount
              accountId={accountId}
              select={AMOUNTS[figure]}
              signed={figure === 'dayPnl'}
              variant={narrow ? 'strong' : 'subheading'}
            />
          </Well>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  captions: { rowGap: 0 },
  // Sized by its amount, so that a long one takes a row of its own instead of breaking in two.
  well: { flexGrow: 1, minWidth: '48%', gap: space.xxs },
  narrowWell: { paddingHorizontal: space.sm },
});
