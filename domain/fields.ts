import { z } from 'zod';
import { dec, type Decimal } from './decimal';
import { problem, type ProblemCode } from './problems';
import { readTypedNumber, type NumberKind } from './typedNumber';

/** Building blocks of the message schemas. Inputs are forgiving; outputs have one form. */

export const decimalText = z.string().describe('A decimal number');
export const isoTime = z.string().describe('ISO 8601, in UTC');
export const id = z.guid();

const LARGEST_NUMBER = 1e12;
const LONGEST_NUMBER = 40;
const MOST_DECIMALS = 10;

const missingOr = (code: ProblemCode) => ({
  error: (issue: { input?: unknown }) => problem(issue.input == null ? 'required' : code),
});

type NumberCheck = (value: Decimal) => ProblemCode | null;

function checkNumber(input: string | number, kind: NumberKind, check: NumberCheck): Decimal | ProblemCode {
  if (typeof input === 'string' && input.length > LONGEST_NUMBER) return 'too_long';
  if (typeof input === 'string' && input.trim() === '') return 'required';
  const read = typeof input === 'number' ? { value: dec(input) } : readTypedNumber(input, kind);
  if ('problem' in read) return read.problem;
  const value = read.value.decimalPlaces(MOST_DECIMALS);
  return check(value) ?? (value.abs().gt(LARGEST_NUMBER) ? 'too_large' : value);
}

/** A number, or text as typed, as a plain decimal string. */
export const decimalInput = (kind: NumberKind, check: NumberCheck) =>
  z.union([z.string(), z.number()], missingOr('not_a_number')).transform((input, context) => {
    const checked = checkNumber(input, kind, check);
    if (typeof checked !== 'string') return checked.toString();
    context.addIssue({ code: 'custom', message: checked });
    return z.NEVER;
  });

const positive: NumberCheck = (value) => (value.gt(0) ? null : 'not_positive');

export const amountInput = decimalInput('amount', positive);
export const priceInput = decimalInput('price', positive);
export const percentInput = decimalInput('price', (value) => (value.gt(100) ? 'over_100' : positive(value)));

export const wholeInput = (min: number, max: number, outOfRange: ProblemCode) =>
  decimalInput('amount', (value) => {
    if (!value.isInteger()) return 'not_whole';
    return value.lt(min) || value.gt(max) ? outOfRange : null;
  }).transform(Number);

/** A field that may be left out, null or blank, all of which give null. */
export const optionalInput = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (input: z.input<Schema> | null) => (typeof input === 'string' && input.trim() === '' ? null : input),
      schema.nullable(),
    )
    .prefault(null);

/** One of `options`, in any letter case and with stray spaces. */
export const choiceInput = <const Options extends readonly [string, ...string[]]>(options: Options) =>
  z.preprocess(
    (input: Options[number]) => (typeof input === 'string' ? input.trim().toLowerCase() : input),
    z.enum(options, missingOr('invalid')),
  );

/** One line of text. PostgreSQL refuses NUL and half a surrogate pair, so they stop here. */
export const textInput = (maxLength: number) =>
  z
    .string(missingOr('invalid'))
    .trim()
    .min(1, problem('required'))
    .max(maxLength, problem('too_long'))
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), problem('invalid'));

/** Text that `read` turns into its one proper form, or refuses with null. */
export const spelledInput = <Value>(read: (text: string) => Value | null, unreadable: ProblemCode) =>
  textInput(64).transform((text, context) => {
    const value = read(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: unreadable });
    return z.NEVER;
  });
