import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/client';
import { oneTimeCodes, rateLimits, sessions } from '../db/schema/access';
import type { Chore } from './repeat';

export function housekeeping(db: Database): Chore {
  async function run() {
    // No job takes this long, so its API was killed. The queue alone would hold the alert for four hours.
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))`);
    await db.execute(sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
    await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, sql`now()`));
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  }
  return { name: 'housekeeping', restMs: 30_000, run };
}
