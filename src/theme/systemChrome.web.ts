import type { Theme } from './types';

export function matchSystemChrome({ scheme, colors }: Theme, language: string) {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.backgroundColor = colors.page;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}
