import { DateTime, Info } from 'luxon';
import { z } from 'zod';
import { LANGUAGES } from './auth';
import { pageQuerySchema } from './envelopes';
import { choiceInput, id, optionalInput, spelledInput, textInput } from './fields';
import { problem, type ProblemCode } from './problems';
import { TRADE_ORIGINS, type TradeOrigin } from './trade';
import { readTimezone } from './tradingDay';

/** What the app asks for. Dates are `YYYY-MM-DD`, and both ends are included. */
export interface TradeFilter {
  accountId?: string;
  symbol?: string;
  origin?: TradeOrigin;
  from?: string;
  to?: string;
}

const DATE_FORMATS = [
  'yyyy M d',
  'd M yyyy',
  'M d yyyy',
  'd MMM yyyy',
  'd MMMM yyyy',
  'MMM d yyyy',
  'MMMM d yyyy',
];
// An offset's unescaped plus reaches a query string as a space.
const TIME_OF_DAY = /(?:t|\s+)(\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(z|[-+ ]\d\d(?::?\d\d)?)?$/i;

/** A date in any usual spelling, with or without a time of day, as ISO 8601. */
function readMoment(text: string): { iso: string } | { problem: ProblemCode } {
  const [, time, offset = ''] = TIME_OF_DAY.exec(text) ?? [];
  const words = text
    .replace(TIME_OF_DAY, '')
    .split(/[\s,./-]+/)
    .filter((word) => word !== '' && word.toLowerCase() !== 'de')
    .join(' ');
  const locales = /\p{L}/u.test(words) ? LANGUAGES : ['en'];
  const readings = locales.flatMap((locale) =>
    DATE_FORMATS.flatMap(
      (format) => DateTime.fromFormat(words, format, { locale, zone: 'utc' }).toISODate() ?? [],
    ),
  );
  const [date, otherDate] = new Set(readings);
  if (otherDate) return { problem: 'ambiguous_date' };
  const iso = time ? `${date}T${time}${offset.replace(' ', '+').toUpperCase()}` : date;
  return date && iso && DateTime.fromISO(iso).isValid ? { iso } : { problem: 'invalid_date' };
}

const momentInput = textInput(64).transform((text, context) => {
  const read = readMoment(text);
  if ('iso' in read) return read.iso;
  context.addIssue({ code: 'custom', message: read.problem });
  return z.NEVER;
});

/** A device may also name its zone by an old alias or an offset. */
const readDeviceZone = (text: string) => readTimezone(text) ?? (Info.isValidIANAZone(text) ? text : null);

interface Dates {
  from: string | null;
  to: string | null;
  timezone: string | null;
}

/** In epoch milliseconds; `start` is included and `end` is not. */
export interface Period {
  start: number;
  end: number;
}

const END_OF_TIME = Date.UTC(9999, 0);

function periodOf({ from, to, timezone }: Dates): Period {
  const read = (iso: string) => DateTime.fromISO(iso, { zone: timezone ?? 'UTC' });
  const last = (iso: string) => (iso.includes('T') ? read(iso) : read(iso).endOf('day'));
  return { start: from ? read(from).toMillis() : 0, end: to ? last(to).toMillis() + 1 : END_OF_TIME };
}

function withPeriod<Query extends Dates>(query: Query, context: z.RefinementCtx) {
  const { start, end } = periodOf(query);
  if (query.from && query.to && end <= start) {
    context.addIssue({ code: 'custom', path: ['to'], message: problem('reversed_dates') });
  }
  const bounded = (time: number) => Math.min(Math.max(time, 0), END_OF_TIME);
  return { ...query, period: { start: bounded(start), end: bounded(end) } };
}

const filterFields = z.object({
  accountId: optionalInput(id),
  symbol: optionalInput(textInput(40)).describe("The broker's name for it, in any letter case"),
  origin: optionalInput(choiceInput(TRADE_ORIGINS)),
  from: optionalInput(momentInput).describe('The first closing date or time'),
  to: optionalInput(momentInput).describe('The last closing date or time'),
  timezone: optionalInput(spelledInput(readDeviceZone, 'unknown_timezone')).describe(
    'The zone of dates, and of times without an offset; UTC if left out',
  ),
});

export const tradeFilterSchema = filterFields.transform(withPeriod);
export type TradeQuery = z.output<typeof tradeFilterSchema>;

export const tradePageQuerySchema = filterFields.extend(pageQuerySchema.shape).transform(withPeriod);
export const tradedSymbolsQuerySchema = filterFields.pick({ accountId: true });
