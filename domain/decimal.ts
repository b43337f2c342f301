import BigNumber from 'bignumber.js';

export type Decimal = BigNumber;
export type DecimalLike = BigNumber | string | number;

/** Never prints an exponent, so that `toString()` is always fit for the wire and for `numeric`. */
const Exact = BigNumber.clone({ EXPONENTIAL_AT: 1e9, DECIMAL_PLACES: 14 });

export const dec = (value: DecimalLike): Decimal => new Exact(value);

export const ZERO = dec(0);
const ONE_PERCENT = dec('0.01');

export const sumOf = <Item>(items: Iterable<Item>, amount: (item: Item) => DecimalLike): Decimal => {
  let total = ZERO;
  for (const item of items) total = total.plus(amount(item));
  return total;
};

export const smaller = (a: Decimal, b: Decimal): Decimal => (a.lte(b) ? a : b);
export const larger = (a: Decimal, b: Decimal): Decimal => (a.gte(b) ? a : b);

export const percentOf = (base: DecimalLike, pct: DecimalLike): Decimal => ONE_PERCENT.times(base).times(pct);

export const floorToStep = (value: Decimal, step: DecimalLike): Decimal =>
  value.div(step).integerValue(BigNumber.ROUND_FLOOR).times(step);

export const ceilToStep = (value: Decimal, step: DecimalLike): Decimal =>
  value.div(step).integerValue(BigNumber.ROUND_CEIL).times(step);
