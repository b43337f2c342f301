import { eq, sql } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../../db/client';
import { blindSinceOf, recordEvents, type NewEvent } from '../../db/events';
import { accounts, accountStates } from '../../db/schema/accounts';
import { exitPlans, ruleSets } from '../../db/schema/guarding';
import type { AccountUpdate } from '../../domain/socket';
import { describeError } from '../../server/log';
import type { BrokerSymbol } from '../broker';
import { ClaimLost, type Claim } from '../fleet/claims';
import { DEAL_WINDOW_MS, type GuardRecords } from '../guard/contract';
import type { GuardMemory, GuardSetup } from '../guard/guard';
import { loadRecentDeals, recordLedger } from '../history';

/** What a guard starts from, and how its steps are stored. */

/** A long outage can pile up more events than one statement has parameters for. */
const EVENTS_PER_STATEMENT = 500;

export type StepRecords = Omit<GuardRecords, 'events'> & { events: NewEvent[] };

/** The columns of `accounts` that follow a running account. */
export type AccountRow = Pick<typeof accounts.$inferSelect, 'currency' | 'startBalance' | 'historyImport'>;

/** The account as it stood after the last step of a batch. */
export interface AccountState {
  /** Null leaves the stored memory and view as they are. */
  guard: { memoryJson: string; liveJson: string } | null;
  row: AccountRow;
  symbols: ReadonlyMap<string, BrokerSymbol>;
  openPositionIds: string[];
}

export interface Batch extends AccountState {
  id: string;
  steps: Partial<StepRecords>[];
  rowChanges: Partial<AccountRow> | null;
}

export interface BatchOutcome {
  /** What to publish once the batch is known to be stored. A commit may have gone through though its try failed. */
  updates?: AccountUpdate[];
  failure?: 'claim_lost' | object;
}

export type StoredGuard = Pick<GuardSetup, 'memory' | 'deals' | 'blindSince' | 'wasDisconnected'> & {
  row: AccountRow;
};

export async function loadGuard(db: Database, accountId: string): Promise<StoredGuard> {
  const { currency, startBalance, historyImport } = accounts;
  const [stored] = await db
    .select({ memory: accountStates.memory, currency, startBalance, historyImport })
    .from(accounts)
    .leftJoin(accountStates, eq(accountStates.accountId, accounts.id))
    .where(eq(accounts.id, accountId));
  if (!stored) throw new ClaimLost();
  const { memory, ...row } = stored;
  return {
    row,
    memory: memory as GuardMemory | null,
    deals: await loadRecentDeals(db, accountId, Date.now() - DEAL_WINDOW_MS),
    blindSince: await blindSinceOf(db, accountId),
  };
}

/** Locks the account's row, so that no other engine can claim it before this transaction ends. */
const stillOurs = ({ accountId, epoch }: Claim) =>
  sql`select id from accounts where id = ${accountId} and epoch = ${epoch} for no key update`;

/** A transaction that only the account's owner can commit. The row's lock makes it take turns with the batches. */
export const writeUnder = <Value>(db: Database, claim: Claim, work: (tx: Transaction) => Promise<Value>) =>
  db.transaction(async (tx) => {
    const { rowCount } = await tx.execute(stillOurs(claim));
    if (rowCount === 0) throw new ClaimLost();
    return work(tx);
  });

/** Checks the epoch and stores the memory in one statement. False if this batch has been stored already. */
async function saveState(db: Queryable, claim: Claim, { id, guard }: Batch): Promise<boolean> {
  const save = guard
    ? sql`insert into account_states (account_id, batch_id, memory, live)
        select id, ${id}, ${guard.memoryJson}, ${guard.liveJson} from ours
        on conflict (account_id) do update
        set batch_id = excluded.batch_id, memory = excluded.memory, live = excluded.live, saved_at = now()`
    : sql`update account_states set batch_id = ${id} from ours`;
  const { rows } = await db.execute<{ fresh: boolean }>(sql`
    with ours as (${stillOurs(claim)}),
    saved as (${save} where account_states.account_id = ${claim.accountId} and account_states.batch_id <> ${id} returning 1)
    select exists (select from saved) as fresh from ours`);
  if (!rows[0]) throw new ClaimLost();
  return rows[0].fresh;
}

const hasRecords = ({ steps, rowChanges }: Batch): boolean =>
  rowChanges !== null || steps.some((step) => Object.values(step).some((list) => list.length > 0));

/** Answers with what to publish once the transaction has committed. */
async function saveRecords(tx: Transaction, accountId: string, batch: Batch): Promise<AccountUpdate[]> {
  const all = <Item>(list: (step: Partial<StepRecords>) => Item[] | undefined) =>
    batch.steps.flatMap((step) => list(step) ?? []);
  const updates: AccountUpdate[] = [];

  if (batch.rowChanges) await tx.update(accounts).set(batch.rowChanges).where(eq(accounts.id, accountId));
  const historyImport = batch.rowChanges?.historyImport;
  if (historyImport) updates.push({ type: 'import', historyImport });

  for (const ruleSet of all((step) => step.ruleSets)) {
    await tx.insert(ruleSets).values({ id: ruleSet.id, accountId, version: ruleSet.version, ruleSet });
    updates.push({ type: 'rules', rules: ruleSet });
  }

  const latestPlans = new Map(all((step) => step.plans).map((plan) => [plan.id, plan]));
  for (const [id, plan] of latestPlans) {
    const current = { status: plan.status, plan };
    await tx
      .insert(exitPlans)
      .values({ id, accountId, createdAt: new Date(plan.createdAt), ...current })
      .onConflictDoUpdate({ target: exitPlans.id, set: current });
    updates.push({ type: 'plan', plan });
  }

  const ledger = {
    deals: [...new Map(all((step) => step.deals).map((deal) => [deal.ticket, deal])).values()],
    fills: all((step) => step.fills),
    excursions: all((step) => step.excursions),
  };
  if (Object.values(ledger).some((list) => list.length > 0)) {
    const symbolOf = (name: string) => batch.symbols.get(name);
    const tradesChanged = await recordLedger(tx, accountId, ledger, symbolOf, batch.openPositionIds);
    if (tradesChanged) updates.push({ type: 'trades_changed' });
  }

  const unsaved = all((step) => step.events);
  while (unsaved.length > 0) {
    const saved = await recordEvents(tx, accountId, unsaved.splice(0, EVENTS_PER_STATEMENT));
    for (const event of saved) updates.push({ type: 'event', event });
  }
  return updates;
}

/** One try. A batch that has been stored already is left as it is. */
export async function storeBatch(db: Database, claim: Claim, batch: Batch): Promise<BatchOutcome> {
  const outcome: BatchOutcome = {};
  const saveAll = async (tx: Transaction) => {
    if (await saveState(tx, claim, batch)) outcome.updates = await saveRecords(tx, claim.accountId, batch);
  };
  try {
    await (hasRecords(batch) ? db.transaction(saveAll) : saveState(db, claim, batch));
  } catch (error) {
    outcome.failure = error instanceof ClaimLost ? 'claim_lost' : describeError(error);
  }
  return outcome;
}
