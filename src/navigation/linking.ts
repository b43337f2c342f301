import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { push } from '../services/push';
import { ACCOUNT_TABS, type StackParams } from './routes';

const SCHEME = 'holdline://';

const linkToAccount = (accountId: string) => `${SCHEME}accounts/${encodeURIComponent(accountId)}/live`;

export const SIGNED_OUT_PATHS = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  CodeSignIn: 'sign-in/code',
  ResetPassword: 'reset-password',
};

export const linking: LinkingOptions<StackParams> = {
  prefixes: [SCHEME],
  config: {
    // Puts the dashboard under any linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      ...SIGNED_OUT_PATHS,
      Tabs: {
        screens: { Dashboard: '', History: 'history', Chart: 'chart', Feed: 'feed', Settings: 'settings' },
      },
      Connect: 'connect',
      Account: `accounts/:accountId/:tab(${ACCOUNT_TABS.join('|')})`,
      PlanBuilder: 'accounts/:accountId/plans/builder',
      Trade: 'accounts/:accountId/trades/:tradeId',
      TradeCard: 'accounts/:accountId/trades/:tradeId/card',
      NotFound: '*',
    },
  },

  // On a phone, a tapped alert is one more kind of link. A browser uses neither of these.
  getInitialURL() {
    const accountId = push?.takeLaunchAccountId();
    return accountId ? linkToAccount(accountId) : Linking.getInitialURL();
  },
  subscribe(open) {
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    const stopTaps = push?.onAlertTapped((accountId) => open(linkToAccount(accountId)));
    return () => {
      links.remove();
      stopTaps?.();
    };
  },
};
