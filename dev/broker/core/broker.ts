import { Account } from './account';
import { DAY, type Clock } from './clock';
import { DealType } from './records';
import { accountSetupSchema, readDeal, type AccountSetup } from './setup';

const TICKETS_AN_ACCOUNT = 1_000_000n;
/** Before today, whatever the reset time. */
const FUNDED_AGO = 2 * DAY;

/** A running terminal's login, which all of its bridges share. */
export interface Session {
  path: string;
  account: Account;
  password: string;
  /** UTC. */
  since: number;
}

/** The trade server and the terminals that are logged in to it. It does no I/O and owns no timer. */
export class Broker {
  readonly accounts = new Map<string, Account>();
  /** By the terminal's path, as is the server that its journal names for the last failed login. */
  readonly sessions = new Map<string, Session>();
  readonly failedLogins = new Map<string, string>();

  constructor(readonly clock: Clock) {}

  /** Opens an account from a body as `accountSetupSchema` reads it. With no history, a past deposit funds it. */
  openAccount(body: unknown): Account {
    const account = this.addAccount(accountSetupSchema.parse(body));
    if (account.deals.all.length === 0 && account.balance !== 0) {
      const deposit = { ticket: account.nextTicket(), type: DealType.Balance, profit: account.balance };
      account.deals.add(readDeal({ ...deposit, time_msc: account.time - FUNDED_AGO }));
    }
    return account;
  }

  /** Takes the place of any account with the same login. */
  addAccount(setup: AccountSetup): Account {
    const former = this.accounts.get(setup.login);
    const ticketsAbove = former?.lastTicket ?? BigInt(this.accounts.size + 10) * TICKETS_AN_ACCOUNT;
    const account = new Account(setup, this.clock, ticketsAbove);
    this.accounts.set(setup.login, account);
    former?.setFaults({ offline: true });
    return account;
  }
}
