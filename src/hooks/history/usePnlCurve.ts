import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { useMemo } from 'react';
import type { TradeTotals } from '../../../domain/trade';

const INSET = 6;
/** The line rises from zero over this share of the width, before the first close. */
const LEAD_IN = 0.06;

/** Lays out cumulative P&L over time. */
export function usePnlCurve(curve: TradeTotals['curve'], width: number, height: number) {
  return useMemo(() => {
    const times = curve.map(({ time }) => Date.parse(time));
    const amounts = curve.map(({ pnl }) => Number(pnl));
    const end = width - INSET;
    const xOf = scaleLinear(
      [Math.min(...times), Math.max(...times)],
      [end * Math.max(LEAD_IN, 1 / curve.length), end],
    );
    const yOf = scaleLinear([Math.min(0, ...amounts), Math.max(0, ...amounts)], [height - INSET, INSET]);

    const zeroY = yOf(0);
    const points = curve.map((step) => ({
      ...step,
      x: xOf(Date.parse(step.time)),
      y: yOf(Number(step.pnl)),
    }));
    const path = [{ x: 0, y: zeroY }, ...points];
    const shape = area<{ x: number; y: number }>(
      ({ x }) => x,
      zeroY,
      ({ y }) => y,
    ).curve(curveMonotoneX);
    return {
      points,
      zeroY,
      line: shape.lineY1()(path) ?? '',
      fill: shape(path) ?? '',
      gridlines: yOf.ticks(3).map((amount) => ({ amount, y: yOf(amount) })),
      indexNear: (x: number) => {
        const distances = points.map((point) => Math.abs(point.x - x));
        return distances.indexOf(Math.min(...distances));
      },
    };
  }, [curve, width, height]);
}
