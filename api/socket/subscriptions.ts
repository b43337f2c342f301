import { clientMessageSchema, type ClientMessage } from '../../domain/socket';
import { ownedAccount, type OwnedAccount } from '../accounts/store';
import { ApiError } from '../http/errors';
import { toApiError } from '../http/failures';
import type { AccountFeeds } from './accountFeeds';
import { CLOSE_OVER_LIMIT, CLOSE_TRY_LATER, type Peer } from './peer';
import { relayQuotes } from './quotes';
import type { SocketServices } from './services';

type Stop = () => void;

const MOST_QUOTE_WATCHES = 12;

/** In each window a client may subscribe to all of its accounts twice over, and send this many besides. */
const SPARE_MESSAGES = 100;
const WINDOW_MS = 10_000;

function readMessage(text: string): ClientMessage {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    throw new ApiError('unknown_message');
  }
}

function intentOf(message: ClientMessage): { wanted: boolean; accountId: string; symbol?: string } {
  if ('subscribe' in message) return { wanted: true, accountId: message.subscribe };
  if ('unsubscribe' in message) return { wanted: false, accountId: message.unsubscribe };
  if ('watchQuotes' in message) return { wanted: true, ...message.watchQuotes };
  return { wanted: false, ...message.unwatchQuotes };
}

/** The receiving side of one client's socket. Its messages take effect in the order in which they came. */
export class Subscriptions {
  private readonly accounts = new Map<string, Stop>();
  private readonly quotes = new Map<string, Stop>();
  private turn = Promise.resolve();
  private window = { endsAt: 0, messages: 0 };

  constructor(
    private readonly peer: Peer,
    private readonly feeds: AccountFeeds,
    private readonly services: SocketServices,
  ) {}

  receive(text: string): void {
    if (!this.peer.isOpen) return;
    if (Date.now() >= this.window.endsAt) this.window = { endsAt: Date.now() + WINDOW_MS, messages: 0 };
    if (++this.window.messages > SPARE_MESSAGES + 2 * this.services.settings.maxAccountsPerUser) {
      this.peer.refuse(new ApiError('rate_limited'));
      return this.peer.close(CLOSE_OVER_LIMIT);
    }
    this.turn = this.turn.then(() => this.obey(text));
  }

  endAll(): void {
    for (const stop of [...this.accounts.values(), ...this.quotes.values()]) stop();
  }

  private async obey(text: string): Promise<void> {
    let accountId: string | undefined;
    try {
      const { wanted, symbol, ...intent } = intentOf(readMessage(text));
      accountId = intent.accountId.toLowerCase();
      const account = wanted && (await ownedAccount(this.services.db, this.peer.identity.userId, accountId));
      if (!this.peer.isOpen) return;

      const running = symbol === undefined ? this.accounts : this.quotes;
      const key = `${accountId} ${symbol}`;
      running.get(key)?.();
      running.delete(key);
      if (account) running.set(key, this.start(account, symbol));
    } catch (thrown) {
      const error = toApiError(thrown);
      this.peer.refuse(error, accountId);
      // Left open, the client would take our silence about the account for "no change".
      if (error.status >= 500) this.peer.close(CLOSE_TRY_LATER);
    }
  }

  private start(account: OwnedAccount, symbol: string | undefined): Stop {
    if (symbol === undefined) return this.feeds.join(account, this.peer);
    if (this.quotes.size >= MOST_QUOTE_WATCHES) throw new ApiError('too_many_subscriptions');
    return relayQuotes(this.services, account, symbol, this.peer);
  }
}
