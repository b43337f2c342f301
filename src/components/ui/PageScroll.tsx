import { createContext, use, type ReactNode, type Ref } from 'react';
import {
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, useBreakpoint, useLook } from '../../theme';

export interface PageLayout {
  width: 'column' | 'full';
  /** How much of the page's foot lies under bars and floating buttons. */
  covered: number;
  refresh?: { refreshing: boolean; onRefresh: () => void };
}

export const PageLayoutContext = createContext<PageLayout>({ width: 'column', covered: 0 });

/** `gutter` is the least room at each side, and `side` the room that also centres the column. */
export function usePageInsets() {
  const { width, covered } = use(PageLayoutContext);
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const gutter = Math.max(left, right) + (useBreakpoint().narrow ? space.md : space.xl);
  const side = width === 'full' ? gutter : Math.max(gutter, (window.width - layout.column) / 2 + space.xl);
  return { gutter, side, bottom: covered + space.lg };
}

/** Makes any scroll view or list the body of its page. */
export function usePageScrollProps() {
  const { refresh } = use(PageLayoutContext);
  const { colors, tones } = useLook();
  const { side, bottom } = usePageInsets();
  return {
    contentContainerStyle: {
      paddingTop: space.xs,
      paddingHorizontal: side,
      paddingBottom: bottom + space.sm,
    },
    keyboardShouldPersistTaps: 'handled',
    refreshControl:
      refresh && Platform.OS !== 'web' ? (
        <RefreshControl
          {...refresh}
          tintColor={tones.accent.solid}
          colors={[tones.accent.solid]}
          progressBackgroundColor={colors.raised}
        />
      ) : undefined,
  } satisfies ScrollViewProps;
}

export function PageScroll(props: ScrollViewProps & { ref?: Ref<ScrollView>; children: ReactNode }) {
  const { contentContainerStyle, ...scroll } = usePageScrollProps();
  return (
    <ScrollView {...scroll} {...props} contentContainerStyle={[styles.content, contentContainerStyle]} />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.lg } });
