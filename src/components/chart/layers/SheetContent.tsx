import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import type { Chart } from '../model/chart';
import type { Size } from '../model/geometry';
import { CandleLayer } from './CandleLayer';
import { DrawingLayer } from './DrawingLayer';
import { useDrawnSheet } from './drawnSheet';
import { FibLabels } from './FibLabels';
import { Handles } from './Handles';
import { TradeLayer } from './TradeLayer';

/** Everything that is anchored in both time and price. */
export function SheetContent({ chart, plot }: { chart: Chart; plot: Size }) {
  const { sheet, grid } = useDrawnSheet();
  const { shapes: saved, draft, selectedId, digits } = useStore(chart.sketch.store);
  const marks = useStore(chart.controls.store, (state) => state.marks);
  const held = draft ?? saved.find(({ id }) => id === selectedId);
  const shapes = held ? [...saved.filter(({ id }) => id !== held.id), held] : saved;
  return (
    <>
      <Svg aria-hidden width={sheet.width} height={sheet.height}>
        <CandleLayer sheet={sheet} grid={grid} />
        <DrawingLayer sheet={sheet} shapes={shapes} />
        <TradeLayer sheet={sheet} marks={marks} />
      </Svg>
      <FibLabels chart={chart} sheet={sheet} shapes={shapes} digits={digits} plot={plot} />
      {held && <Handles sheet={sheet} shape={held} />}
    </>
  );
}
