import { randomBytes, randomUUID } from 'node:crypto';
import { openDatabase } from '../../db/client';
import { eventually } from '../../dev/clients/eventually';
import { httpClient } from '../../dev/clients/http';
import { startMailInbox } from '../../dev/mail';
import { startPushService } from '../../dev/push';
import { clientsOf } from '../../e2e/support/clients';
import { createTestDatabase } from '../../test/database';
import { readApiSettings } from '../settings';

export const newEmail = () => `${randomUUID()}@holdline.test`;

/** Copies of the API in this process, on real PostgreSQL, mail and push servers, with no engine. */
export async function startApiAlone(env = {}) {
  const [database, inbox, pushService] = await Promise.all([
    createTestDatabase(),
    startMailInbox(),
    startPushService(),
  ]);
  // Expo's SDK reads its address when it is first loaded.
  process.env.EXPO_BASE_URL = pushService.url;
  const { startApi } = require('../start');

  const running = [];
  async function addApi(own = {}) {
    const settings = readApiSettings({
      DATABASE_URL: database.url,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ENGINE_SECRET: randomBytes(32).toString('base64url'),
      PORT: '0',
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Holdline <alerts@holdline.test>',
      IP_RATE_LIMIT: '0',
      ...env,
      ...own,
    });
    const api = await startApi(settings);
    running.push(api);
    return api.url;
  }

  const url = await addApi();
  const db = openDatabase(database.url, () => undefined);
  const [guest, mail, push] = [`${url}/api`, inbox.url, pushService.url].map((base) => httpClient(base));
  const mailTo = (email) => mail.get(`/messages?to=${encodeURIComponent(email)}`);

  return {
    url,
    databaseUrl: database.url,
    db,
    guest,
    mail,
    push,
    mailTo,
    addApi,
    stopFirstApi: () => running.shift().stop(),
    signUp: clientsOf({ apiUrl: url }).signUp,
    query: async (text, values) => (await db.$client.query(text, values)).rows,

    async codeFor(email, language) {
      const before = (await mailTo(email)).length;
      await guest.post('/auth/code', { email, language });
      await eventually(async () => (await mailTo(email)).length > before);
      return /\d{6}/.exec((await mailTo(email))[0].text)[0];
    },

    async stop() {
      await Promise.all(running.map((api) => api.stop()));
      await Promise.all([db.$client.end(), inbox.stop(), pushService.stop()]);
      await database.drop();
    },
  };
}
