import { createCamera } from './camera';
import { createControls } from './controls';
import type { Series } from './series';
import type { Sketch } from './sketch';

/** One series on screen. The sketch is handed in, since drawings outlive a change of timeframe. */
export function createChart(series: Series, sketch: Sketch) {
  const camera = createCamera(series);
  return { camera, sketch, controls: createControls(camera, sketch) };
}

export type Chart = ReturnType<typeof createChart>;
