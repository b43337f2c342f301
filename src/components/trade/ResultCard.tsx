import Bot from 'lucide-react-native/icons/bot';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { durationOf, type Trade } from '../../../domain/trade';
import { toneOfAmount, useBreakpoint } from '../../theme';
import { useFormat } from '../../utils/format';
import { wordClose, wordPips, wordSize } from '../../utils/tradeWording';
import { Badge, Figure, HeroCard, Row, Stack, Text, Well } from '../ui';
import { NetResult } from './NetResult';

export function ResultCard({ trade }: { trade: Trade }) {
  const { t } = useTranslation(['trade', 'common']);
  const format = useFormat();
  const { wide } = useBreakpoint();
  const { openTime, digits, legs } = trade;
  const when = (at: string) => `${format.date(at)}\n${format.time(at, { seconds: true })}`;

  const figures = [
    openTime
      ? { label: t('entry'), value: format.price(trade.filledOpen, digits), note: when(openTime) }
      : { label: t('entry'), value: t('common:unknown'), note: t('beforeHistory') },
    {
      label: t(legs.length > 1 ? 'averageExit' : 'exit'),
      value: format.price(trade.filledClose, digits),
      note: when(trade.closeTime),
    },
    { label: t('duration'), value: openTime ? format.duration(durationOf(trade)) : t('common:unknown') },
    {
      label: t('closeReason'),
      value: wordClose({ reason: trade.closeReason, level: legs.at(-1)?.level ?? null }, t),
    },
  ];

  return (
    <HeroCard tone={toneOfAmount(trade.pnl)}>
      <Stack>
        <Row wrap>
          <Text variant="heading" headingLevel={2} style={styles.grown}>
            {trade.symbol}
          </Text>
          {trade.origin === 'expert' && <Badge icon={Bot} label={t('byExpert')} />}
          <Badge tone="accent" label={wordSize(trade, t, format)} />
        </Row>
        <Stack gap="none">
          <NetResult amount={trade.pnl} currency={trade.currency} />
          {trade.pips !== null && (
            <Text variant="subheading" tone="muted" numeric>
              {wordPips(format.signedPips(trade.pips), t)}
            </Text>
          )}
        </Stack>
        <Row wrap align="stretch">
          {figures.map((figure) => (
            <Well
              key={figure.label}
              role="group"
              aria-label={figure.label}
              style={[styles.grown, { flexBasis: wide ? '20%' : '45%' }]}
            >
              <Figure {...figure} />
            </Well>
          ))}
        </Row>
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ grown: { flexGrow: 1 } });
