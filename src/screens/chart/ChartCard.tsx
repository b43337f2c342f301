import { useIsFocused } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Timeframe } from '../../../domain/market';
import { Card, EmptyState, Notice, usePageInsets } from '../../components/ui';
import { space, useBreakpoint, useTheme } from '../../theme';
import { ChartFailure, ChartLoading } from './ChartStates';
import { ChartToolbar } from './ChartToolbar';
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
  const { colors } = useTheme();
  const { wide } = useBreakpoint();
  const { gutter } = usePageInsets();
  const { series, error, retry } = useCandles(source, timeframe, useIsFocused());
  const drawings = useDrawings(book, source.symbol.digits);

  if (!series) return error ? <ChartFailure error={error} onRetry={retry} /> : <ChartLoading />;
  if (series.bars.length === 0) {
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
      <Card padding="none" style={[styles.card, !wide && { marginHorizontal: space.xs - gutter }]}>
        <View style={[styles.tools, { borderColor: colors.line }]}>
          <ChartToolbar sketch={drawings.sketch} canUndo={drawings.canUndo} />
        </View>
        <LiveChart source={source} series={series} sketch={drawings.sketch} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // A chart needs the page's margins more than the page does.
  card: { flexGrow: 1, minHeight: 300, marginBottom: -space.md },
  tools: { paddingHorizontal: 6, paddingVertical: space.xxs, borderBottomWidth: 1 },
});
