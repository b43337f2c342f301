import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n';
import { fonts, useLook } from '../../../theme';
import type { TimeTick } from '../model/grid';
import type { Projection } from '../model/projection';
import { LABEL_HEIGHT } from '../model/rowTops';
import { useDrawnSheet } from './drawnSheet';
import { Label, TIME_AXIS_HEIGHT } from './labels';
import { Placed } from './Placed';

const WIDTH = 60;
/** A label nearer than this to an edge would be cut. */
const EDGE = 18;

function formattersIn(language: string) {
  const of = (parts: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, { ...parts, timeZone: 'UTC' });
  return {
    time: of({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
    day: of({ day: 'numeric' }),
    date: of({ day: 'numeric', month: 'short' }),
    month: of({ month: 'short' }),
    year: of({ year: 'numeric' }),
  };
}

interface TimeLabelProps {
  wallTime: number;
  formatter: Intl.DateTimeFormat;
  /** False where a larger unit begins, such as a day among hours. */
  plain: boolean;
}

const TimeLabel = memo(function TimeLabel({ wallTime, formatter, plain }: TimeLabelProps) {
  const { colors } = useLook();
  return (
    <Label color={plain ? colors.textMuted : colors.text} style={[styles.label, !plain && styles.strong]}>
      {formatter.format(wallTime)}
    </Label>
  );
});

export function TimeLabels({ sheet, ticks }: { sheet: Projection; ticks: TimeTick[] }) {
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
      <Placed key={slot} left={x - WIDTH / 2} top={(TIME_AXIS_HEIGHT - LABEL_HEIGHT) / 2} width={WIDTH}>
        <TimeLabel
          wallTime={wallTime}
          formatter={formatters[unit === 'day' && !plain ? 'date' : unit]}
          plain={plain}
        />
      </Placed>
    );
  });
}

export function TimeAxis() {
  const { sheet, grid } = useDrawnSheet();
  return <TimeLabels sheet={sheet} ticks={grid.times} />;
}

const styles = StyleSheet.create({
  label: { textAlign: 'center' },
  strong: { fontFamily: fonts.bold },
});
