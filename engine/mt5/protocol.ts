import type { Readable, Writable } from 'node:stream';

/**
 * The bridge's protocol: JSON-RPC 2.0, one UTF-8 message a line. Records keep MT5's field names, numbers and
 * broker time. Fields that hold 64 bits (ticket, identifier, order, deal, position, position_id, position_by,
 * position_by_id, magic, login) are strings both ways. Numpy rows become objects.
 */

/**
 * Request `call`: runs one allow-listed function of the MetaTrader5 package, `initialize` included.
 * `None` or `False` answers as a JSON-RPC error with the code and text of `last_error()`.
 */
export interface CallParams {
  name: string;
  args?: unknown[];
  kwargs?: Record<string, unknown>;
}

/**
 * Request `list`: a `call` of a function that answers a list. Its rows come first, up to 100 in each notification
 * `rows`, and the result is the number of those lines. Each begins with exactly this text, so that the guards'
 * thread can set it aside without parsing it.
 */
export const ROWS_LINE_START = '{"jsonrpc":"2.0","method":"rows",';

export interface RowsLine {
  params: { rows: unknown[] };
}

/**
 * Request `watch`: starts the pushes below with a snapshot, or replaces the list of symbols. The symbols of
 * open positions are always watched, so that no tick is lost between a fill and our hearing of it. A newly
 * named symbol starts with its latest tick.
 */
export interface WatchParams {
  symbols: string[];
  pollMs?: number;
  /** While another process is stuck in the deal history, the watcher keeps out of it, and deals come late. */
  historyIsSlow?: boolean;
}

export type WireTick = [symbol: string, timeMsc: number, bid: number, ask: number];

/** `order_calc_profit` for a buy of `lots` that closes at `price`, having opened `move` below and above it. */
export interface WireWorth {
  lots: number;
  price: number;
  move: number;
  gain: number;
  loss: number;
}

type Mt5Record = Record<string, unknown>;

export interface Notifications {
  /** Every new tick, merged in time order. A snapshot that only shows their prices comes after them. */
  ticks: { ticks: WireTick[] };
  /**
   * At once when the balance, a permission, a position, an order, the deals or the connection changes, and at
   * most once a second when only prices moved. `deals` are those new or changed since the last snapshot.
   * `symbols` covers a held symbol when it is first held, and again when its worth or trading terms change.
   */
  snapshot: {
    terminal: Mt5Record;
    account: Mt5Record;
    positions: Mt5Record[];
    orders: Mt5Record[];
    deals: Mt5Record[];
    symbols: { info: Mt5Record; worth: WireWorth | null }[];
  };
  /** A read gave `None`, so the state is unknown until the next snapshot, which comes as soon as reads work. */
  unreadable: { name: string; code: number; message: string };
  /** Every second, from the loop that polls. */
  heartbeat: Record<string, never>;
}

/** One bridge process. It does one thing at a time. */
export interface BridgePipe {
  readonly input: Writable;
  /** Ends or fails when the process is gone. */
  readonly output: Readable;
  kill(): void;
}

export interface BrokerLogin {
  server: string;
  login: string;
  password: string;
}

/** What a terminal's journal says of a login. */
export interface FailedLogin {
  server: string;
  /** The package calls this a refusal too. */
  inOutage: boolean;
}

/** One account's running terminal. */
export interface Terminal {
  /** What `initialize` takes as `path`; bridges with the same path share one login. Its folder is `data_path`. */
  readonly path: string;
  isRunning(): boolean;
  /** One that is `urgent` lies between a tick and its close, and gets a core ahead of other work. */
  startBridge(options?: { urgent: boolean }): BridgePipe;
  /** Null unless the latest login in the journal failed. */
  failedLogin(): Promise<FailedLogin | null>;
  /** Called after the login, when the start-up file that holds the password can go. */
  loggedIn(): Promise<void>;
  stop(): Promise<void>;
}

/** Where terminals come from. The entry point hands one in. */
export interface TerminalHost {
  start(accountId: string, login: BrokerLogin): Promise<Terminal>;
  /** The accounts that have a folder on this host. */
  accountIds(): Promise<string[]>;
  remove(accountId: string): Promise<void>;
}
