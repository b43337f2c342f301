import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useRules } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { Card, Row, SectionHeading, Stack, Text } from '../ui';
import { LiveAmount } from './LiveAmount';
import { useWhen } from './useWhen';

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
  const when = useWhen();
  const streakCount = useRules(accountId)?.streakCount;
  const today = useAccount(accountId, ({ day, currency }) => {
    if (!day) return undefined;
    const { startEquity, startEstimated, consecutiveLosses, resetsAt } = day;
    return { startEquity, startEstimated, consecutiveLosses, resetsAt, currency };
  });
  if (!today) return null;

  return (
    <Stack>
      <SectionHeading title={t('day.title')} subtitle={t('day.resets', { when: when(today.resetsAt) })} />
      <Card>
        <Stack>
          <Detail label={t(today.startEstimated ? 'day.startEstimated' : 'day.start')}>
            {format.money(today.startEquity, today.currency)}
          </Detail>
          <Detail label={t('day.realized')}>
            <LiveAmount {...VALUE} accountId={accountId} select={({ day }) => day?.realizedPnl} signed />
          </Detail>
          <Detail label={t('figure.balance')}>
            <LiveAmount {...VALUE} accountId={accountId} select={({ balance }) => balance} />
          </Detail>
          {streakCount ? (
            <Detail label={t('day.streak')}>
              {t('day.streakOf', { losses: today.consecutiveLosses, streakCount })}
            </Detail>
          ) : null}
        </Stack>
      </Card>
    </Stack>
  );
}
