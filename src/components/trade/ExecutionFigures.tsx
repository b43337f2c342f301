import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dec } from '../../../domain/decimal';
import type { Estimate, Trade } from '../../../domain/trade';
import { space, toneOfAmount, useBreakpoint, type Tone } from '../../theme';
import { useFormat } from '../../utils/format';
import { wordPips } from '../../utils/tradeWording';
import { Badge, Card, Figure, Row, SectionHeading, Stack, Text } from '../ui';

interface Tile {
  label: string;
  value: string | null;
  tone?: Tone;
  note?: string;
  estimate?: Estimate;
}

export function ExecutionFigures({ trade }: { trade: Trade }) {
  const { t } = useTranslation(['trade', 'common']);
  const format = useFormat();
  const { wide } = useBreakpoint();
  const { currency, latencyMs, slippageCost } = trade;

  const slippage = (estimate: 'entrySlippage' | 'exitSlippage', requested: string | null): Tile => {
    const pips = trade[`${estimate}Pips`];
    return {
      label: t(estimate),
      value: pips && wordPips(format.signedPips(pips), t),
      tone: pips && !dec(pips).isZero() ? toneOfAmount(dec(pips).negated()) : undefined,
      note: requested ? t('requestedAt', { price: format.price(requested, trade.digits) }) : undefined,
      estimate,
    };
  };
  const latencySpan = trade.estimated.includes('latency') ? 'latencyAtBroker' : 'latencySentToFilled';
  const tiles: Tile[] = [
    slippage('entrySlippage', trade.requestedOpen),
    slippage('exitSlippage', trade.requestedClose),
    {
      label: t(slippageCost?.startsWith('-') ? 'slippageGained' : 'slippagePaid'),
      value: slippageCost && format.money(dec(slippageCost).abs(), currency),
      note: slippageCost ? t('slippageIncluded') : undefined,
    },
    {
      label: t('latency'),
      value: latencyMs === null ? null : format.latency(latencyMs),
      note: t(latencyMs === null && !trade.forensicsPending ? 'latencyNotRecorded' : latencySpan),
      estimate: 'latency',
    },
    { label: t('commission'), value: format.signedMoney(trade.commission, currency) },
    { label: t('swap'), value: format.signedMoney(trade.swap, currency) },
  ];

  return (
    <Stack>
      <SectionHeading title={t('execution')} subtitle={t('slippageSign')} />
      <Row wrap align="stretch">
        {tiles.map(({ estimate, value, ...figure }) => (
          <Card
            key={figure.label}
            variant="glass"
            padding="none"
            role="group"
            aria-label={figure.label}
            style={[styles.tile, { flexBasis: wide ? '30%' : '45%' }]}
          >
            <Figure {...figure} value={value ?? t('common:unknown')} />
            {estimate && trade.estimated.includes(estimate) && (
              <Row>
                <Badge tone="warning" label={t('estimated')} />
              </Row>
            )}
          </Card>
        ))}
      </Row>
      {trade.estimated.length > 0 && <Text variant="caption">{t('estimatedNote')}</Text>}
      {trade.forensicsPending && <Text variant="caption">{t('pendingNote')}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: space.sm, padding: 14 } });
