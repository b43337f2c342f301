import { QueryClientProvider } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createDataLayer, type DataLayer } from '../services/dataLayer';
import type { Services } from '../services/types';

const DataLayerContext = createContext<DataLayer | null>(null);

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [layer] = useState(() => createDataLayer(services));
  // `isInternetReachable` is left alone: it is false on a private network that can reach the API.
  const hasNetwork = useNetworkState().isConnected !== false;

  useEffect(() => layer.start(), [layer]);
  useEffect(() => layer.sync.setNetwork(hasNetwork), [layer, hasNetwork]);

  return (
    <DataLayerContext value={layer}>
      <QueryClientProvider client={layer.queryClient}>{children}</QueryClientProvider>
    </DataLayerContext>
  );
}

/** For the hooks in `hooks/data`. Screens use those. */
export function useDataLayer(): DataLayer {
  const layer = use(DataLayerContext);
  if (!layer) throw new Error('This component needs a ServicesProvider above it.');
  return layer;
}
