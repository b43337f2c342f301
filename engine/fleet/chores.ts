import type { Connections } from '../runtime/connections';
import type { EngineContext } from '../runtime/context';
import type { Roster } from '../runtime/roster';
import { endAbandonedConnects, misplacedClaims, stillGuarded } from './claims';

/** Tidying that can wait a few seconds, and is simply tried again if it fails. */
export async function doChores(
  context: EngineContext,
  roster: Roster,
  connections: Connections,
): Promise<void> {
  const { db, lanes, lease, log, settings } = context;
  try {
    roster.admitNewTraders();
    await lanes.accounts(() => endAbandonedConnects(db, lease.claimant));
    for (const { accountId } of await lanes.accounts(() => misplacedClaims(db, settings.id))) {
      const runner = roster.runner(accountId);
      if (runner) roster.handOver(runner);
    }
    await sweepTerminals(context, roster, connections);
  } catch (error) {
    log.warn({ err: error }, 'Could not tidy up');
  }
}

/** A folder can hold a login, so it goes once its account is deleted, disconnected or failed, wherever that was. */
async function sweepTerminals(
  context: EngineContext,
  roster: Roster,
  connections: Connections,
): Promise<void> {
  const { db, lanes, log, terminals } = context;
  const isInUse = (id: string) =>
    roster.has(id) ||
    [...connections.sessions, ...roster.all().map(({ session }) => session)].some(
      ({ terminalId }) => terminalId === id,
    );

  const idle = (await terminals.accountIds()).filter((id) => !isInUse(id));
  if (idle.length === 0) return;
  const guarded = await lanes.accounts(() => stillGuarded(db, idle));
  for (const id of idle) {
    if (guarded.has(id) || isInUse(id)) continue;
    await roster
      .change(id, () => terminals.remove(id))
      .catch((error) => log.warn({ err: error, accountId: id }, "Could not remove a terminal's folder"));
  }
}
