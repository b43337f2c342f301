import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './types';

const KEY = 'holdline.token';
// Keeps the token out of backups, and readable when the system starts the app on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  read: () => SecureStore.getItem(KEY, OPTIONS),
  write: (token) => SecureStore.setItem(KEY, token, OPTIONS),
  clear: () => void SecureStore.deleteItemAsync(KEY, OPTIONS),
};
