import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { APP_NAME } from '../components/brand';
import { StaleBanner } from '../components/connection/StaleBanner';
import { CrashBoundary } from '../components/CrashBoundary';
import { PageChromeContext } from '../components/ui';
import { useSignedIn } from '../hooks/data';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CodeSignInScreen } from '../screens/auth/CodeSignInScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { PlanBuilderScreen } from '../screens/plans/PlanBuilderScreen';
import { TradeCardScreen } from '../screens/trade/TradeCardScreen';
import { TradeScreen } from '../screens/trade/TradeScreen';
import { useLook } from '../theme';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useLinksAcrossSignIn } from './useLinksAcrossSignIn';

const Stack = createNativeStackNavigator<StackParams>();

const CHROME = { banner: <StaleBanner /> };

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
};

/** A link can point an open screen at another account, which must not inherit what was typed for this one. */
const accountIdOf = (params?: object) =>
  params && 'accountId' in params ? String(params.accountId) : undefined;

function useNavigationTheme() {
  const { scheme, colors } = useLook();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [scheme, colors]);
}

export function AppNavigation() {
  const signedIn = useSignedIn();
  const links = useLinksAcrossSignIn(signedIn);
  const theme = useNavigationTheme();

  return (
    <PageChromeContext value={CHROME}>
      <NavigationContainer {...links} theme={theme} documentTitle={DOCUMENT_TITLE}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <CrashBoundary key={accountIdOf(route.params)}>{children}</CrashBoundary>
          )}
        >
          {signedIn ? (
            <>
              <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
              <Stack.Screen name="Connect" getComponent={() => ConnectScreen} />
              <Stack.Screen name="Account" getComponent={() => AccountScreen} />
              <Stack.Screen name="PlanBuilder" getComponent={() => PlanBuilderScreen} />
              <Stack.Screen name="Trade" getComponent={() => TradeScreen} />
              <Stack.Screen name="TradeCard" getComponent={() => TradeCardScreen} />
              <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
              <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
              <Stack.Screen name="CodeSignIn" getComponent={() => CodeSignInScreen} />
              <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </PageChromeContext>
  );
}
