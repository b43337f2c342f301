import { useTranslation } from 'react-i18next';
import type { Trade } from '../../../domain/trade';
import { toneOfAmount, useLook } from '../../theme';
import { useFormat } from '../../utils/format';
import { wordLeftBehind, wordPips } from '../../utils/tradeWording';
import { Badge, Card, Row, Stack, Text } from '../ui';
import { RangeBar } from './RangeBar';

export function ExcursionCard({ trade }: { trade: Trade }) {
  const { t } = useTranslation(['trade', 'common']);
  const { colors, tones } = useLook();
  const format = useFormat();
  const { mfePips, maePips, capturedPct } = trade;
  const kept = capturedPct && t('kept', { share: format.percent(capturedPct) });

  const end = (kind: 'mae' | 'mfe', tone: 'loss' | 'gain', align: 'left' | 'right') => {
    const [pips, amount] = [trade[`${kind}Pips`], trade[`${kind}Amount`]];
    return (
      <Stack gap="xxs" grow role="group" aria-label={t(kind)}>
        <Text variant="caption" align={align}>
          {t(kind)}
        </Text>
        <Text variant="subheading" align={align} tone={pips === null ? 'main' : tone} numeric>
          {pips === null ? t('common:unknown') : wordPips(format.pips(pips), t)}
        </Text>
        {[amount && format.money(amount, trade.currency), kind === 'mfe' && kept].map(
          (note) =>
            note && (
              <Text key={note} variant="detail" align={align} numeric>
                {note}
              </Text>
            ),
        )}
      </Stack>
    );
  };

  return (
    <Card>
      <Stack>
        <Row wrap justify="space-between">
          <Text variant="subheading" headingLevel={2}>
            {t('leftBehind.title')}
          </Text>
          {trade.estimated.includes('excursion') && <Badge tone="warning" label={t('estimated')} />}
        </Row>
        <Text>{wordLeftBehind(trade, t, format)}</Text>
        {mfePips !== null && maePips !== null && (
          <RangeBar
            range={{ worst: -Number(maePips), exit: Number(trade.pips), best: Number(mfePips) }}
            height={16}
            colors={{
              against: tones.loss.strongTint,
              inFavour: tones.gain.strongTint,
              result: tones[toneOfAmount(trade.pips)].solid,
              entry: colors.text,
            }}
          />
        )}
        <Row align="flex-start">
          {end('mae', 'loss', 'left')}
          {end('mfe', 'gain', 'right')}
        </Row>
      </Stack>
    </Card>
  );
}
