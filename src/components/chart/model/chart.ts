import { createStore } from 'zustand/vanilla';
import type { Tone } from '../../../theme';
import { createCamera } from './camera';
import { createControls } from './controls';
import type { Series } from './series';
import type { Sketch } from './sketch';

/** A line across the plot, with a tag on the price axis. */
export interface PriceLine {
  key: string;
  price: number;
  tone: Tone;
  stroke: 'solid' | 'dashed' | 'dotted' | 'bold';
  /** Gets a filled tag, to stand out from the rest. */
  prominent?: boolean;
  label?: string;
  /** Shown at the plot's edge while the line is out of sight. */
  labelBeyond?: string;
}

/** One series on screen. The sketch is handed in, since drawings outlive a change of timeframe. */
export function createChart(series: Series, sketch: Sketch) {
  const camera = createCamera(series);
  /** Most important first. */
  const priceLines = createStore<{ lines: PriceLine[] }>(() => ({ lines: [] }));
  return { camera, sketch, priceLines, controls: createControls(camera, sketch) };
}

export type Chart = ReturnType<typeof createChart>;
