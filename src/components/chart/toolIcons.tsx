import Svg, { Circle, Path } from 'react-native-svg';
import type { DrawingTool } from '../../../domain/drawing';
import type { Icon } from '../ui/icon';

/** Lucide has no drawing tools. These follow its grid and stroke, with the handles that traders know. */
const iconOf = (lines: string, handles: [x: number, y: number][]): Icon =>
  function ToolIcon({ size, color }) {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      >
        <Path d={lines} />
        {handles.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={2.5} />
        ))}
      </Svg>
    );
  };

export const TOOL_ICONS: Record<DrawingTool, Icon> = {
  trend: iconOf('M6.5 17.5l11-11', [
    [4.5, 19.5],
    [19.5, 4.5],
  ]),
  hline: iconOf('M1.5 12h8M14.5 12h8', [[12, 12]]),
  fib: iconOf('M2 4h15M2 9.5h20M2 14.5h20M7 20h15', [
    [4.5, 20],
    [19.5, 4],
  ]),
};
