import { dec, type Decimal } from './decimal';

type TypedNumber = { value: Decimal } | { problem: 'not_a_number' | 'ambiguous_number' };

/** A price often has three decimals; an amount written that way more likely has a thousands dot. */
export type NumberKind = 'amount' | 'price';

const UNITS = /^(?:R\$|US\$|[$€£¥])|(?:%|[$€£¥]|pips?)$/gi;
const ONE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const PLAIN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/** Reads a number as people type it, in English or Portuguese, and never guesses at `1,000`. */
export function readTypedNumber(text: string, kind: NumberKind = 'amount'): TypedNumber {
  const signed = text.trim().replace(/\s+/g, ' ');
  const digits = signed
    .replace(/^[-−+] ?/, '')
    .replace(UNITS, '')
    .trim();

  const loneSeparator = ONE_GROUP.exec(digits)?.[1];
  if (loneSeparator === ',' || (loneSeparator === '.' && kind === 'amount')) {
    return { problem: 'ambiguous_number' };
  }

  let plain = digits;
  if (!PLAIN.test(digits)) {
    const groupSeparator = GROUPED.exec(digits)?.[1];
    if (!groupSeparator) return { problem: 'not_a_number' };
    plain = digits.replaceAll(groupSeparator, '');
  }
  const value = dec(plain.replace(',', '.'));
  return { value: /^[-−]/.test(signed) ? value.negated() : value };
}
