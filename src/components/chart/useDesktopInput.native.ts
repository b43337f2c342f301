import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Chart } from './model/chart';

/** A phone has no wheel, keys or cursor: gestures do all of it. */
export function useDesktopInput(_frame: RefObject<View | null>, _chart: Chart): void {}
