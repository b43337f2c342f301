import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const ACCOUNT_TABS = ['live', 'rules', 'plans', 'history'] as const;
export type AccountTab = (typeof ACCOUNT_TABS)[number];

/** Params can come from a typed URL, so a screen checks any that must be one of a set. */
export type TabParams = {
  History: { accountId?: string; symbol?: string; origin?: string; from?: string; to?: string } | undefined;
  Chart: { symbol?: string; tf?: string; accountId?: string } | undefined;
  Dashboard: undefined;
  Feed: { accountId?: string } | undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  CodeSignIn: undefined;
  ResetPassword: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Connect: { accountId?: string } | undefined;
  /** `programme` is the preset that an account without rules starts from. */
  Account: { accountId: string; tab: AccountTab; programme?: string };
  PlanBuilder: { accountId: string; planId?: string; copyOf?: string; positionId?: string };
  Trade: { accountId: string; tradeId: string };
  TradeCard: { accountId: string; tradeId: string };
  NotFound: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<keyof StackParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
