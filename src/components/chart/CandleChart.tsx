import { memo, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useTheme } from '../../theme';
import { chartGestures } from './gestures';
import { Crosshair } from './layers/Crosshair';
import { TIME_AXIS_HEIGHT } from './layers/labels';
import { PriceAxis } from './layers/PriceAxis';
import { PriceLines, type PriceLine } from './layers/PriceLines';
import { SheetContent } from './layers/SheetContent';
import { Sliding } from './layers/Sliding';
import { TimeLabels } from './layers/TimeLabels';
import type { Chart } from './model/chart';
import type { Size } from './model/geometry';
import { gridOf } from './model/grid';
import { useDesktopInput } from './useDesktopInput';

interface LayersProps {
  chart: Chart;
  digits: number;
  lines: PriceLine[];
}

interface CandleChartProps extends LayersProps {
  label: string;
  axisWidth: number;
  /** Controls that float over the plot. */
  children: ReactNode;
}

/** The chart that a trader moves and draws on. It fills the room that it is given. */
export function CandleChart({ label, axisWidth, children, ...layers }: CandleChartProps) {
  const { chart } = layers;
  const { tones } = useTheme();
  const frame = useRef<View>(null);
  const [room, setRoom] = useState<Size | null>(null);
  const gestures = useMemo(() => chartGestures(chart.controls), [chart]);
  const plot = useMemo(
    () =>
      room && {
        width: Math.floor(room.width) - axisWidth,
        height: Math.floor(room.height) - TIME_AXIS_HEIGHT,
      },
    [room, axisWidth],
  );

  useDesktopInput(frame, chart);
  useLayoutEffect(() => {
    if (plot) chart.camera.resize(plot);
  }, [chart, plot]);

  // Redrawing the detector would configure each gesture again.
  const surface = useMemo(
    () => (
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill} />
      </GestureDetector>
    ),
    [gestures],
  );

  return (
    <View style={styles.fill}>
      <View
        ref={frame}
        testID="chart"
        role="application"
        aria-label={label}
        tabIndex={0}
        // A tab that is out of sight measures nothing.
        onLayout={({ nativeEvent: { layout } }) => layout.height > TIME_AXIS_HEIGHT && setRoom(layout)}
        style={[styles.fill, styles.frame, { outlineColor: tones.accent.solid }]}
      >
        {plot && <Layers {...layers} plot={plot} />}
        {surface}
      </View>
      {plot && <View style={[styles.floating, plot]}>{children}</View>}
    </View>
  );
}

const Layers = memo(function Layers({ chart, digits, lines, plot }: LayersProps & { plot: Size }) {
  const { camera } = chart;
  const { colors } = useTheme();
  const sheet = useStore(camera.store, (state) => state.sheet);
  const grid = useMemo(() => gridOf(sheet, digits), [sheet, digits]);

  return (
    <View style={styles.layers}>
      <View
        style={[styles.edges, { width: plot.width + 1, height: plot.height + 1, borderColor: colors.line }]}
      />
      <View style={[styles.window, plot]}>
        <Sliding camera={camera}>
          <SheetContent chart={chart} sheet={sheet} grid={grid} plotWidth={plot.width} />
        </Sliding>
        <PriceLines camera={camera} lines={lines} width={plot.width} />
      </View>
      <View
        aria-hidden
        testID="time-axis"
        style={[styles.window, styles.times, { top: plot.height, width: plot.width }]}
      >
        <Sliding camera={camera} sidewaysOnly>
          <TimeLabels sheet={sheet} ticks={grid.times} />
        </Sliding>
      </View>
      <View
        aria-hidden
        testID="price-axis"
        style={[styles.window, styles.prices, { left: plot.width, height: plot.height }]}
      >
        <PriceAxis chart={chart} ticks={grid.prices} tags={lines} digits={digits} />
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Crosshair chart={chart} digits={digits} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { outlineOffset: -2, userSelect: 'none' },
  layers: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  edges: { position: 'absolute', borderRightWidth: 1, borderBottomWidth: 1 },
  window: { position: 'absolute', overflow: 'hidden' },
  times: { height: TIME_AXIS_HEIGHT },
  prices: { right: 0, willChange: 'transform' },
  floating: { position: 'absolute', pointerEvents: 'box-none' },
});
