import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Camera } from '../model/camera';
import { placementOf } from '../model/sheet';

interface SlidingProps {
  camera: Camera;
  /** For the time axis, which prices do not move. */
  sidewaysOnly?: boolean;
  children: ReactNode;
}

/** Keeps what was drawn for the sheet in line with the view. On most frames of a pan, only this renders. */
export function Sliding({ camera, sidewaysOnly, children }: SlidingProps) {
  const { sheet, view } = useStore(camera.store);
  const { left, top, stretch } = placementOf(sheet, view);
  const transform = sidewaysOnly
    ? [{ translateX: left }]
    : [{ translateX: left }, { translateY: top }, { scaleY: stretch }];
  return (
    <View
      style={[styles.sheet, { width: sheet.width, height: sidewaysOnly ? '100%' : sheet.height, transform }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', willChange: 'transform' },
});
