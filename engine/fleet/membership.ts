import { randomUUID } from 'node:crypto';
import { and, eq, notExists, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { handedTo, LEASE_MS } from '../../db/fleet';
import { accounts } from '../../db/schema/accounts';
import { brokerServers, engines } from '../../db/schema/fleet';
import type { EngineSettings } from '../settings';

/** This process's row in `engines`. */
export class Membership {
  private readonly runId = randomUUID();

  constructor(
    private readonly db: Database,
    private readonly settings: EngineSettings,
  ) {}

  private get isOurRow() {
    return and(eq(engines.id, this.settings.id), eq(engines.runId, this.runId));
  }

  /** Also publishes the catalogue, which is every server that some engine knows. */
  async join(url: string): Promise<void> {
    const { id, capacity, reservedForUserId, servers } = this.settings;
    const row = { runId: this.runId, url, capacity, reservedForUserId, servers, heartbeatAt: sql`now()` };
    await this.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('holdline catalogue'))`);
      await tx
        .insert(engines)
        .values({ id, ...row })
        .onConflictDoUpdate({ target: engines.id, set: row });
      await tx
        .insert(brokerServers)
        .values(servers.map((name) => ({ name })))
        .onConflictDoNothing();
      const knownTo = tx
        .select()
        .from(engines)
        .where(sql`${brokerServers.name} = any(${engines.servers})`);
      await tx.delete(brokerServers).where(notExists(knownTo));
    });
  }

  /** False once a newer process has taken this engine's id. */
  async beat(): Promise<boolean> {
    const { rowCount } = await this.db.execute(
      sql`update engines set heartbeat_at = now() where ${this.isOurRow}`,
    );
    return rowCount === 1;
  }

  /** APIs send no more connects here, while the heartbeat keeps our accounts ours until each is stored. */
  async closeToNewAccounts(): Promise<void> {
    await this.db.update(engines).set({ capacity: 0 }).where(this.isOurRow);
  }

  /** The row stays, marked dead: its reservation and servers must outlast a restart. */
  async leave(): Promise<void> {
    await this.db.transaction(async (tx) => {
      const heartbeatAt = sql`now() - ${LEASE_MS} * interval '1 ms'`;
      const { rowCount } = await tx.update(engines).set({ heartbeatAt }).where(this.isOurRow);
      if (rowCount === 1)
        await tx.update(accounts).set(handedTo(null)).where(eq(accounts.engineId, this.settings.id));
    });
  }
}
