import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  AccountControls,
  AccountFigures,
  ConnectionDot,
  DayDetails,
  LockCard,
  PositionCard,
  StatusBadges,
  TroubleNotice,
  useStandingTone,
} from '../../components/account';
import { ChallengeProgress } from '../../components/firm/ChallengeProgress';
import { Card, HeroCard, Row, SectionHeading, Stack, Text, usePageScrollProps } from '../../components/ui';
import { useAccount, useIsAccountInSight } from '../../hooks/data';
import { space } from '../../theme';

function Overview({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const pendingOrders = useAccount(accountId, (account) => account.pendingOrders);
  return (
    <Stack gap="lg" style={styles.overview}>
      <TroubleNotice accountId={accountId} />
      <LockCard accountId={accountId} />
      <HeroCard tone={useStandingTone(accountId)} style={styles.hero}>
        <Row wrap justify="space-between">
          <StatusBadges accountId={accountId} />
          <ConnectionDot accountId={accountId} />
        </Row>
        <AccountFigures accountId={accountId} />
      </HeroCard>
      <AccountControls accountId={accountId} />
      <SectionHeading
        title={t('positions.title')}
        subtitle={pendingOrders ? t('positions.pendingOrders', { count: pendingOrders }) : undefined}
      />
    </Stack>
  );
}

/** An empty list means "none" only while the broker can be seen. */
function NoPositions({ accountId }: { accountId: string }) {
  const { t } = useTranslation('account');
  const known = useIsAccountInSight(accountId);
  return (
    <Card variant="glass">
      <Text tone="muted" align="center">
        {t(known ? 'positions.none' : 'positions.unknown')}
      </Text>
    </Card>
  );
}

export function LiveTab({ accountId }: { accountId: string }) {
  const positionIds = useAccount(accountId, ({ positions }) => positions.map(({ id }) => id));
  return (
    <FlatList
      {...usePageScrollProps()}
      data={positionIds}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <PositionCard accountId={accountId} positionId={item} />}
      windowSize={5}
      ListHeaderComponent={<Overview accountId={accountId} />}
      ListEmptyComponent={<NoPositions accountId={accountId} />}
      ListFooterComponent={
        <Stack gap="lg" style={styles.footer}>
          <ChallengeProgress accountId={accountId} />
          <DayDetails accountId={accountId} />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  overview: { marginBottom: space.md },
  hero: { gap: space.lg },
  footer: { marginTop: space.lg },
});
