import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../../../db/client';
import type { Account } from '../core/account';
import type { Broker } from '../core/broker';
import type { Deal, Order } from '../core/records';
import { restoreState, saveState, type SavedState } from '../core/saving';
import type { AccountTerms } from '../core/setup';
import type { SavedTape } from '../prices/tape';

/** Trades are written at once. A change of price alone can wait. */
const PRICES_EVERY_MS = 2_000;
const RETRY_MS = 1_000;

const SCHEMA = `
  create schema if not exists simulated_broker;
  create table if not exists simulated_broker.accounts (
    id serial, login text primary key, terms json not null, state json not null, tapes json);
  create table if not exists simulated_broker.history (
    id bigserial primary key,
    login text not null references simulated_broker.accounts on delete cascade,
    records json not null);
  create index if not exists history_login on simulated_broker.history (login)`;

const LOAD = `
  select terms, state, tapes,
    array(select records from simulated_broker.history where login = accounts.login order by id) as history
  from simulated_broker.accounts order by id`;

/** With `terms`, the account is new, and replaces any that had its login. */
const SAVE = `
  with former as (delete from simulated_broker.history where login = $1 and $2::json is not null),
  account as (
    insert into simulated_broker.accounts (login, terms, state) values ($1, coalesce($2::json, '{}'), $3)
    on conflict (login) do update set state = $3, terms = coalesce($2::json, accounts.terms),
      tapes = case when $2::json is null then accounts.tapes end)
  insert into simulated_broker.history (login, records) select $1, $4::json where $4::json is not null`;

interface History {
  deals: Deal[];
  orders: Order[];
}

interface Row {
  terms: AccountTerms;
  state: SavedState;
  tapes: Record<string, SavedTape> | null;
  history: History[];
}

function restore(broker: Broker, { terms, state, tapes, history }: Row): Account {
  const deals = new Map(history.flatMap((part) => part.deals).map((deal) => [deal.ticket, deal]));
  const pastOrders = history.flatMap((part) => part.orders);
  const account = broker.addAccount({ ...terms, deals: [...deals.values()], pastOrders });
  restoreState(account, state);
  for (const [symbol, tape] of Object.entries(tapes ?? {})) account.instrument(symbol).tape.load(tape);
  return account;
}

/** Keeps the broker's accounts in a schema of their own in Holdline's database, so that both last equally long. */
export async function openStore(databaseUrl: string, broker: Broker) {
  const pool = openDatabase(databaseUrl, () => undefined, { max: 1 }).$client;
  const unsaved = new Set<() => Promise<void>>();
  let saving: Promise<void> | null = null;

  async function saveUnsaved(): Promise<void> {
    for (const save of unsaved) {
      unsaved.delete(save);
      await save().catch(async () => {
        await sleep(RETRY_MS);
        unsaved.add(save);
      });
    }
    saving = null;
  }

  function follow(account: Account, isNew: boolean): void {
    const { login } = account.terms;
    const added: History = isNew
      ? { deals: [...account.deals.all], orders: [...account.pastOrders.all] }
      : { deals: [], orders: [] };
    let terms = isNew ? account.terms : null;
    let pricesDue = false;

    async function save(): Promise<void> {
      if (broker.accounts.get(login) !== account) return;
      const [deals, orders] = [added.deals.length, added.orders.length];
      const records = deals + orders > 0 ? JSON.stringify(added) : null;
      pricesDue = false;
      await pool.query(SAVE, [login, terms, JSON.stringify(saveState(account)), records]);
      added.deals.splice(0, deals);
      added.orders.splice(0, orders);
      terms = null;
    }
    function saveSoon(): void {
      unsaved.add(save);
      saving ??= saveUnsaved();
    }
    account.listeners.add({
      deal: (deal) => added.deals.push(deal),
      orderDone: (order) => added.orders.push(order),
      settled(changed) {
        // Not in this turn, which still has to tell the engine.
        if (changed) setImmediate(saveSoon);
        else if (!pricesDue) setTimeout(saveSoon, PRICES_EVERY_MS);
        pricesDue = true;
      },
    });
    if (isNew) saveSoon();
  }

  await pool.query(SCHEMA);
  for (const row of (await pool.query<Row>(LOAD)).rows) follow(restore(broker, row), false);

  return {
    add: (account: Account) => follow(account, true),
    async close(): Promise<void> {
      await saving;
      for (const account of broker.accounts.values()) {
        const tapes = [...account.instruments].map(([symbol, { tape }]) => [symbol, tape.save()] as const);
        if (tapes.every(([, tape]) => tape.minutes.length === 0)) continue;
        await pool.query('update simulated_broker.accounts set state = $2, tapes = $3 where login = $1', [
          account.terms.login,
          saveState(account),
          Object.fromEntries(tapes),
        ]);
      }
    },
  };
}
