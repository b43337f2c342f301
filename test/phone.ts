import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

/** Stand-ins for a phone's own services, and `phone`, with which a test plays its owner. */

function listeners() {
  const all = new Set<(event: any) => void>();
  return {
    add(listener: (event: any) => void) {
      all.add(listener);
      return { remove: () => all.delete(listener) };
    },
    tell: (event: unknown) => act(async () => [...all].forEach((listener) => listener(event))),
  };
}

const appStates = listeners();
const taps = listeners();
const useNetworkState = create(() => ({ isConnected: true }));

const untouched = () => ({
  permission: 'granted',
  answerToPermission: 'granted',
  hasScreenLock: true,
  recognisesOwner: true,
  /** The data of the alert whose tap launched the app. */
  launchedBy: null as object | null,
});

const responseTo = (data: object) => ({ notification: { request: { content: { data } } } });

export const phone = {
  ...untouched(),
  pushToken: 'ExponentPushToken[test-phone]',
  setNetwork: (isConnected: boolean) => act(async () => useNetworkState.setState({ isConnected })),
  tapAlert: (data: object) => taps.tell(responseTo(data)),
  setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    return appStates.tell(state);
  },
};

export const network = { useNetworkState };

export const notifications = {
  AndroidImportance: { MAX: 7 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  setNotificationHandler() {},
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => ({
    granted: phone.permission === 'granted',
    canAskAgain: phone.permission !== 'denied',
  }),
  requestPermissionsAsync: jest.fn(async () => ({ status: (phone.permission = phone.answerToPermission) })),
  getExpoPushTokenAsync: async () => ({ type: 'expo', data: phone.pushToken }),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: async () => {},
  addNotificationResponseReceivedListener: taps.add,
  getLastNotificationResponse: () => phone.launchedBy && responseTo(phone.launchedBy),
  clearLastNotificationResponse: () => (phone.launchedBy = null),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => (phone.hasScreenLock ? 3 : 0),
  authenticateAsync: jest.fn(async () =>
    phone.recognisesOwner ? { success: true } : { success: false, error: 'user_cancel' },
  ),
};

export const screenCapture = {
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: async () => {},
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: async () => {},
};

beforeEach(() => {
  Object.assign(phone, untouched());
  useNetworkState.setState({ isConnected: true });
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => appStates.add(listener);
});
