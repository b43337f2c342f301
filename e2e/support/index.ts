import { startServers, type StackOptions } from '../../dev/stack/stack';
import { createTestDatabase } from '../../test/database';
import { clientsOf } from './clients';

export { eventually, readUntil } from '../../dev/clients/eventually';
export { traderAt } from './clients';

type Options = Pick<StackOptions, 'env' | 'engineEntry' | 'brokerEntry' | 'onOutput'> & { webDir?: string };

/** The whole system on a fresh database and free ports. */
export async function startStack({ webDir, env, ...options }: Options = {}) {
  const database = await createTestDatabase();
  const servers = await startServers({
    ...options,
    databaseUrl: database.url,
    env: { ...(webDir && { WEB_DIR: webDir }), ...env },
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const { api, broker, mail, push } = servers;
  return {
    ...servers,
    ...clientsOf({
      apiUrl: api.url,
      brokerUrl: broker.url,
      databaseUrl: database.url,
      mailUrl: mail.url,
      pushUrl: push.url,
    }),
    stop: () => servers.stop().finally(database.drop),
  };
}
