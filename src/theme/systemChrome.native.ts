import { Appearance } from 'react-native';
import type { Theme } from './types';

/** Makes what the system draws (keyboards, pickers, scroll bars) suit the app. */
export function matchSystemChrome({ scheme }: Theme, _language: string) {
  Appearance.setColorScheme(scheme);
}
