import { usePreferences } from '../services/preferences';
import { dark } from './dark';
import { light } from './light';
import type { Scheme, Theme } from './types';

export const themes: Record<Scheme, Theme> = { dark, light };

export const useLook = (): Theme => usePreferences(({ scheme }) => themes[scheme]);
