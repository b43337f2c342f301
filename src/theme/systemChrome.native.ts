import { Appearance } from 'react-native';
import type { Theme } from './types';

/** Makes what the system draws (keyboards, pickers, scroll bars) follow the theme. */
export function paintSystemChrome({ scheme }: Theme) {
  Appearance.setColorScheme(scheme);
}
