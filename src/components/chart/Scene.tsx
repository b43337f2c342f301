import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../theme';
import { Crosshair } from './layers/Crosshair';
import { SheetProvider } from './layers/drawnSheet';
import { TIME_AXIS_HEIGHT } from './layers/labels';
import { Clipped, Shifted } from './layers/Placed';
import { PriceAxis } from './layers/PriceAxis';
import { PriceLines } from './layers/PriceLines';
import { SheetContent } from './layers/SheetContent';
import { Sliding } from './layers/Sliding';
import { TimeAxis } from './layers/TimeLabels';
import type { Chart } from './model/chart';
import type { Size } from './model/geometry';

export interface SceneProps {
  chart: Chart;
  digits: number;
  axisWidth: number;
  plot: Size;
}

/** The plot, its two axes and the crosshair over them. */
export const Scene = memo(function Scene({ chart, digits, axisWidth, plot }: SceneProps) {
  const { camera } = chart;
  const { colors } = useLook();
  return (
    <View style={styles.layers}>
      <View
        style={[styles.edges, { width: plot.width + 1, height: plot.height + 1, borderColor: colors.line }]}
      />
      <SheetProvider camera={camera} digits={digits}>
        <Clipped {...plot}>
          <Sliding camera={camera}>
            <SheetContent chart={chart} plot={plot} />
          </Sliding>
          <PriceLines chart={chart} width={plot.width} />
        </Clipped>
        <View aria-hidden testID="time-axis">
          <Clipped top={plot.height} width={plot.width} height={TIME_AXIS_HEIGHT}>
            <Sliding camera={camera} sidewaysOnly>
              <TimeAxis />
            </Sliding>
          </Clipped>
        </View>
        <View aria-hidden testID="price-axis">
          <Clipped left={plot.width} width={axisWidth} height={plot.height}>
            <Shifted>
              <PriceAxis chart={chart} digits={digits} />
            </Shifted>
          </Clipped>
        </View>
      </SheetProvider>
      <View aria-hidden>
        <Clipped width={plot.width + axisWidth} height={plot.height + TIME_AXIS_HEIGHT}>
          <Crosshair chart={chart} digits={digits} plot={plot} />
        </Clipped>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  edges: { position: 'absolute', borderRightWidth: 1, borderBottomWidth: 1 },
});
