import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useLook } from '../../../theme';
import type { Camera } from '../model/camera';
import type { Chart } from '../model/chart';
import { clamp, type Point, type Size } from '../model/geometry';
import { slotUnder } from '../model/projection';
import { LABEL_HEIGHT, widthOfLabel } from '../model/rowTops';
import { useSlotTime } from '../useSlotTime';
import { Label, PriceLabel, TIME_AXIS_HEIGHT } from './labels';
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

interface HairProps {
  camera: Camera;
  plot: Size;
  at: Point;
}

function useTagLook() {
  const { colors } = useLook();
  return { color: colors.card, background: colors.text };
}

const TimeTag = memo(function TimeTag({ time }: { time: string }) {
  return (
    <Label {...useTagLook()} style={styles.time}>
      {time}
    </Label>
  );
});

function TimeHair({ camera, plot, at }: HairProps) {
  const series = useStore(camera.store, ({ view }) => view.series);
  const slot = useStore(camera.store, ({ view }) => slotUnder(view, at.x));
  // It snaps to its candle only at rest, or a zoom would make it tremble.
  const x = useStore(camera.store, ({ view, moving }) =>
    Math.round(moving ? at.x : clamp(view.x(slot), 0, view.width)),
  );
  const time = useSlotTime()(series, slot);
  const width = widthOfLabel(time);
  return (
    <>
      <Shifted left={x} width={1}>
        <Hair width={1} height={plot.height} />
      </Shifted>
      <Shifted
        left={Math.round(clamp(x - width / 2, 0, plot.width - width))}
        top={plot.height + (TIME_AXIS_HEIGHT - LABEL_HEIGHT) / 2}
        width={width}
      >
        <TimeTag time={time} />
      </Shifted>
    </>
  );
}

function PriceHair({ camera, plot, at, digits }: HairProps & { digits: number }) {
  const price = useStore(camera.store, ({ view }) => view.y.invert(at.y));
  const y = Math.round(at.y);
  return (
    <>
      <Shifted top={y}>
        <Hair width={plot.width} height={1} />
      </Shifted>
      <Shifted top={clamp(y - LABEL_HEIGHT / 2, 0, plot.height - LABEL_HEIGHT)}>
        <View style={{ marginLeft: plot.width }}>
          <PriceLabel price={price} digits={digits} {...useTagLook()} />
        </View>
      </Shifted>
    </>
  );
}

export function Crosshair({ chart, digits, plot }: { chart: Chart; digits: number; plot: Size }) {
  const at = useStore(chart.controls.store, ({ crosshair }) => crosshair);
  if (!at) return null;
  const hair = { camera: chart.camera, plot, at };
  return (
    <>
      <TimeHair {...hair} />
      <PriceHair {...hair} digits={digits} />
    </>
  );
}

const styles = StyleSheet.create({
  time: { textAlign: 'center' },
});
