import { memo, useLayoutEffect, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLook } from '../../theme';
import { chartGestures } from './gestures';
import { TIME_AXIS_HEIGHT } from './layers/labels';
import type { Chart } from './model/chart';
import type { Size } from './model/geometry';
import { Scene, type SceneProps } from './Scene';
import { useDesktopInput } from './useDesktopInput';

interface CandleChartProps extends Omit<SceneProps, 'plot'> {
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { userSelect: 'none' },
  surface: { flex: 1, outlineOffset: -2 },
  floating: { position: 'absolute', left: 0, top: 0, bottom: TIME_AXIS_HEIGHT, pointerEvents: 'box-none' },
});
