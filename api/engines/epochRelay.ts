import { and, gt, not } from 'drizzle-orm';
import { engineIsAlive, epochsOf } from '../../db/fleet';
import { engines as engineRows } from '../../db/schema/fleet';
import { within } from '../../server/within';
import type { ApiContext } from '../context';
import type { Chore } from '../repeat';

const ANSWER_MS = 1_000;

/** An engine that stops in good order gives up its capacity first. */
const hasVanished = and(not(engineIsAlive), gt(engineRows.capacity, 0));

/**
 * An engine with no heartbeat may only be cut off from PostgreSQL. It would go on closing by the old rules, on
 * accounts that have since moved, or been disconnected or deleted, unless it heard of that from us.
 */
export function epochRelay({ urgentDb: db, engines }: ApiContext): Chore {
  async function run() {
    const vanished = await db.select().from(engineRows).where(hasVanished);
    await Promise.allSettled(
      vanished.map(async ({ id: engineId, url }) => {
        const epochs = await epochsOf(db, engineId);
        await within(ANSWER_MS, engines.at(url).heedEpochs.mutate({ engineId, epochs }));
      }),
    );
  }
  return { name: 'relay epochs', restMs: 1_000, run };
}
