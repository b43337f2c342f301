import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dec } from '../../../domain/decimal';
import type { TradeTotals } from '../../../domain/trade';
import { toneOfAmount, useBreakpoint } from '../../theme';
import { useFormat } from '../../utils/format';
import { ChipRow, Figure, HeroCard, Row, Stack, Text, Well } from '../ui';
import { PnlCurve } from './PnlCurve';

/** Shows one currency at a time: amounts in different ones are never added. */
export function TotalsCard({ byCurrency }: { byCurrency: TradeTotals[] }) {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const { narrow, wide } = useBreakpoint();
  const [chosen, setChosen] = useState<string>();
  const totals = byCurrency.find(({ currency }) => currency === chosen) ?? byCurrency[0];
  if (!totals) return null;

  const { currency, trades, slippageCost, capturedPct } = totals;
  const coverage = (known: number) =>
    known > 0 && known < trades
      ? t('totals.coverage', { known: format.number(known), all: format.number(trades) })
      : undefined;
  const figures = [
    { label: t('totals.trades'), value: format.number(trades) },
    { label: t('totals.winRate'), value: format.percent(totals.winRatePct) },
    {
      label: t('totals.profitFactor'),
      value: totals.profitFactor === null ? t('totals.noLosses') : format.price(totals.profitFactor, 2),
    },
    { label: t('totals.costs'), value: format.signedMoney(totals.costs, currency) },
    {
      label: t(slippageCost?.startsWith('-') ? 'totals.slippageGained' : 'totals.slippagePaid'),
      value: slippageCost === null ? t('common:unknown') : format.money(dec(slippageCost).abs(), currency),
      note: coverage(totals.slippageTrades),
    },
    {
      label: t('totals.captured'),
      value: totals.mfeTrades === 0 ? t('common:unknown') : format.percent(capturedPct),
      note: coverage(totals.mfeTrades),
    },
  ];

  return (
    <HeroCard role="region" aria-label={t('totals.title')}>
      <Stack>
        {byCurrency.length > 1 && (
          <ChipRow
            label={t('totals.currency')}
            options={byCurrency.map((each) => ({ value: each.currency, label: each.currency }))}
            value={currency}
            onChange={setChosen}
          />
        )}
        <Stack gap="none">
          <Text variant="label">{t('totals.net')}</Text>
          <Text variant={narrow ? 'title' : 'hero'} tone={toneOfAmount(totals.netPnl)} numeric>
            {format.signedMoney(totals.netPnl, currency)}
          </Text>
        </Stack>
        <PnlCurve key={currency} totals={totals} />
        <Row wrap align="stretch">
          {figures.map((figure) => (
            <Well key={figure.label} style={[styles.well, { flexBasis: wide ? '30%' : '45%' }]}>
              <Figure {...figure} />
            </Well>
          ))}
        </Row>
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ well: { flexGrow: 1, paddingVertical: 8 } });
