import { useIsFocused } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import type { Timeframe } from '../../../domain/market';
import { EmptyState, Notice } from '../../components/ui';
import { ChartFrame } from './ChartFrame';
import { ChartFailure, ChartLoading } from './ChartStates';
import type { DrawingBook } from './drawingBook';
import { LiveChart } from './LiveChart';
import { useCandles } from './useCandles';
import type { ChartSource } from './useChartSource';
import { useDrawings } from './useDrawings';

interface ChartCardProps {
  source: ChartSource;
  timeframe: Timeframe;
  book: DrawingBook;
}

/** One symbol on one timeframe. Give it a new key for another. */
export function ChartCard({ source, timeframe, book }: ChartCardProps) {
  const { t } = useTranslation(['chart', 'common']);
  const { firstSeries, error, retry } = useCandles(source, timeframe, useIsFocused());
  const drawings = useDrawings(book, source.symbol.digits);

  if (!firstSeries) return error ? <ChartFailure error={error} onRetry={retry} /> : <ChartLoading />;
  if (firstSeries.bars.length === 0) {
    return (
      <EmptyState
        icon={ChartCandlestick}
        title={t('state.empty.title')}
        message={t('state.empty.message', { symbol: source.symbol.name, timeframe })}
      />
    );
  }
  return (
    <>
      {drawings.setback && (
        <Notice
          tone="loss"
          message={t(`drawings.${drawings.setback}`)}
          action={{ label: t('common:retry'), onPress: drawings.retry }}
        />
      )}
      <ChartFrame>
        <LiveChart
          source={source}
          firstSeries={firstSeries}
          sketch={drawings.sketch}
          canUndo={drawings.canUndo}
        />
      </ChartFrame>
    </>
  );
}
