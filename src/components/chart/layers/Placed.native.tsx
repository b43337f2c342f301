import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface PlacedProps {
  left?: number;
  top?: number;
  /** The parent's, if left out. */
  width?: number;
  children: ReactNode;
}

export interface ShiftedProps extends PlacedProps {
  /** Downwards, from the top. */
  stretch?: number;
}

export interface ClippedProps extends PlacedProps {
  width: number;
  height: number;
}

export function Placed({ left = 0, top = 0, width, children }: PlacedProps) {
  return <View style={[styles.box, { left, top, width: width ?? '100%' }]}>{children}</View>;
}

/** Placed by transform, for what moves on every frame: nothing is laid out or painted again. */
export function Shifted({ left = 0, top = 0, width, stretch = 1, children }: ShiftedProps) {
  const transform = [{ translateX: left }, { translateY: top }, { scaleY: stretch }];
  return <View style={[styles.box, { width: width ?? '100%', transform }]}>{children}</View>;
}

export function Clipped({ left = 0, top = 0, width, height, children }: ClippedProps) {
  return <View style={[styles.box, styles.clipped, { left, top, width, height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  box: { position: 'absolute', transformOrigin: 'left top' },
});
