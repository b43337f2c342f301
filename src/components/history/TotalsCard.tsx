import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { dec } from '../../../domain/decimal';
import type { TradeTotals } from '../../../domain/trade';
import { space, toneOfAmount, useBreakpoint } from '../../theme';
import { useFormat } from '../../utils/format';
import { ChipRow, Divider, Figure, HeroCard, Row, Stack, Text } from '../ui';
import { PnlCurve } from './PnlCurve';

const THREE_COLUMNS_FROM = 380;

/** Shows one currency at a time: amounts in different ones are never added. */
export function TotalsCard({ byCurrency }: { byCurrency: TradeTotals[] }) {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const { narrow, wide } = useBreakpoint();
  const { width, fontScale } = useWindowDimensions();
  const cramped = !wide && width / fontScale < THREE_COLUMNS_FROM;
  const [chosen, setChosen] = useState<string>();
  const totals = byCurrency.find(({ currency }) => currency === chosen) ?? byCurrency[0];
  if (!totals) return null;

  const { currency, trades, slippageCost, capturedPct } = totals;
  const mixed = byCurrency.length > 1;
  const coverage = (known: number) =>
    known > 0 && known < trades
      ? t('totals.coverage', { known: format.number(known), all: format.number(trades) })
      : undefined;
  const count = { label: t('totals.trades'), value: format.number(trades) };
  const winRate = { label: t('totals.winRate'), value: format.percent(totals.winRatePct) };
  const factor = {
    label: t('totals.profitFactor'),
    value: totals.profitFactor === null ? t('totals.noLosses') : format.price(totals.profitFactor, 2),
  };
  const costs = { label: t('totals.costs'), value: format.signedMoney(totals.costs, currency) };
  const slippage = {
    label: t(slippageCost?.startsWith('-') ? 'totals.slippageGained' : 'totals.slippagePaid'),
    value: slippageCost === null ? t('common:unknown') : format.money(dec(slippageCost).abs(), currency),
    note: coverage(totals.slippageTrades),
  };
  const captured = {
    label: t('totals.captured'),
    value: totals.mfeTrades === 0 ? t('common:unknown') : format.percent(capturedPct),
    note: coverage(totals.mfeTrades),
  };
  const columns = [
    [count, factor],
    [winRate, captured],
    [costs, slippage],
  ];

  return (
    <HeroCard role="region" aria-label={t('totals.title')}>
      <Stack>
        <Row wrap justify="space-between" align="flex-start">
          <Stack gap="none">
            <Text variant="label">{t('totals.net')}</Text>
            <Text
              variant={narrow || (mixed && !wide) ? 'title' : 'hero'}
              tone={toneOfAmount(totals.netPnl)}
              numeric
            >
              {format.signedMoney(totals.netPnl, currency)}
            </Text>
          </Stack>
          {mixed && (
            <View style={styles.yielding}>
              <ChipRow
                label={t('totals.currency')}
                options={byCurrency.map((each) => ({ value: each.currency, label: each.currency }))}
                value={currency}
                onChange={setChosen}
              />
            </View>
          )}
        </Row>
        <PnlCurve key={currency} totals={totals} />
        <Divider />
        <View style={[styles.figures, cramped && styles.stacked]}>
          {columns.map((figures, index) => (
            <Stack key={index} style={wide || cramped ? styles.pair : styles.yielding} grow={wide}>
              {figures.map((figure) => (
                <Stack key={figure.label} grow={wide || cramped}>
                  <Figure {...figure} />
                </Stack>
              ))}
            </Stack>
          ))}
        </View>
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.sm, rowGap: space.md },
  stacked: { flexDirection: 'column' },
  pair: { flexDirection: 'row' },
  yielding: { flexShrink: 1 },
});
