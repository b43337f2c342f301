import { startStack } from '.';
import { webBuild } from './webBuild';

/** One stack serves every browser test. Each test has a trader of its own, so none sees another's data. */
export default async function startSharedStack() {
  const web = await webBuild();
  const stack = await startStack({
    webDir: web.folder,
    onOutput: ({ name }, line) => console.log(`[${name}] ${line}`),
    env: { LOG_LEVEL: 'error' },
  });
  const { apiUrl, brokerUrl, databaseUrl, mailUrl, pushUrl } = stack;
  process.env.WEB_DIR = web.folder;
  process.env.SHARED_STACK = JSON.stringify({ apiUrl, brokerUrl, databaseUrl, mailUrl, pushUrl });
  return () => stack.stop().finally(web.remove);
}
