import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, usePageInsets } from '../../components/ui';
import { space, useBreakpoint } from '../../theme';

/** The card that fills the page. It reaches into the margins, which on a phone are worth several candles. */
export function ChartFrame({ children }: { children: ReactNode }) {
  const { wide } = useBreakpoint();
  const { gutter } = usePageInsets();
  return (
    <Card padding="none" style={[styles.card, !wide && { marginHorizontal: space.xs - gutter }]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minHeight: 300, marginBottom: -space.md } });
