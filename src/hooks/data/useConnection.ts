import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDataLayer } from '../../contexts/ServicesContext';
import { staleReasonOf, type StaleReason } from '../../stores';

/** Why the state on screen may be out of date, and since when. Null while it is live. */
export const useStaleness = (): { reason: StaleReason; asOf: number | null } | null =>
  useStore(
    useDataLayer().stores.connection,
    useShallow((connection) => {
      const reason = staleReasonOf(connection);
      return reason && { reason, asOf: connection.asOf };
    }),
  );

/** Reads everything again. It never rejects: a failure shows as the stale banner. */
export const useRefresh = () => useDataLayer().sync.refresh;
