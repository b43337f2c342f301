import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readSettings, SettingsError, type Environment } from '../../server/settings';
import { filesOf } from './folder';

const folder = z.string().transform((name) => path.resolve(name));

function isWithin(inner: string, outer: string): boolean {
  const way = path.relative(outer, inner);
  return way.split(path.sep)[0] !== '..' && !path.isAbsolute(way);
}

const variables = z
  .object({
    MT5_TEMPLATE_DIR: folder,
    MT5_TERMINALS_DIR: folder.refine(
      (name) => !/\s/.test(name),
      'must have no spaces, or a terminal will not find its start-up file',
    ),
    MT5_PYTHON: z.string().default('python'),
  })
  .refine((env) => !isWithin(env.MT5_TERMINALS_DIR, env.MT5_TEMPLATE_DIR), {
    path: ['MT5_TERMINALS_DIR'],
    error: 'must lie outside MT5_TEMPLATE_DIR',
  });

export interface TerminalSettings {
  templateDir: string;
  terminalsDir: string;
  python: string;
}

export function readTerminalSettings(environment: Environment): TerminalSettings {
  const env = readSettings(variables, environment);
  const { program, servers } = filesOf(env.MT5_TEMPLATE_DIR);
  const missing = [program, servers].find((file) => !existsSync(file));
  if (missing) throw new SettingsError(`MT5_TEMPLATE_DIR: ${missing} is missing (see docs/engine-host.md)`);
  return { templateDir: env.MT5_TEMPLATE_DIR, terminalsDir: env.MT5_TERMINALS_DIR, python: env.MT5_PYTHON };
}
