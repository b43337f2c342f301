import { memo, useLayoutEffect, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useTheme } from '../../theme';
import { chartGestures } from './gestures';
import { Crosshair } from './layers/Crosshair';
import { TIME_AXIS_HEIGHT } from './layers/labels';
import { Clipped, Shifted } from './layers/Placed';
import { PriceAxis } from './layers/PriceAxis';
import { PriceLines } from './layers/PriceLines';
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
  axisWidth: number;
}

interface CandleChartProps extends LayersProps {
  label: string;
  /** Controls that float over the plot. */
  children: ReactNode;
}

/** The chart that a trader moves and draws on. It fills the room that it is given. */
export function CandleChart({ label, children, ...layers }: CandleChartProps) {
  const { chart, axisWidth } = layers;
  const { tones } = useTheme();
  const frame = useRef<View>(null);
  const surface = useRef<View>(null);
  const floating = useRef<View>(null);
  const [room, setRoom] = useState<Size | null>(null);

  const plot = useMemo(
    () =>
      room && {
        width: Math.floor(room.width) - axisWidth,
        height: Math.floor(room.height) - TIME_AXIS_HEIGHT,
      },
    [room, axisWidth],
  );

  useDesktopInput(chart, { frame, surface, floating });
  useLayoutEffect(() => {
    if (plot) chart.camera.resize(plot);
  }, [chart, plot]);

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
        <Surface chart={chart} ref={surface} />
      </View>
      <View ref={floating} style={[styles.floating, { right: axisWidth }]}>
        {children}
      </View>
    </View>
  );
}

const Surface = memo(function Surface({ chart, ref }: { chart: Chart; ref: Ref<View> }) {
  return (
    <GestureDetector gesture={chartGestures(chart.controls)}>
      <View ref={ref} collapsable={false} style={styles.fill} />
    </GestureDetector>
  );
});

const Layers = memo(function Layers({ chart, digits, axisWidth, plot }: LayersProps & { plot: Size }) {
  const { camera } = chart;
  const { colors } = useTheme();
  const sheet = useStore(camera.store, (state) => state.sheet);
  const grid = useMemo(() => gridOf(sheet, digits), [sheet, digits]);

  return (
    <View style={styles.layers}>
      <View
        style={[styles.edges, { width: plot.width + 1, height: plot.height + 1, borderColor: colors.line }]}
      />
      <Clipped {...plot}>
        <Sliding camera={camera} sheet={sheet}>
          <SheetContent chart={chart} sheet={sheet} grid={grid} plotWidth={plot.width} />
        </Sliding>
        <PriceLines chart={chart} width={plot.width} />
      </Clipped>
      <View aria-hidden testID="time-axis">
        <Clipped top={plot.height} width={plot.width} height={TIME_AXIS_HEIGHT}>
          <Sliding camera={camera} sheet={sheet} sidewaysOnly>
            <TimeLabels sheet={sheet} ticks={grid.times} />
          </Sliding>
        </Clipped>
      </View>
      <View aria-hidden testID="price-axis">
        <Clipped left={plot.width} width={axisWidth} height={plot.height}>
          <Shifted>
            <PriceAxis chart={chart} ticks={grid.prices} digits={digits} />
          </Shifted>
        </Clipped>
      </View>
      <View aria-hidden>
        <Clipped width={plot.width + axisWidth} height={plot.height + TIME_AXIS_HEIGHT}>
          <Crosshair chart={chart} digits={digits} />
        </Clipped>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { outlineOffset: -2, userSelect: 'none' },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  edges: { position: 'absolute', borderRightWidth: 1, borderBottomWidth: 1 },
  floating: { position: 'absolute', left: 0, top: 0, bottom: TIME_AXIS_HEIGHT, pointerEvents: 'box-none' },
});
