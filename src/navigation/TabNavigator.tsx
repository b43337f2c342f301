import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BrandBar } from '../components/brand';
import { CrashBoundary } from '../components/CrashBoundary';
import { PageChromeContext } from '../components/ui';
import { ChartScreen } from '../screens/chart/ChartScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PillTabBar, TAB_BAR_ROOM } from './PillTabBar';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      initialRouteName="Dashboard"
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'initialRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <PillTabBar {...props} />}
    >
      <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
      <Tabs.Screen name="Chart" getComponent={() => ChartScreen} />
      <Tabs.Screen name="Dashboard" getComponent={() => DashboardScreen} />
      <Tabs.Screen name="Feed" getComponent={() => FeedScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

function TabScene({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const { banner } = use(PageChromeContext);
  const chrome = useMemo(() => ({ banner, header: <BrandBar />, tabBarRoom: TAB_BAR_ROOM }), [banner]);
  return (
    <View style={[styles.scene, Platform.OS === 'web' && !focused && styles.behind]}>
      <PageChromeContext value={chrome}>
        <CrashBoundary>{children}</CrashBoundary>
      </PageChromeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser keeps every visited tab in the page, where the Tab key would still reach it.
  behind: { visibility: 'hidden' },
});
