import type { GuardEffects, GuardRecords } from './contract';

/** Collects the effects of one step. */
export class Outbox implements GuardEffects {
  orders: GuardEffects['orders'] = [];
  reads: GuardEffects['reads'] = [];
  records: GuardRecords | null = null;
  refusal: GuardEffects['refusal'] = null;

  /** Asks for the memory to be stored, with whatever is added to the answer. */
  record(): GuardRecords {
    return (this.records ??= { events: [], deals: [], fills: [], excursions: [], ruleSets: [], plans: [] });
  }
}
