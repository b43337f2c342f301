import type { Theme } from './types';

export function paintSystemChrome({ scheme, colors }: Theme) {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = colors.page;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}
