import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trade, TradeLeg } from '../../../domain/trade';
import { toneOfAmount } from '../../theme';
import { useFormat } from '../../utils/format';
import { wordClose, wordPips } from '../../utils/tradeWording';
import { Card, Divider, Row, SectionHeading, Stack, Text } from '../ui';

/** Each partial close, with its level and slippage. */
export function TradeLegs({ trade }: { trade: Trade }) {
  const { t } = useTranslation('trade');
  return (
    <Stack>
      <SectionHeading title={t('legs.title')} subtitle={t('legs.subtitle')} />
      <Card>
        <Stack>
          {trade.legs.map((leg, index) => (
            <Fragment key={leg.ticket}>
              {index > 0 && <Divider />}
              <Leg leg={leg} trade={trade} />
            </Fragment>
          ))}
        </Stack>
      </Card>
    </Stack>
  );
}

function Leg({ leg, trade }: { leg: TradeLeg; trade: Trade }) {
  const { t } = useTranslation(['trade', 'common']);
  const format = useFormat();
  const slippage =
    leg.slippagePips === null
      ? t('legs.slippageUnknown')
      : t(leg.slippageEstimated ? 'legs.slippageEstimated' : 'legs.slippage', {
          pips: format.signedPips(leg.slippagePips),
        });

  return (
    <Row align="flex-start" accessible>
      <Stack gap="xxs" grow>
        <Text variant="strong">{wordClose(leg, t)}</Text>
        <Text variant="caption" tone="main" numeric>
          {t('legs.fill', { lots: format.lots(leg.volume), price: format.price(leg.price, trade.digits) })}
        </Text>
        <Text variant="detail">
          {leg.latencyMs === null ? slippage : `${slippage} · ${format.latency(leg.latencyMs)}`}
        </Text>
        <Text variant="detail">{format.dateTime(leg.time, { seconds: true })}</Text>
      </Stack>
      <Stack gap="xxs" align="flex-end">
        <Text variant="strong" weight="heavy" tone={toneOfAmount(leg.profit)} numeric>
          {format.signedMoney(leg.profit, trade.currency)}
        </Text>
        {leg.pips !== null && (
          <Text variant="detail" numeric>
            {wordPips(format.signedPips(leg.pips), t)}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
