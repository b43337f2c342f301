import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Account } from '../../../domain/account';
import { useAccount } from '../../hooks/data';
import { space, useBreakpoint } from '../../theme';
import { useFormat } from '../../utils/format';
import { PositionPlanSummary } from '../plans/PositionPlanSummary';
import { Badge, Card, IconButton, IconTile, Row, Stack, Text, Well } from '../ui';
import { LiveAmount } from './LiveAmount';

interface PositionRef {
  accountId: string;
  positionId: string;
}

const positionIn = ({ positions }: Account, positionId: string) =>
  positions.find(({ id }) => id === positionId);

function PositionPrices({ accountId, positionId }: PositionRef) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const position = useAccount(accountId, (account) => positionIn(account, positionId));
  if (!position) return null;

  const { sl, slIsBackstop, digits, guardPrice, trailingActive, trailingStop } = position;
  const prices = [
    ['entry', position.openPrice],
    ['current', position.currentPrice],
    ['guard', guardPrice],
    [slIsBackstop ? 'backstop' : 'sl', sl],
    ['tp', position.tp],
    ['trailing', trailingActive ? trailingStop : null],
  ] as const;
  return (
    <Well style={styles.prices}>
      {prices.map(([name, price]) => (
        <Stack key={name} gap="none" accessible style={styles.price}>
          <Text variant="detail">{t(`position.${name}`)}</Text>
          <Text variant="caption" weight="bold" tone={price ? 'main' : 'muted'} numeric>
            {name === 'trailing' && !trailingActive ? t('position.notTrailing') : format.price(price, digits)}
          </Text>
        </Stack>
      ))}
    </Well>
  );
}

export const PositionCard = memo(function PositionCard({ accountId, positionId }: PositionRef) {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const { narrow } = useBreakpoint();
  const navigation = useNavigation();
  const position = useAccount(accountId, (account) => {
    const found = positionIn(account, positionId);
    if (!found) return undefined;
    const { symbol, side, volume, sl, closing } = found;
    return { symbol, side, volume, closing, hasStop: sl !== null };
  });
  if (!position) return null;

  const { symbol, side, volume, closing, hasStop } = position;
  const openChart = () =>
    navigation.navigate('Tabs', { screen: 'Chart', params: { symbol, accountId } }, { pop: true });
  return (
    <Card padding="none" tone={closing ? 'warning' : undefined} style={styles.card}>
      <Row>
        {!narrow && <IconTile icon={side === 'buy' ? TrendingUp : TrendingDown} />}
        <Stack gap="none" grow>
          <Text variant="strong" headingLevel={3}>
            {symbol}
          </Text>
          <Text variant="caption" numeric>
            {t(`common:side.${side}`)} · {format.lots(volume)}
          </Text>
        </Stack>
        <LiveAmount
          accountId={accountId}
          select={(account) => positionIn(account, positionId)?.floatingPnl}
          signed
          variant="subheading"
          weight="heavy"
        />
        <IconButton icon={ChartCandlestick} label={t('position.chart', { symbol })} onPress={openChart} />
      </Row>
      <PositionPrices accountId={accountId} positionId={positionId} />
      {(closing || !hasStop) && (
        <Row wrap>
          {closing && (
            <Badge
              tone="warning"
              icon={Hourglass}
              label={t('position.closing', { reason: t(`common:closeReason.${closing}`) })}
            />
          )}
          {!hasStop && <Badge tone="warning" icon={TriangleAlert} label={t('position.noStop')} />}
        </Row>
      )}
      <PositionPlanSummary accountId={accountId} positionId={positionId} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: space.md, marginBottom: space.sm },
  prices: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  price: { width: '33.33%' },
});
