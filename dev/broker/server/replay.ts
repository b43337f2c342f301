import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { Account } from '../core/account';
import { exact } from '../core/rounding';
import { fields, number } from '../core/setup';
import { indexFrom } from '../core/sorted';
import { applyTicks } from '../core/ticks';

const STEP_MS = 10;

const rowsSchema = z.array(z.object({ time_ms: number, bid: number, ask: number })).min(1);
type Row = z.output<typeof rowsSchema>[number];

const optionsSchema = fields({
  symbol: z.string(),
  speed: number.positive().default(1),
  skipMinutes: number.min(0).default(0),
  /** Moves the file's prices so that the first is the symbol's current one. */
  fromCurrentPrice: z.stringbool().default(false),
});

export const TICK_FILE_READERS = {
  'text/csv': (file: Buffer): unknown =>
    parse(file, { columns: true, bom: true, trim: true, skipEmptyLines: true }),
  'application/gzip': (file: Buffer): unknown => TICK_FILE_READERS['text/csv'](gunzipSync(file)),
};

interface Progress {
  symbol: string;
  sent: number;
  total: number;
}

/** Each account's running replay. Deleting or replacing its entry stops it. */
export const replays = new WeakMap<Account, Progress>();

/** Plays rows of `time_ms,bid,ask` at their recorded pace times `speed`, each stamped when it is played. */
export function startReplay(account: Account, file: unknown, options: unknown): Progress {
  const { symbol, speed, skipMinutes, fromCurrentPrice } = optionsSchema.parse(options);
  const rows = rowsSchema.parse(file);
  const timeOf = (row: Row) => row.time_ms;
  const [recordedStart, start] = [rows[0]!.time_ms + skipMinutes * 60_000, account.clock.now()];
  const progress = { symbol, sent: indexFrom(rows, timeOf, recordedStart), total: rows.length };
  const { quote, priced } = account.instrument(symbol);
  const offset = fromCurrentPrice && priced ? quote.bid - (rows[progress.sent]?.bid ?? 0) : 0;

  const step = () => {
    if (replays.get(account) !== progress) return;
    const reached = indexFrom(rows, timeOf, recordedStart + (account.clock.now() - start) * speed + 1);
    const due = rows.slice(progress.sent, reached);
    progress.sent += due.length;
    if (due.length > 0) {
      applyTicks(
        account,
        due.map(({ bid, ask }) => ({ symbol, bid: exact(bid + offset), ask: exact(ask + offset) })),
      );
    }
    if (progress.sent < rows.length) account.clock.after(STEP_MS, step);
    else replays.delete(account);
  };
  replays.set(account, progress);
  step();
  return progress;
}
