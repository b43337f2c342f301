import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useRules } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { Row, Stack, Text } from '../ui';
import { LiveAmount } from './LiveAmount';

const VALUE = { variant: 'caption', weight: 'bold' } as const;

function Detail({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row justify="space-between" wrap>
      <Text variant="caption">{label}</Text>
      <Text {...VALUE} tone="main" numeric>
        {children}
      </Text>
    </Row>
  );
}

export function DayDetails({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const streakCount = useRules(accountId)?.streakCount;
  const today = useAccount(accountId, ({ day, currency }) => {
    if (!day) return undefined;
    const { startEquity, startEstimated, consecutiveLosses, resetsAt } = day;
    return { startEquity, startEstimated, consecutiveLosses, resetsAt, currency };
  });
  if (!today) return null;

  return (
    <Stack gap="sm">
      <Detail label={t(today.startEstimated ? 'day.startEstimated' : 'day.start')}>
        {format.money(today.startEquity, today.currency)}
      </Detail>
      <Detail label={t('day.realized')}>
        <LiveAmount {...VALUE} accountId={accountId} select={({ day }) => day?.realizedPnl} signed />
      </Detail>
      {streakCount ? (
        <Detail label={t('day.streak')}>
          {t('day.streakOf', { losses: today.consecutiveLosses, streakCount })}
        </Detail>
      ) : null}
      <Detail label={t('day.resets')}>{format.dateTime(today.resetsAt)}</Detail>
    </Stack>
  );
}
