import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, CrashReportsContext } from './src/components/CrashBoundary';
import { ToastHost } from './src/components/ui';
import { ServicesProvider } from './src/contexts/ServicesContext';
import { useUser } from './src/hooks/data';
import { usePushUpkeep } from './src/hooks/device/usePushDevice';
import { useLanguage } from './src/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import { AppLock } from './src/screens/lock/AppLock';
import type { Services } from './src/services';
import type { CrashReports } from './src/services/crashReports';
import { fontFiles, useLook } from './src/theme';
import { matchSystemChrome } from './src/theme/systemChrome';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  crashReports?: CrashReports;
}

export function App({ services, crashReports }: AppProps) {
  const theme = useLook();
  const language = useLanguage();
  const [fontsLoaded, fontFailure] = useFonts(fontFiles);
  // Better the system's font than no app.
  const ready = fontsLoaded || fontFailure !== null;

  useLayoutEffect(() => matchSystemChrome(theme, language), [theme, language]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.page }}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <CrashReportsContext value={crashReports}>
          <CrashBoundary>
            <ServicesProvider services={services}>
              <DeviceUpkeep crashReports={crashReports} />
              {ready && (
                <AppLock>
                  <AppNavigation />
                  <ToastHost />
                </AppLock>
              )}
            </ServicesProvider>
          </CrashBoundary>
        </CrashReportsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the device's own services in step with whoever is signed in. */
function DeviceUpkeep({ crashReports }: Pick<AppProps, 'crashReports'>) {
  const userId = useUser()?.id;
  useEffect(() => {
    crashReports?.identify(userId);
  }, [crashReports, userId]);
  usePushUpkeep();
  return null;
}
