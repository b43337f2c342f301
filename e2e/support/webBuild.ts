import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

/** The production web export: the one that `WEB_DIR` names, or else a new one in a folder of this run's own. */
export async function webBuild(): Promise<{ folder: string; remove(): Promise<void> }> {
  if (process.env.WEB_DIR) return { folder: process.env.WEB_DIR, remove: async () => undefined };

  const folder = path.resolve('dist', `web-${randomUUID()}`);
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--source-maps', '--output-dir', folder],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', CI: '1' } },
  );
  return { folder, remove: () => rm(folder, { recursive: true }) };
}
