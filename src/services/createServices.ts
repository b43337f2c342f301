import { Platform } from 'react-native';
import { createAxiosClient } from './axiosClient';
import { createRealtime } from './realtime';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';

function apiOrigin(): string {
  const setting = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (setting) return setting.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Holdline server, and build the app again.');
}

export function createServices(): Services {
  const origin = apiOrigin();
  return { api: createAxiosClient(origin), realtime: createRealtime(origin), tokenStorage };
}
