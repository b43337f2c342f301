import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { dec } from '../../../domain/decimal';
import type { TradeTotals } from '../../../domain/trade';
import { space, useBreakpoint } from '../../theme';
import { useFormat } from '../../utils/format';
import { NetResult } from '../trade';
import { ChipRow, Divider, Figure, HeroCard, Row, Stack } from '../ui';
import { PnlCurve } from './PnlCurve';

/** Roughly the window's width that three columns of these figures need, margins included. */
const widthNeededBy = (columns: { label: string; value: string }[][]) =>
  columns.reduce(
    (width, figures) =>
      width + Math.max(...figures.flatMap(({ label, value }) => [6.2 * label.length, 8.6 * value.length])),
    98,
  );

/** Shows one currency at a time: amounts in different ones are never added. */
export function TotalsCard({ byCurrency }: { byCurrency: TradeTotals[] }) {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const { wide } = useBreakpoint();
  const { width, fontScale } = useWindowDimensions();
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
  const cramped = width / fontScale < widthNeededBy(columns);

  return (
    <HeroCard role="region" aria-label={t('totals.title')}>
      <Stack>
        <Row wrap justify="space-between" align="flex-start">
          <NetResult amount={totals.netPnl} currency={currency} crowded={mixed} />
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
            <Stack key={index} style={cramped ? styles.pair : styles.yielding} grow={wide && !cramped}>
              {figures.map((figure) => (
                <Stack key={figure.label} grow={cramped}>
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
