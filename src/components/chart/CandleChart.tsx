import {
  memo,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useLook } from '../../theme';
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
import type { Projection } from './model/projection';
import { covers } from './model/sheet';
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

  useDesktopInput(chart, { surface, floating });
  useLayoutEffect(() => {
    if (plot) chart.camera.resize(plot);
  }, [chart, plot]);

  return (
    <View style={styles.fill}>
      <View
        testID="chart"
        // A tab that is out of sight measures nothing.
        onLayout={({ nativeEvent: { layout } }) => layout.height > TIME_AXIS_HEIGHT && setRoom(layout)}
        style={[styles.fill, styles.frame]}
      >
        {plot && <Scene {...layers} plot={plot} />}
        <Surface chart={chart} label={label} ref={surface} />
      </View>
      <View ref={floating} style={[styles.floating, { right: axisWidth }]}>
        {children}
      </View>
    </View>
  );
}

interface SurfaceProps {
  chart: Chart;
  label: string;
  ref: Ref<View>;
}

/** Over the layers, not around them: a browser paints a focus ring again whenever its content slides. */
const Surface = memo(function Surface({ chart, label, ref }: SurfaceProps) {
  const { tones } = useLook();
  return (
    <View
      ref={ref}
      role="application"
      aria-label={label}
      tabIndex={0}
      style={[styles.surface, { outlineColor: tones.accent.solid }]}
    >
      {/* The focus stays outside it, or Enter would count as a tap on its middle. */}
      <GestureDetector gesture={chartGestures(chart.controls)}>
        <View collapsable={false} style={styles.fill} />
      </GestureDetector>
    </View>
  );
});

type SceneProps = LayersProps & { plot: Size };

/** The next sheet is drawn in the time left between frames, while the last one slides on. */
function Scene(props: SceneProps) {
  const { store } = props.chart.camera;
  const next = useStore(store, ({ sheet }) => sheet);
  const drawn = useDeferredValue(next);
  const mustHurry = useStore(store, ({ sheet, view }) => sheet !== drawn && !covers(drawn, view));
  return <Layers {...props} sheet={mustHurry ? next : drawn} />;
}

const Layers = memo(function Layers({
  chart,
  digits,
  axisWidth,
  plot,
  sheet,
}: SceneProps & { sheet: Projection }) {
  const { camera } = chart;
  const { colors } = useLook();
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
  frame: { userSelect: 'none' },
  surface: { flex: 1, outlineOffset: -2 },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  edges: { position: 'absolute', borderRightWidth: 1, borderBottomWidth: 1 },
  floating: { position: 'absolute', left: 0, top: 0, bottom: TIME_AXIS_HEIGHT, pointerEvents: 'box-none' },
});
