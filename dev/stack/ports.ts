import { createServer } from 'node:http';
import { listen } from '../../server/listen';
import { SettingsError } from '../../server/settings';
import { eventually } from '../clients/eventually';

/** Time for the last run to finish stopping. */
const PATIENCE_MS = 10_000;

/** Rejects if the port is taken; for 0, picks one. */
export async function freePort(port: number): Promise<number> {
  const { url, close } = await listen(createServer(), '127.0.0.1', port);
  await close();
  return Number(new URL(url).port);
}

export async function requireFreePort(setting: string, port: number): Promise<void> {
  await eventually(() => freePort(port), PATIENCE_MS).catch(() => {
    throw new SettingsError(`Port ${port} is in use. Stop what is on it, or set ${setting} to another.`);
  });
}
