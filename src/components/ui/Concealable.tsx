import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** What is shown instead of the app while it is locked, or null. */
export const CoverContext = createContext<ReactNode>(null);

/**
 * Hides its children behind the cover without unmounting them, so nothing typed is lost.
 * A sheet is a window of its own, above any overlay, so each has one of these too.
 */
export function Concealable({ children }: { children: ReactNode }) {
  const cover = use(CoverContext);
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={Boolean(cover)}
        collapsable={false}
        style={[styles.fill, Boolean(cover) && styles.hidden]}
      >
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
