import { createMMKV } from 'react-native-mmkv';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Timeframe } from '../../../domain/market';

interface ChartSettings {
  accountId?: string;
  symbol?: string;
  timeframe: Timeframe;
  magnet: boolean;
  showTrades: boolean;
}

const device = createMMKV({ id: 'chart' });

/** How the chart was left on this device. */
export const useChartSettings = create(
  persist((): ChartSettings => ({ timeframe: 'M5', magnet: false, showTrades: true }), {
    name: 'settings',
    storage: createJSONStorage(() => ({
      getItem: (key) => device.getString(key) ?? null,
      setItem: (key, value) => device.set(key, value),
      removeItem: (key) => device.remove(key),
    })),
  }),
);
