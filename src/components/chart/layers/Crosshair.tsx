import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useLook } from '../../../theme';
import type { Camera } from '../model/camera';
import type { Chart } from '../model/chart';
import { clamp, type Point, type Size } from '../model/geometry';
import { slotUnder } from '../model/projection';
import { LABEL_HEIGHT } from '../model/rowTops';
import { useSlotTime } from '../useSlotTime';
import { Label, PriceLabel, TIME_AXIS_HEIGHT, widthOfLabel } from './labels';
import { Shifted } from './Placed';

const Hair = memo(function Hair({ width, height }: Size) {
  return (
    <Svg width={width} height={height}>
      <Path
        d={width > height ? `M0 0.5H${width}` : `M0.5 0V${height}`}
        stroke={useLook().colors.textMuted}
        strokeDasharray="4 4"
      />
    </Svg>
  );
});

export function Crosshair({ chart, digits }: { chart: Chart; digits: number }) {
  const at = useStore(chart.controls.store, ({ crosshair }) => crosshair);
  return at && <Hairs camera={chart.camera} at={at} digits={digits} />;
}

function Hairs({ camera, at, digits }: { camera: Camera; at: Point; digits: number }) {
  const { colors } = useLook();
  const view = useStore(camera.store, (state) => state.view);
  const slot = slotUnder(view, at.x);
  const [x, y] = [Math.round(view.x(slot)), Math.round(at.y)];
  const time = useSlotTime()(view.series, slot);
  const timeWidth = widthOfLabel(time);

  const tag = { color: colors.card, background: colors.text };

  return (
    <>
      <Shifted left={x} width={1}>
        <Hair width={1} height={view.height} />
      </Shifted>
      <Shifted top={y}>
        <Hair width={view.width} height={1} />
      </Shifted>
      <Shifted top={clamp(y - LABEL_HEIGHT / 2, 0, view.height - LABEL_HEIGHT)}>
        <View style={{ marginLeft: view.width }}>
          <PriceLabel price={view.y.invert(at.y)} digits={digits} {...tag} />
        </View>
      </Shifted>
      <Shifted
        left={Math.round(clamp(x - timeWidth / 2, 0, view.width - timeWidth))}
        top={view.height + (TIME_AXIS_HEIGHT - LABEL_HEIGHT) / 2}
        width={timeWidth}
      >
        <Label {...tag} style={styles.time}>
          {time}
        </Label>
      </Shifted>
    </>
  );
}

const styles = StyleSheet.create({
  time: { textAlign: 'center' },
});
