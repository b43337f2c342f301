import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const IMAGE_WIDTH_PX = 1080;

interface Sitting {
  subject: ReactNode;
  onLaidOut: () => void;
}

/**
 * Photographs a view as a PNG. It is laid out off screen at the image's true size, because view-shot's own
 * `width` only stretches the pixels of a smaller capture. Render `stage` anywhere.
 */
export function useSnapshot() {
  const ref = useRef<View>(null);
  const [sitting, setSitting] = useState<Sitting>();

  async function takeBase64(draw: (width: number) => ReactNode): Promise<string> {
    try {
      const subject = draw(Math.ceil(IMAGE_WIDTH_PX / PixelRatio.get()));
      await new Promise<void>((onLaidOut) => setSitting({ subject, onLaidOut }));
      await new Promise(requestAnimationFrame);
      return await captureRef(ref, { format: 'png', result: 'base64' });
    } finally {
      setSitting(undefined);
    }
  }

  const stage = sitting && (
    <View
      ref={ref}
      testID="snapshot-stage"
      aria-hidden
      collapsable={false}
      onLayout={() => sitting.onLaidOut()}
      style={styles.stage}
    >
      {sitting.subject}
    </View>
  );
  return { stage, takeBase64 };
}

const styles = StyleSheet.create({ stage: { position: 'absolute', bottom: 0, left: -10_000 } });
