import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n';
import { fonts, useTheme } from '../../../theme';
import type { TimeTick, TimeUnit } from '../model/grid';
import type { Projection } from '../model/projection';
import { Label, LABEL_HEIGHT, TIME_AXIS_HEIGHT } from './marks';

const WIDTH = 60;
/** A label nearer than this to an edge would be cut. */
const EDGE = 18;

function formattersIn(language: string): Record<TimeUnit, Intl.DateTimeFormat> {
  const of = (parts: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, { ...parts, timeZone: 'UTC' });
  return {
    time: of({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
    day: of({ day: 'numeric' }),
    month: of({ month: 'short' }),
    year: of({ year: 'numeric' }),
  };
}

export const TimeLabels = memo(function TimeLabels({
  sheet,
  ticks,
}: {
  sheet: Projection;
  ticks: TimeTick[];
}) {
  const { colors } = useTheme();
  const language = useLanguage();
  const formatters = useMemo(() => formattersIn(language), [language]);
  const plainUnit = (['time', 'day', 'month'] as const).find((unit) =>
    ticks.some((tick) => tick.unit === unit),
  );

  return ticks.map(({ slot, unit, wallTime }) => {
    const x = Math.round(sheet.x(slot));
    if (x < EDGE || x > sheet.width - EDGE) return null;
    const plain = unit === plainUnit;
    return (
      <Label
        key={slot}
        color={plain ? colors.textMuted : colors.text}
        style={[styles.label, !plain && styles.strong, { left: x - WIDTH / 2 }]}
      >
        {formatters[unit].format(wallTime)}
      </Label>
    );
  });
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: (TIME_AXIS_HEIGHT - LABEL_HEIGHT) / 2,
    width: WIDTH,
    textAlign: 'center',
  },
  strong: { fontFamily: fonts.bold },
});
