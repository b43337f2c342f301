import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Chart, PriceLine } from '../../components/chart/model/chart';
import { levelsOf, type PositionLevel } from '../../components/chart/model/levels';
import type { Bar } from '../../components/chart/model/series';
import { useAccount, usePlans } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import type { ChartSource } from './useChartSource';

/** What the broker holds is solid, and what Holdline holds is dashed. */
const LOOKS: Record<PositionLevel['kind'], Pick<PriceLine, 'tone' | 'stroke' | 'prominent'>> = {
  guard: { tone: 'warning', stroke: 'bold', prominent: true },
  trailing: { tone: 'warning', stroke: 'dashed' },
  entry: { tone: 'neutral', stroke: 'solid' },
  sl: { tone: 'loss', stroke: 'solid' },
  backstop: { tone: 'loss', stroke: 'solid' },
  tp: { tone: 'gain', stroke: 'solid' },
  planSl: { tone: 'loss', stroke: 'dashed' },
  planTp: { tone: 'gain', stroke: 'dashed' },
  breakEven: { tone: 'loss', stroke: 'dashed' },
};

const lastPriceLine = ({ open, close }: Bar): PriceLine => ({
  key: 'last',
  price: close,
  tone: close < open ? 'loss' : 'gain',
  stroke: 'dotted',
  prominent: true,
});

interface PriceLineFeedProps {
  chart: Chart;
  source: ChartSource;
}

/**
 * Gives the chart its last price and the levels of the account's open positions. It is a component of its
 * own, with nothing to show, so that a tick renders nothing else. Like the candles, it waits out a move.
 */
export function PriceLineFeed(props: PriceLineFeedProps) {
  const moving = useStore(props.chart.camera.store, (state) => state.moving);
  return !moving && <Feed {...props} />;
}

function Feed({ chart, source: { accountId, symbol } }: PriceLineFeedProps) {
  const lastBar = useStore(chart.camera.store, ({ view }) => view.series.bars.at(-1));
  const { t } = useTranslation(['chart', 'common']);
  const format = useFormat();
  const plans = usePlans(accountId);
  const positions = useAccount(accountId, (account) =>
    account.positions.filter((each) => each.symbol === symbol.name),
  );
  const account = useAccount(accountId, ({ currency, protection }) => ({ currency, protection }));

  function labelOf(level: PositionLevel): string {
    if ('closePct' in level) return t(`level.${level.kind}`, { share: format.percent(level.closePct) });
    if (level.kind !== 'entry') return t(`level.${level.kind}`);
    const { side, volume, floatingPnl } = level.position;
    return `${t(`common:side.${side}`)} ${format.lots(volume)} · ${format.signedMoney(floatingPnl, account?.currency)}`;
  }

  const levels = levelsOf(positions ?? [], plans, account?.protection ?? 'blind').map(
    (level, index): PriceLine => ({
      ...LOOKS[level.kind],
      key: `${level.kind} ${index}`,
      price: Number(level.price),
      label: labelOf(level),
      labelBeyond:
        level.kind === 'guard'
          ? t('level.guardBeyond', { price: format.price(level.price, symbol.digits) })
          : undefined,
    }),
  );
  const lines = lastBar ? [lastPriceLine(lastBar), ...levels] : levels;
  useLayoutEffect(() => chart.priceLines.setState({ lines }));
  return null;
}
