/**
 * What can be wrong with one field. Schemas report the code; the API answers with the sentence too,
 * and the app words the code in the user's language.
 */
export const FIELD_PROBLEMS = {
  required: 'This is required.',
  invalid: 'This is not a valid value.',
  too_long: 'This is too long.',
  not_a_number: 'Enter a number.',
  not_whole: 'Enter a whole number.',
  ambiguous_number:
    'This could mean thousands or decimals. Leave out the thousands separator, as in 1000 or 1.5.',
  percent_in_money: 'This is a percentage, but the limit is set in money.',
  money_in_percent: 'This is an amount of money, but the limit is set as a percentage.',
  not_positive: 'Must be more than 0.',
  too_large: 'This number is too large.',
  over_100: 'Must be 100 or less.',
  streak_range: 'Must be from 2 to 20.',
  cooldown_range: 'Must be from 0 to 1440.',
  margin_range: 'Must be from 0 to 90.',
  limit_range: 'This page size is out of range.',
  invalid_email: 'Enter a valid e-mail address.',
  password_too_short: 'Use at least 8 characters.',
  wrong_password: 'This is not your current password.',
  invalid_code: 'Enter the 6 digits of the code.',
  invalid_login: 'The login is a number.',
  invalid_time: 'Enter a time such as 17:00.',
  invalid_date: 'Enter a date such as 2027-01-31.',
  ambiguous_date: 'Day and month could be either way round. Enter a date such as 2027-01-31.',
  reversed_dates: 'The end date is before the start date.',
  unknown_timezone: 'Choose a time zone such as Europe/Prague.',
  unknown_programme: 'Choose one of the listed programmes.',
  lockout_range: 'Choose a time in the next 31 days.',
  needs_start_balance: "The firm's floors need the account's starting balance.",
  margin_not_smaller: 'Choose a smaller margin than the current one.',
  margin_leaves_no_room: 'With this margin the account would lock again at once.',
  unknown_symbol: 'The broker has no such symbol.',
  unknown_position: 'This position is no longer open.',
  position_mismatch: 'This position has another symbol or direction.',
  position_has_plan: 'This position already has a plan.',
  empty_plan: 'Add a level or a trailing stop.',
  too_many_levels: 'A plan has at most 5 levels of each kind.',
  tp_sum_over_100: 'The take-profit levels add up to more than 100%.',
  sl_sum_over_100: 'The stop-loss levels add up to more than 100%.',
  tp_wrong_side: "A take-profit must lie beyond the entry, in the trade's direction.",
  sl_wrong_side: 'A stop-loss must lie on the losing side of the entry.',
  fires_at_once: 'The price is already past this, so it would close at once.',
  activation_without_trail: 'Set a trailing distance too.',
  break_even_needs_tp: 'Only a take-profit level can move the stop to break-even.',
  filled_level_changed: 'A level that has filled cannot be changed or removed.',
} as const;

export type ProblemCode = keyof typeof FIELD_PROBLEMS;

/** Problems by field path, such as `levels.1.closePct`. */
export type FieldProblems = Record<string, ProblemCode>;

/** Type-checks a code where zod wants a message. */
export const problem = (code: ProblemCode): string => code;

export const problemCodeOf = (message: string | undefined): ProblemCode =>
  message !== undefined && Object.hasOwn(FIELD_PROBLEMS, message) ? (message as ProblemCode) : 'invalid';
