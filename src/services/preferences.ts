import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { create } from 'zustand';
import { LANGUAGES, type Language } from '../../domain/auth';
import type { Scheme } from '../theme/types';

interface Preferences {
  scheme: Scheme;
  /** Null follows the device. */
  language: Language | null;
}

/** These belong to the device, so they are kept apart from the cache that signing out clears. */
const storage = createMMKV({ id: 'preferences' });

const stored = (): Preferences => ({
  scheme: storage.getString('scheme') === 'light' ? 'light' : 'dark',
  language: LANGUAGES.find((language) => language === storage.getString('language')) ?? null,
});

export const usePreferences = create(stored);

// A browser's other tabs follow at once.
if (Platform.OS === 'web') window.addEventListener('storage', () => usePreferences.setState(stored()));

export function setPreference<Key extends keyof Preferences>(key: Key, value: NonNullable<Preferences[Key]>) {
  storage.set(key, value);
  usePreferences.setState({ [key]: value });
}
