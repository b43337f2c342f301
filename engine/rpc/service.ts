import type { Epochs } from '../../db/fleet';
import type { AccountLive } from '../../domain/account';
import type { Page } from '../../domain/envelopes';
import type { Corrections } from '../../domain/firm/schema';
import type { Candle, Quote, SymbolDetail, SymbolSpec, Timeframe } from '../../domain/market';
import type { ExitPlan, PlanDraft } from '../../domain/plans/schema';
import type { Outcome } from '../../domain/refusal';
import type { RuleSet, RulesPreview, RulesSave } from '../../domain/rules';
import type { AccountUpdate } from '../../domain/socket';

/** A call on an account names the user too, so that a slip in the API cannot reach someone else's account. */
export interface AccountRef {
  userId: string;
  accountId: string;
}

type Call<Input, Value> = (input: AccountRef & Input) => Promise<Outcome<Value>>;
type Stream<Input, Value> = (
  input: AccountRef & Input,
  signal: AbortSignal | undefined,
) => AsyncIterable<Value>;

/** What an engine does for the API. The router has one procedure for each, under the same name. */
export interface EngineService {
  /** Claims the account and logs in, within 60 s. Without a password it uses the stored one. */
  connect: Call<{ password?: string }, AccountLive>;
  disconnect: Call<unknown, null>;
  /** Stops the account and removes its terminal's folder. */
  forget: Call<unknown, null>;
  /** Tells an engine that cannot reach PostgreSQL which accounts are still its own. It stops the rest. */
  heedEpochs: (input: { engineId: string; epochs: Epochs }) => Outcome<null>;

  live: Call<unknown, AccountLive>;
  /** Starts with a `live` update, and ends when the engine stops running the account. */
  updates: Stream<unknown, AccountUpdate>;

  saveRules: Call<{ save: RulesSave }, RuleSet>;
  previewRules: Call<{ save: RulesSave }, RulesPreview>;
  flatten: Call<unknown, AccountLive>;
  pause: Call<unknown, AccountLive>;
  resume: Call<unknown, AccountLive>;
  lockOut: Call<{ until: number }, AccountLive>;
  rearm: Call<{ marginPct: string }, AccountLive>;
  correct: Call<{ corrections: Corrections }, AccountLive>;
  previewCorrections: Call<{ corrections: Corrections }, RulesPreview>;

  createPlan: Call<{ draft: PlanDraft }, ExitPlan>;
  editPlan: Call<{ planId: string; draft: PlanDraft }, ExitPlan>;
  cancelPlan: Call<{ planId: string }, ExitPlan>;

  /** Has the forensics of this position's trades read before any others that are waiting. */
  lookUpTrade: Call<{ positionId: string }, null>;

  symbols: Call<unknown, SymbolSpec[]>;
  symbol: Call<{ symbol: string }, SymbolDetail>;
  candles: Call<{ symbol: string; timeframe: Timeframe; before: number | null; limit: number }, Page<Candle>>;
  quotes: Stream<{ symbol: string }, Quote>;
}
