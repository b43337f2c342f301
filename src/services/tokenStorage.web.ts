import type { TokenStorage } from './types';

const KEY = 'holdline.token';

export const tokenStorage: TokenStorage = {
  read: () => localStorage.getItem(KEY),
  write: (token) => localStorage.setItem(KEY, token),
  clear: () => localStorage.removeItem(KEY),
};
