import type { Language } from './auth';
import { dec, type DecimalLike } from './decimal';

/** Figures as people read them, the same in the app, in alerts and in the API's sentences. */

const MINUS = '−';
const MONEY_DECIMALS = 2;
const MOST_DECIMALS = 10;
const ISO_CURRENCY = /^[A-Z]{3}$/;

// Building a formatter costs far more than using one, and live figures change several times a second.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterOf(language: Language, decimals: number, currency?: string): Intl.NumberFormat {
  const key = `${language} ${decimals} ${currency}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(language, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
      ...(currency && { style: 'currency', currency }),
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** Rounds before it picks the sign, so that nothing reads "−0.00". */
function withSign(value: DecimalLike, decimals: number, signed: boolean, print: (size: number) => string) {
  const rounded = dec(value).decimalPlaces(decimals);
  const text = print(rounded.abs().toNumber());
  if (rounded.lt(0)) return MINUS + text;
  return signed && rounded.gt(0) ? `+${text}` : text;
}

/** With all of the value's own decimals, unless `decimals` fixes their number. */
export function formatNumber(
  value: DecimalLike,
  language: Language,
  { decimals, signed = false }: { decimals?: number; signed?: boolean } = {},
): string {
  const places = decimals ?? Math.min(dec(value).decimalPlaces() ?? 0, MOST_DECIMALS);
  return withSign(value, places, signed, (size) => formatterOf(language, places).format(size));
}

export function formatAmount(
  amount: DecimalLike,
  currency: string | null,
  language: Language,
  { signed = false }: { signed?: boolean } = {},
): string {
  return withSign(amount, MONEY_DECIMALS, signed, (size) =>
    // Brokers also keep accounts in units such as USDT, which Intl refuses.
    currency && ISO_CURRENCY.test(currency)
      ? formatterOf(language, MONEY_DECIMALS, currency).format(size)
      : `${formatterOf(language, MONEY_DECIMALS).format(size)}\u00a0${currency ?? ''}`.trimEnd(),
  );
}
