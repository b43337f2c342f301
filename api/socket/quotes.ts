import { ownedAccount, type OwnedAccount } from '../accounts/store';
import { repeat } from '../repeat';
import type { Peer } from './peer';
import type { SocketServices } from './services';

const RETRY_MS = 3_000;

/** Passes a symbol's quotes on, from whichever engine runs the account, until the returned stop is called. */
export function relayQuotes(
  { db, engines, log }: SocketServices,
  { id: accountId, userId }: OwnedAccount,
  symbol: string,
  peer: Peer,
): () => void {
  async function run(signal: AbortSignal) {
    const account = await ownedAccount(db, userId, accountId);
    const quotes = engines.stream(account, (engine, ref) =>
      engine.quotes.subscribe({ ...ref, symbol }, { signal }),
    );
    for await (const quote of quotes) peer.send({ type: 'quote', accountId, quote });
  }
  const watching = new AbortController();
  void repeat({ name: 'relay quotes', restMs: RETRY_MS, run }, log, watching.signal);
  return () => watching.abort();
}
