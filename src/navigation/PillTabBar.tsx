import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import Activity from 'lucide-react-native/icons/activity';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable, type Icon } from '../components/ui';
import { layout, radius, space, useBreakpoint, useLook, withAlpha } from '../theme';
import type { TabParams } from './routes';

const ICONS: Record<keyof TabParams, Icon> = {
  History: List,
  Chart: ChartCandlestick,
  Dashboard: LayoutDashboard,
  Feed: Activity,
  Settings: SlidersHorizontal,
};

const HEIGHT = 60;
const LIFT = 10;

/** How much of a page the bar covers, above the safe area. */
export const TAB_BAR_ROOM = HEIGHT + LIFT;

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, tones, shadows } = useLook();
  const { strongTint, edge, text } = tones.accent;
  const { narrow } = useBreakpoint();

  return (
    <View
      role="navigation"
      aria-label={t('tabs.label')}
      style={[styles.dock, { paddingBottom: insets.bottom + LIFT }]}
    >
      <LinearGradient
        colors={[withAlpha(colors.page, 0), colors.page]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View
        role="tablist"
        style={[
          styles.pill,
          { backgroundColor: colors.card, borderColor: colors.lineFirm, boxShadow: shadows.floating },
        ]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const Glyph = ICONS[name];
          const current = index === state.index;
          const open = () => {
            const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!current && !press.defaultPrevented) navigation.navigate(name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={current}
              onPress={open}
              style={[
                styles.tab,
                !narrow && styles.even,
                current && { backgroundColor: strongTint, borderColor: edge },
              ]}
            >
              <Glyph size={18} color={current ? text : colors.textMuted} strokeWidth={2.2} />
              <Text
                variant="detail"
                weight={current ? 'bold' : 'medium'}
                tone={current ? 'accent' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, top: -space.md, pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: layout.overlay,
    height: HEIGHT,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  tab: {
    flexGrow: 1,
    minWidth: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  even: { flexBasis: 0 },
  label: { fontSize: 10, lineHeight: 14 },
});
