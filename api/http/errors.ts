import { MAX_DRAWINGS_A_SYMBOL, MAX_DRAWINGS_A_USER } from '../../domain/drawing';
import type { ApiErrorBody } from '../../domain/envelopes';
import { MAX_OPEN_PLANS } from '../../domain/plans/schema';
import { FIELD_PROBLEMS, type FieldProblems } from '../../domain/problems';
import type { Outcome, RefusalCode } from '../../domain/refusal';

type Answer = readonly [status: number, message: string];

// A refused broker login is never a 401, which would sign the trader out of Holdline.
const ENGINE_REFUSALS: Record<RefusalCode, Answer> = {
  invalid_input: [422, 'The input is not valid.'],
  not_found: [404, 'There is nothing with this id or address.'],
  not_owner: [503, 'The account is moving to another engine. Try again in a few seconds.'],
  fleet_full: [409, 'Holdline is full: no engine has capacity for another account right now.'],
  invalid_credentials: [422, 'The broker refused the login: invalid credentials.'],
  unknown_server: [422, "This is an unknown server: choose one from Holdline's list."],
  timeout: [422, 'The broker did not answer the login: timeout.'],
  already_connected: [409, 'This login is already connected with a password that can trade.'],
  password_needed: [422, "Enter the account's broker password to connect it again."],
  storage_unavailable: [503, 'Holdline cannot reach its database. Try again shortly.'],
  broker_unavailable: [503, 'Holdline cannot reach the broker. Try again shortly.'],
  unknown_symbol: [422, 'The broker has no such symbol.'],
  watch_only: [409, 'Holdline can watch this account, but cannot trade on it.'],
  locked: [409, 'A lock forbids this, and cannot be lifted early.'],
  not_locked: [409, 'The account has no such lock.'],
  committed: [409, 'Commit mode forbids this until the next reset.'],
  no_rules: [404, 'This account has no rules yet.'],
  rules_changed: [409, 'The rules were changed elsewhere. Read them again before saving.'],
  plan_finished: [409, 'This plan has already finished.'],
  too_many_plans: [409, `An account has at most ${MAX_OPEN_PLANS} open plans.`],
};

const ANSWERS = {
  ...ENGINE_REFUSALS,
  bad_request: [400, 'The request cannot be read.'],
  unauthorized: [401, 'Sign in first: the token is missing, expired or revoked.'],
  wrong_credentials: [401, 'The e-mail address or password is wrong.'],
  wrong_code: [422, 'The code is wrong, used or expired. Ask for a new one.'],
  email_taken: [409, 'This e-mail address is already registered. Sign in instead.'],
  too_many_accounts: [409, 'You have reached the most accounts allowed. Delete one first.'],
  not_connected: [409, 'This account is not connected. Reconnect it first.'],
  too_large: [413, 'The request body is too large.'],
  too_many_drawings: [
    422,
    `A symbol holds at most ${MAX_DRAWINGS_A_SYMBOL} drawings, and a user ${MAX_DRAWINGS_A_USER}.`,
  ],
  invalid_json: [422, 'This is not valid JSON.'],
  unknown_message: [422, 'Send JSON such as {"subscribe": accountId}, with an id from GET /api/accounts.'],
  rate_limited: [429, 'Too many attempts. Try again later.'],
  too_many_sockets: [429, 'Too many live connections are open for this user.'],
  too_many_subscriptions: [429, 'This connection has too many subscriptions.'],
  internal: [500, 'Something went wrong on our side.'],
  engine_unavailable: [503, "The account's engine did not answer. Check the account before you try again."],
} satisfies Record<string, Answer>;

type ErrorCode = keyof typeof ANSWERS;
export const ERROR_CODES = Object.keys(ANSWERS);

interface Details {
  fields?: FieldProblems;
  /** When whatever stands in the way ends. */
  until?: string;
  status?: number;
}

/** Throw one from a route to answer with its code's status and sentence. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: Details = {},
  ) {
    const [status, message] = ANSWERS[code];
    super(message);
    this.status = details.status ?? status;
  }

  toBody(): ApiErrorBody {
    const { code, details } = this;
    const message = details.until ? `${this.message} This lasts until ${details.until}.` : this.message;
    if (!details.fields) return { code, message };

    const fields = Object.entries(details.fields).map(([path, problem]) => [path, FIELD_PROBLEMS[problem]]);
    return {
      code,
      message: [message, ...fields.map((field) => field.join(': '))].join(' '),
      fields: Object.fromEntries(fields),
      fieldCodes: details.fields,
    };
  }
}

export function valueOrThrow<Value>(outcome: Outcome<Value>): Value {
  if (outcome.ok) return outcome.value;
  throw new ApiError(outcome.code, { fields: outcome.fields, until: outcome.until });
}
