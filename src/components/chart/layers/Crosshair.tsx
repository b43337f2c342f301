import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useTheme } from '../../../theme';
import type { Camera } from '../model/camera';
import type { Chart } from '../model/chart';
import { clamp, type Point } from '../model/geometry';
import { slotUnder } from '../model/projection';
import { useSlotTime } from '../useSlotTime';
import { Label, LABEL_HEIGHT, PriceLabel, RowAt, TIME_AXIS_HEIGHT, widthOfLabel } from './marks';

export function Crosshair({ chart, digits }: { chart: Chart; digits: number }) {
  const at = useStore(chart.controls.store, ({ crosshair }) => crosshair);
  return at && <Hairs camera={chart.camera} at={at} digits={digits} />;
}

function Hairs({ camera, at, digits }: { camera: Camera; at: Point; digits: number }) {
  const { colors } = useTheme();
  const view = useStore(camera.store, (state) => state.view);
  const slot = slotUnder(view, at.x);
  const [x, y] = [Math.round(view.x(slot)), Math.round(at.y)];
  const time = useSlotTime()(view.series, slot);
  const timeWidth = widthOfLabel(time);
  const hair = { stroke: colors.textMuted, strokeDasharray: '4 4' };
  const tag = { color: colors.card, background: colors.text };

  return (
    <>
      <View style={[styles.moving, { transform: [{ translateX: x }] }]}>
        <Svg width={1} height={view.height}>
          <Path d={`M0.5 0V${view.height}`} {...hair} />
        </Svg>
      </View>
      <RowAt top={y} style={styles.moving}>
        <Svg width={view.width} height={1}>
          <Path d={`M0 0.5H${view.width}`} {...hair} />
        </Svg>
      </RowAt>
      <RowAt top={clamp(y - LABEL_HEIGHT / 2, 0, view.height - LABEL_HEIGHT)} style={{ left: view.width }}>
        <PriceLabel price={view.y.invert(at.y)} digits={digits} {...tag} />
      </RowAt>
      <RowAt top={view.height + (TIME_AXIS_HEIGHT - LABEL_HEIGHT) / 2}>
        <Label
          {...tag}
          style={[
            styles.time,
            { width: timeWidth, left: clamp(x - timeWidth / 2, 0, view.width - timeWidth) },
          ]}
        >
          {time}
        </Label>
      </RowAt>
    </>
  );
}

const styles = StyleSheet.create({
  moving: { position: 'absolute', willChange: 'transform' },
  time: { textAlign: 'center' },
});
