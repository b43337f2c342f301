import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, usePageInsets } from '../../components/ui';
import { space, useBreakpoint } from '../../theme';
import { useLandscape } from './useLandscape';

/** The card that fills the page. It reaches into the margins, which on a phone are worth several candles. */
export function ChartFrame({ children }: { children: ReactNode }) {
  const { wide } = useBreakpoint();
  const { gutter } = usePageInsets();
  const minHeight = useLandscape() ? 170 : 300;
  return (
    <View style={[styles.card, { minHeight }, !wide && { marginHorizontal: space.xs - gutter }]}>
      {/* Behind the chart, not around it: a browser repaints a shadowed box whenever its content slides. */}
      <Card padding="none" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 1, marginBottom: -space.md },
});
