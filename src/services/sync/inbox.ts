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
  const liveQueue = createLiveQueue(accounts.putStreamed);
  const listeners = new Set<Listener>();

  function fileSnapshot(snapshot: Extract<ServerMessage, { type: 'snapshot' }>) {
    const { accountId } = snapshot;
    const { ids, streamedAt } = stores.accounts.getState();
    // One that was on its way while the account was deleted must not bring it back.
    if (!ids?.includes(accountId)) return;
    liveQueue.forget(accountId);
    rules.put(accountId, snapshot.rules);
    plans.putSnapshot(accountId, snapshot.plans);
    accounts.putSnapshot(snapshot.account);
    // Events are streamed only from here on, and one may have come since the feed was read.
    const awaited = ids.filter((id) => !(id in streamedAt));
    if (awaited.length === 1 && awaited[0] === accountId) events.readAgain();
  }

  function file(message: ServerMessage) {
    switch (message.type) {
      case 'snapshot':
        return fileSnapshot(message);
      case 'live':
        return liveQueue.add(message.accountId, message.live);
      case 'import':
        return accounts.putStreamed(message.accountId, { historyImport: message.historyImport });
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
