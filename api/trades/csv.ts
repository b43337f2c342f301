import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { LRUCache } from 'lru-cache';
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

const FIELDS = COLUMNS.map((column) => (column === 'account' ? 'accountId' : column));

const LINE_END = '\r\n';

async function* linesOf(db: Database, selection: Selection): AsyncGenerator<string> {
  // Only what a trader or broker wrote is escaped, each text once. Escaping the rest would turn a loss into text.
  const escaped = new LRUCache<string, string>({
    max: PAGE_TRADES,
    memoMethod: (text) => stringify([[text]], { quoted: true, escape_formulas: true, eof: false }),
  });
  function cellOf(trade: Trade, column: (typeof COLUMNS)[number]) {
    if (column === 'account') return escaped.memo(selection.accounts.get(trade.accountId)?.label ?? '');
    if (column === 'symbol' || column === 'currency') return escaped.memo(trade[column]);
    return column === 'estimated' ? trade.estimated.join(' ') : trade[column];
  }

  // The byte order mark makes Excel read accents as UTF-8.
  yield stringify([COLUMNS], { bom: true, record_delimiter: LINE_END });
  let cursor: string | null = null;
  do {
    const page = await readTradePage(db, selection, cursor, PAGE_TRADES, FIELDS);
    yield page.items
      .map((json) => JSON.parse(json) as Trade)
      .map((trade) => COLUMNS.map((column) => cellOf(trade, column)).join() + LINE_END)
      .join('');
    cursor = page.nextCursor;
  } while (cursor);
}

/** Reads a page only when the client has taken the last, so a long history needs little memory. */
export const streamTradesAsCsv = (db: Database, selection: Selection): Readable =>
  Readable.from(linesOf(db, selection), { objectMode: false });
