import { createStore } from 'zustand';

export type ReadFailure = 'unreachable' | 'timeout' | 'server';
export type StaleReason = 'offline' | ReadFailure | 'reconnecting' | 'connecting';

interface ConnectionState {
  hasNetwork: boolean;
  /** `connecting` is the first attempt only. */
  socket: 'connecting' | 'open' | 'down';
  readFailure: ReadFailure | null;
  /** When the state was last known to be current. */
  asOf: number | null;
}

export const createConnectionStore = () =>
  createStore<ConnectionState>()(() => ({
    hasNetwork: true,
    socket: 'connecting',
    readFailure: null,
    asOf: null,
  }));

export function staleReasonOf({ hasNetwork, readFailure, socket }: ConnectionState): StaleReason | null {
  if (!hasNetwork) return 'offline';
  if (readFailure) return readFailure;
  if (socket === 'open') return null;
  return socket === 'down' ? 'reconnecting' : 'connecting';
}

/**
 * The online check that every edit passes. Edits go over HTTP, so a dropped socket alone blocks none: a trader
 * who cannot see prices must still be able to flatten. Each drop is followed by a read, which tests HTTP.
 */
export const canEdit = ({ hasNetwork, readFailure }: ConnectionState): boolean => hasNetwork && !readFailure;
