import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readUntil } from '../../../dev/clients/eventually';
import { startMailInbox } from '../../../dev/mail';
import { createTestDatabase } from '../../../test/database';

const PRODUCT = ['package.json', 'api', 'db', 'domain', 'engine', 'server'];

const NPM_ENV = { PATH: process.env.PATH, HOME: process.env.HOME, npm_config_update_notifier: 'false' };

const newSecret = () => randomBytes(32).toString('base64url');

/** The servers as an operator builds and starts them, in a copy of the project that has no dev/. */
export async function deploy() {
  const [folder, database, inbox] = await Promise.all([
    mkdtemp(path.join(tmpdir(), 'holdline-')),
    createTestDatabase(),
    startMailInbox(),
  ]);
  const inFolder = (...parts) => path.join(folder, ...parts);
  await Promise.all(PRODUCT.map((name) => cp(name, inFolder(name), { recursive: true })));
  await symlink(path.resolve('node_modules'), inFolder('node_modules'));
  // The engine checks at start that its terminal template is there. No account connects, so none is run.
  await mkdir(inFolder('template', 'config'), { recursive: true });
  await Promise.all(
    ['terminal64.exe', 'config/servers.dat'].map((name) => writeFile(inFolder('template', name), '')),
  );

  const secrets = {
    ENGINE_SECRET: newSecret(),
    CREDENTIAL_KEYS: `first:${newSecret()}`,
    DATABASE_URL: database.url,
  };
  const settings = {
    ...secrets,
    PORT: '0',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'alerts@holdline.test',
    ENGINE_PORT: '0',
    MT5_SERVERS: 'Broker-Live',
    MT5_TEMPLATE_DIR: inFolder('template'),
    MT5_TERMINALS_DIR: inFolder('terminals'),
  };

  const running = new Set();
  function npmRun(script, changes = {}) {
    const env = { ...NPM_ENV, ...settings, ...changes };
    // In a process group of its own, so that a signal reaches the server behind npm.
    const child = spawn('npm', ['run', '--silent', script], { cwd: folder, env, detached: true });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    const run = {
      exit: once(child, 'close').then(([code]) => (running.delete(run), { code, output })),
      printed: async (pattern) =>
        pattern.exec(
          await readUntil(
            async () => output,
            (text) => pattern.test(text),
          ),
        )[1],
      stop: () => (process.kill(-child.pid, 'SIGTERM'), run.exit),
    };
    running.add(run);
    return run;
  }

  async function remove() {
    await Promise.all([...running].map((run) => run.stop()));
    await Promise.all([inbox.stop(), database.drop(), rm(folder, { recursive: true })]);
  }

  const build = await npmRun('build:server').exit;
  if (build.code !== 0) {
    await remove();
    throw new Error(build.output);
  }

  return {
    inFolder,
    secrets,
    npmRun,
    remove,
    async startApi(changes) {
      const run = npmRun('start:api', changes);
      return { ...run, url: await run.printed(/listening at (http:[^"]+)/) };
    },
  };
}
