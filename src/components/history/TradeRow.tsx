import { useNavigation } from '@react-navigation/native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trade } from '../../../domain/trade';
import { space, toneOfAmount, useBreakpoint } from '../../theme';
import { useFormat } from '../../utils/format';
import { Card, IconTile, Text } from '../ui';

const EN_SPACE = '\u2002';

interface TradeRowProps {
  trade: Trade;
  /** Given when the list mixes accounts. */
  accountLabel?: string;
}

export const TradeRow = memo(function TradeRow({ trade, accountLabel }: TradeRowProps) {
  const { t } = useTranslation(['history', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const { narrow } = useBreakpoint();
  const tone = toneOfAmount(trade.pnl);
  const details = [
    format.time(trade.closeTime),
    t(`common:closeReason.${trade.closeReason}`),
    trade.origin === 'expert' && trade.closeReason !== 'expert' && t('origin.expert'),
    accountLabel,
  ];

  return (
    <Card
      padding="row"
      style={styles.row}
      onPress={() => navigation.navigate('Trade', { accountId: trade.accountId, tradeId: trade.id })}
    >
      {!narrow && <IconTile icon={trade.side === 'buy' ? ArrowUpRight : ArrowDownRight} tone={tone} />}
      <View style={styles.what}>
        <Text variant="strong" numberOfLines={1}>
          {trade.symbol}
          <Text variant="caption">{`${EN_SPACE}${t(`common:side.${trade.side}`)} ${format.lots(trade.volume)}`}</Text>
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.result}>
        <Text variant="strong" weight="heavy" tone={tone} numeric>
          {format.signedMoney(trade.pnl, trade.currency)}
        </Text>
        {trade.pips !== null && (
          <Text variant="detail" numeric>
            {t('pips', { pips: format.signedPips(trade.pips) })}
          </Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.sm },
  what: { flex: 1, gap: space.xxs },
  result: { alignItems: 'flex-end', gap: space.xxs },
});
