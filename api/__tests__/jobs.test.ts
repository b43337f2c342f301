import pino from 'pino';
import { openDatabase } from '../../db/client';
import { queueJob } from '../../db/jobs';
import { eventually } from '../../dev/clients/eventually';
import { createTestDatabase } from '../../test/database';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { runningJobs } from '../jobs';
import { repeat } from '../repeat';

test('jobs go on, and can be stopped, after the result of one was lost with others under way', async () => {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const db = openDatabase(proxy.url, () => undefined);
  const log = pino({ level: 'silent' });
  const finish = {};
  const jobs = { mail_alert: ({ eventId }) => new Promise((resolve) => (finish[eventId] = resolve)) };
  const start = async (eventId) => {
    await queueJob(db, 'mail_alert', { eventId });
    await eventually(() => eventId in finish);
  };
  const queued = async () => (await db.$client.query('select from graphile_worker.jobs')).rowCount;
  const stopping = new AbortController();
  const running = repeat(runningJobs('mail', jobs, { urgentDb: db, log }), log, stopping.signal);

  try {
    const underWay = ['a', 'b', 'c', 'd'];
    await Promise.all(underWay.map(start));
    proxy.loseAnswerTo(/complete_job/);
    for (const eventId of underWay) {
      const before = await queued();
      finish[eventId]();
      await eventually(async () => (await queued()) < before);
    }

    await start('later');
    finish.later();
    stopping.abort();
    await running;
    await eventually(async () => (await queued()) === 0);
  } finally {
    stopping.abort();
    await proxy.close();
    await Promise.all([db.$client.end(), database.drop()]);
  }
});
