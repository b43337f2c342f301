import { sql } from 'drizzle-orm';
import type { Language } from '../domain/auth';
import type { Queryable } from './client';

/** The background jobs, which the API runs. A payload holds ids, never a code or a token. */
export interface JobPayloads {
  send_code: { email: string; language?: Language };
  mail_alert: { eventId: string };
  /** Queues one `push_alert` for each of the owner's phones, so that a retry reaches none of them twice. */
  push_alerts: { eventId: string };
  push_alert: { eventId: string; deviceId: string };
  push_receipt: { eventId: string; deviceId: string; ticketId: string };
  all_clear: { eventId: string };
}
export type JobName = keyof JobPayloads;

interface JobOptions {
  /** A job replaces a waiting one that has the same key. */
  key?: string;
  delaySeconds?: number;
  maxAttempts?: number;
}

export async function queueJob<Name extends JobName>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  { key, delaySeconds = 0, maxAttempts }: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      job_key => ${key ?? null},
      run_at => now() + make_interval(secs => ${delaySeconds}),
      max_attempts => ${maxAttempts ?? null}
    )`);
}

/** True if a job with this key was still waiting, and so will never run. */
export async function cancelJob(db: Queryable, key: string): Promise<boolean> {
  const { rowCount } = await db.execute(
    sql`select from graphile_worker.remove_job(${key}) where id is not null and locked_at is null`,
  );
  return rowCount === 1;
}
