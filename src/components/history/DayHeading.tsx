import { StyleSheet } from 'react-native';
import type { TradeFilter } from '../../../domain/tradeFilter';
import { useTradeTotals } from '../../hooks/history/useTrades';
import { space, toneOfAmount } from '../../theme';
import { useFormat } from '../../utils/format';
import type { Net } from '../../utils/tradeDays';
import { Row, Text } from '../ui';

interface DayHeadingProps {
  day: string;
  nets: Net[] | null;
  filter: TradeFilter;
}

export function DayHeading({ day, nets, filter }: DayHeadingProps) {
  const format = useFormat();
  return (
    <Row wrap style={styles.heading}>
      <Text variant="caption" weight="bold" headingLevel={3} style={styles.day}>
        {format.dayHeading(day)}
      </Text>
      {nets ? <Nets nets={nets} /> : <NetsFromServer filter={{ ...filter, from: day, to: day }} />}
    </Row>
  );
}

/** The rows read so far would give only part of the day. */
function NetsFromServer({ filter }: { filter: TradeFilter }) {
  return <Nets nets={useTradeTotals(filter, { keepOffline: false }).items ?? []} />;
}

function Nets({ nets }: { nets: Net[] }) {
  const format = useFormat();
  return nets.map(({ currency, netPnl }) => (
    <Text key={currency} variant="caption" weight="bold" tone={toneOfAmount(netPnl)} numeric>
      {format.signedMoney(netPnl, currency)}
    </Text>
  ));
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  day: { flexGrow: 1 },
});
