import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Chart } from './model/chart';

export interface ChartElements {
  /** Lies over the layers, and takes the pointer and the keys. */
  surface: RefObject<View | null>;
  floating: RefObject<View | null>;
}

/** A phone has no wheel, keys or cursor: gestures do all of it. */
export function useDesktopInput(_chart: Chart, _elements: ChartElements): void {}
