import { z } from 'zod';
import type { Account, AccountLive, HistoryImport } from './account';
import type { ApiErrorBody } from './envelopes';
import type { RiskEvent } from './events/catalogue';
import { id, textInput } from './fields';
import type { Quote } from './market';
import type { ExitPlan } from './plans/schema';
import type { RuleSet } from './rules';

const quoteSource = z.object({ accountId: id, symbol: textInput(40) });

export const clientMessageSchema = z.union([
  z.object({ subscribe: id }),
  z.object({ unsubscribe: id }),
  z.object({ watchQuotes: quoteSource }),
  z.object({ unwatchQuotes: quoteSource }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** What an engine publishes about one account. */
export type AccountUpdate =
  | { type: 'live'; live: AccountLive }
  | { type: 'event'; event: RiskEvent }
  | { type: 'rules'; rules: RuleSet }
  | { type: 'plan'; plan: ExitPlan }
  | { type: 'import'; historyImport: HistoryImport }
  | { type: 'trades_changed' };

type AccountMessage =
  | AccountUpdate
  | { type: 'snapshot'; account: Account; rules: RuleSet | null; plans: ExitPlan[] }
  | { type: 'quote'; quote: Quote };

/** Sent to each of a user's sockets, whatever it subscribes to. */
export type UserUpdate =
  { type: 'accounts_changed' } | { type: 'user_changed' } | { type: 'drawings_changed'; symbol: string };

export type ServerMessage =
  | (AccountMessage & { accountId: string })
  | UserUpdate
  | { type: 'heartbeat'; at: string }
  | { type: 'error'; accountId?: string; error: ApiErrorBody };

export const SOCKET_HEARTBEAT_MS = 5_000;
export const SOCKET_CLOSE_SIGNED_OUT = 4401;
