import type { FieldProblems } from './problems';

/** Why an engine would not do what it was asked. */
export type RefusalCode =
  | 'invalid_input'
  | 'not_found'
  | 'not_owner'
  | 'fleet_full'
  | 'invalid_credentials'
  | 'unknown_server'
  | 'timeout'
  | 'already_connected'
  | 'password_needed'
  | 'storage_unavailable'
  | 'broker_unavailable'
  | 'unknown_symbol'
  | 'watch_only'
  | 'locked'
  | 'not_locked'
  | 'committed'
  | 'no_rules'
  | 'rules_changed'
  | 'plan_finished'
  | 'too_many_plans';

export interface Refusal {
  ok: false;
  code: RefusalCode;
  fields?: FieldProblems;
  /** When the lock or commitment that stands in the way ends. */
  until?: string;
}

export type Outcome<Value> = { ok: true; value: Value } | Refusal;

export const succeed = <Value>(value: Value): Outcome<Value> => ({ ok: true, value });

export const refuse = (code: RefusalCode, details?: Pick<Refusal, 'fields' | 'until'>): Refusal => ({
  ok: false,
  code,
  ...details,
});
