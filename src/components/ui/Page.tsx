import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useLook } from '../../theme';
import { PageLayoutContext, PageScroll, usePageInsets, type PageLayout } from './PageScroll';
import { PageTitle, type PageTitleProps } from './PageTitle';
import { Stack } from './Stack';

/** What a navigator puts around each of its pages. */
export const PageChromeContext = createContext<{
  header?: ReactNode;
  banner?: ReactNode;
  tabBarRoom?: number;
}>({});

interface PageProps extends PageTitleProps {
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  floating?: ReactNode;
  width?: PageLayout['width'];
  /** When false, the children fill the page unpadded, and scroll by `PageScroll` or `usePageScrollProps`. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

const FLOATING_ROOM = 64;

export function Page({ width = 'column', onRefresh, ...frame }: PageProps) {
  const { tabBarRoom = 0 } = use(PageChromeContext);
  const barRoom = useSafeAreaInsets().bottom + tabBarRoom;
  const covered = (frame.footer ? 0 : barRoom) + (frame.floating ? FLOATING_ROOM : 0);
  const [refreshing, setRefreshing] = useState(false);

  const pageLayout = useMemo((): PageLayout => {
    if (!onRefresh) return { width, covered };
    // A read that fails shows in the page's own banner or error state.
    const settle = () => setRefreshing(false);
    const start = () => {
      setRefreshing(true);
      onRefresh().then(settle, settle);
    };
    return { width, covered, refresh: { refreshing, onRefresh: start } };
  }, [width, covered, onRefresh, refreshing]);

  return (
    <PageLayoutContext value={pageLayout}>
      <PageFrame {...frame} barRoom={barRoom} />
    </PageLayoutContext>
  );
}

function PageFrame({
  pinned,
  footer,
  floating,
  scroll = true,
  barRoom,
  children,
  ...title
}: PageProps & { barRoom: number }) {
  const { header, banner } = use(PageChromeContext);
  const { colors } = useLook();
  const { top } = useSafeAreaInsets();
  const { side, gutter } = usePageInsets();
  // Beside the column where there is room, so that it covers nothing.
  const beside = side - FLOATING_ROOM - space.md;
  const floatingRight = beside >= gutter ? beside : side;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { paddingTop: top, backgroundColor: colors.page }]}
    >
      {header}
      <View role="main" style={styles.fill}>
        <Stack style={[styles.head, { paddingHorizontal: side }]}>
          <PageTitle {...title} />
          {banner}
          {pinned}
        </Stack>
        <View style={styles.fill}>
          {scroll ? <PageScroll>{children}</PageScroll> : children}
          {floating && (
            <View
              style={[styles.floating, { right: floatingRight, bottom: (footer ? 0 : barRoom) + space.md }]}
            >
              {floating}
            </View>
          )}
        </View>
        {footer && (
          <Stack
            gap="sm"
            style={[
              styles.footer,
              { paddingHorizontal: side, marginBottom: barRoom, borderColor: colors.lineFaint },
            ]}
          >
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { paddingTop: space.xs, paddingBottom: space.md },
  floating: { position: 'absolute' },
  footer: { paddingVertical: space.md, borderTopWidth: 1 },
});
