import { Readable } from 'node:stream';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Database } from '../../db/client';
import type { Trade } from '../../domain/trade';
import type { Selection } from './selection';
import { readTradePage } from './store';

const PAGE_TRADES = 500;

const COLUMNS = [
  'account',
  'id',
  'symbol',
  'side',
  'origin',
  'volume',
  'openTime',
  'closeTime',
  'requestedOpen',
  'filledOpen',
  'requestedClose',
  'filledClose',
  'pips',
  'pnl',
  'commission',
  'swap',
  'currency',
  'entrySlippagePips',
  'exitSlippagePips',
  'slippageCost',
  'latencyMs',
  'mfePips',
  'maePips',
  'leftBehindPips',
  'leftBehindAmount',
  'closeReason',
  'estimated',
] satisfies (keyof Trade | 'account')[];

/** Written by the trader or the broker. Escaping the other columns would turn a loss into text. */
const FREE_TEXT: unknown[] = ['account', 'symbol', 'currency'];

const FORMAT: Options = {
  columns: COLUMNS,
  record_delimiter: 'windows',
  cast: {
    string: (value, { column }) =>
      FREE_TEXT.includes(column) ? { value, quoted: true, escape_formulas: true } : value,
  },
};

async function* linesOf(db: Database, selection: Selection): AsyncGenerator<string> {
  // The byte order mark makes Excel read accents as UTF-8.
  yield stringify([], { ...FORMAT, header: true, bom: true });
  let cursor: string | null = null;
  do {
    const page = await readTradePage(db, selection, cursor, PAGE_TRADES);
    const rows = page.items.map((trade) => ({
      ...trade,
      account: selection.accounts.get(trade.accountId)?.label,
      estimated: trade.estimated.join(' '),
    }));
    yield stringify(rows, FORMAT);
    cursor = page.nextCursor;
  } while (cursor);
}

/** Reads a page only when the client has taken the last, so a long history needs little memory. */
export const streamTradesAsCsv = (db: Database, selection: Selection): Readable =>
  Readable.from(linesOf(db, selection), { objectMode: false });
