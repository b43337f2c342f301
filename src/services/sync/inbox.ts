import type { ServerMessage } from '../../../domain/socket';
import type { Stores } from '../../stores';
import type { Resources } from '../resources';
import { createLiveQueue } from './liveQueue';
import type { Reader } from './reader';

type Listener = (message: ServerMessage) => void;

/** Puts each socket message where it belongs, then tells whoever listens. */
export function createInbox(stores: Stores, { events }: Resources, reader: Reader) {
  const accounts = stores.accounts.getState();
  const rules = stores.rules.getState();
  const plans = stores.plans.getState();
  const liveQueue = createLiveQueue(accounts.putLive);
  const listeners = new Set<Listener>();

  function file(message: ServerMessage) {
    switch (message.type) {
      case 'snapshot':
        // One that was on its way while the account was deleted must not bring it back.
        if (!stores.accounts.getState().byId[message.accountId]) return;
        liveQueue.forget(message.accountId);
        rules.put(message.accountId, message.rules);
        plans.putSnapshot(message.accountId, message.plans);
        return accounts.putSnapshot(message.account);
      case 'live':
        return liveQueue.add(message.accountId, message.live);
      case 'import':
        return accounts.putImport(message.accountId, message.historyImport);
      case 'rules':
        return rules.put(message.accountId, message.rules);
      case 'plan':
        return plans.putStreamed(message.plan);
      case 'event':
        return events.receive(message.event);
      case 'heartbeat':
        return stores.connection.setState({ asOf: Date.now() });
      case 'accounts_changed':
        return void reader.readAccounts();
      case 'user_changed':
        return void reader.readUser();
    }
  }

  return {
    receive(message: ServerMessage) {
      file(message);
      listeners.forEach((listener) => listener(message));
    },
    listen(listener: Listener): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    clear: liveQueue.clear,
  };
}
