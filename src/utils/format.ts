import { DateTime, Duration } from 'luxon';
import type { Language } from '../../domain/auth';
import { dec, type DecimalLike } from '../../domain/decimal';
import { formatAmount, formatNumber } from '../../domain/format';
import { readTypedNumber } from '../../domain/typedNumber';
import { i18n, useLanguage } from '../i18n';

/** ISO 8601, or milliseconds since 1970. */
type Moment = string | number;

interface ClockOptions {
  /** The device's zone if left out. */
  zone?: string;
  seconds?: boolean;
}

const NBSP = '\u00a0';

/** A missing figure shows as a dash, never as zero. */
const orDash =
  <Value, Rest extends unknown[]>(print: (value: Value, ...rest: Rest) => string) =>
  (value: Value | null | undefined, ...rest: Rest) =>
    value == null ? '—' : print(value, ...rest);

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const SHAPES = {
  date: DATE,
  weekday: { ...DATE, weekday: 'short' },
  minutes: CLOCK,
  seconds: { ...CLOCK, second: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const dayOf = (at: Moment) => DateTime.fromJSDate(new Date(at)).toISODate() ?? '';

/** The largest unit and the one after it. The symbols are the same in both languages. */
function duration(ms: number): string {
  const { days, hours, minutes, seconds } = Duration.fromMillis(Math.max(0, ms)).shiftTo(
    'days',
    'hours',
    'minutes',
    'seconds',
    'milliseconds',
  );
  const parts = Object.entries({ d: days, h: hours, min: minutes, s: seconds });
  const largest = parts.findIndex(([, size]) => size > 0);
  if (largest < 0) return `${ms > 0 ? '<1' : 0}${NBSP}s`;
  return parts
    .slice(largest, largest + 2)
    .filter(([, size]) => size > 0)
    .map(([unit, size]) => `${size}${NBSP}${unit}`)
    .join(' ');
}

/** Rounds up, so that it reads zero only when the time is over. */
function countdown(ms: number): string {
  const seconds = Math.ceil(Math.max(0, ms) / 1000);
  return Duration.fromObject({ seconds }, { locale: 'en' }).toFormat(seconds < 3600 ? 'mm:ss' : 'h:mm:ss');
}

function figuresIn(language: Language) {
  const upTo = (value: DecimalLike, mostDecimals: number, signed = false) =>
    formatNumber(dec(value).decimalPlaces(mostDecimals), language, { signed });

  return {
    money: orDash((value: DecimalLike, currency: string | null | undefined) =>
      formatAmount(value, currency ?? null, language),
    ),
    signedMoney: orDash((value: DecimalLike, currency: string | null | undefined) =>
      formatAmount(value, currency ?? null, language, { signed: true }),
    ),
    price: orDash((value: DecimalLike, digits?: number | null) =>
      formatNumber(value, language, { decimals: digits ?? undefined }),
    ),
    lots: orDash((value: DecimalLike) =>
      formatNumber(value, language, { decimals: Math.max(2, dec(value).decimalPlaces() ?? 0) }),
    ),
    pips: orDash((value: DecimalLike) => formatNumber(value, language, { decimals: 1 })),
    signedPips: orDash((value: DecimalLike) => formatNumber(value, language, { decimals: 1, signed: true })),
    number: orDash((value: DecimalLike, mostDecimals: number = 2) => upTo(value, mostDecimals)),
    percent: orDash((pct: DecimalLike, mostDecimals: number = 1) => `${upTo(pct, mostDecimals)}%`),
    signedPercent: orDash(
      (pct: DecimalLike, mostDecimals: number = 1) => `${upTo(pct, mostDecimals, true)}%`,
    ),
    latency: orDash((ms: number) =>
      ms >= 10_000 ? duration(ms) : `${upTo(ms, ms < 1 ? 2 : ms < 100 ? 1 : 0)}${NBSP}ms`,
    ),
    /** A field's first text, which reads back as the same number. */
    typed(value: DecimalLike | null | undefined): string {
      if (value == null) return '';
      const text = dec(value).toString().replace('.', upTo(0.5, 1).charAt(1));
      // A fourth decimal tells 1.125 from a thousand and more.
      return 'problem' in readTypedNumber(text) ? `${text}0` : text;
    },
  };
}

function timesIn(language: Language) {
  const formatters = new Map<string, Intl.DateTimeFormat>();

  function print(shape: keyof typeof SHAPES, at: Moment, timeZone?: string): string {
    // The offset is in the key so that a phone that has travelled gets new formatters.
    const key = `${shape} ${timeZone ?? new Date().getTimezoneOffset()}`;
    const formatter =
      formatters.get(key) ?? new Intl.DateTimeFormat(language, { ...SHAPES[shape], timeZone });
    formatters.set(key, formatter);
    return formatter.format(new Date(at));
  }

  const time = (at: Moment, { zone, seconds }: ClockOptions = {}) =>
    print(seconds ? 'seconds' : 'minutes', at, zone);
  const date = (at: Moment, { zone }: ClockOptions = {}) => print('date', at, zone);

  return {
    time: orDash(time),
    date: orDash(date),
    dateTime: orDash((at: Moment, options?: ClockOptions) => `${date(at, options)}, ${time(at, options)}`),
    /** `YYYY-MM-DD` belongs to no zone, and so reads the same in all. */
    calendarDate: orDash((day: string) => print('date', day, 'UTC')),
    dayHeading(day: string): string {
      const today = DateTime.now();
      if (day === today.toISODate()) return i18n.t('today', { lng: language });
      if (day === today.minus({ days: 1 }).toISODate()) return i18n.t('yesterday', { lng: language });
      return print('weekday', day, 'UTC');
    },
    dayOf,
    duration: orDash(duration),
    countdown,
  };
}

const formatIn = (language: Language) => ({ ...figuresIn(language), ...timesIn(language) });

export type Format = ReturnType<typeof formatIn>;

export const formats: Record<Language, Format> = { en: formatIn('en'), 'pt-BR': formatIn('pt-BR') };

export const useFormat = (): Format => formats[useLanguage()];
