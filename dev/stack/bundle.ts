import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

/** Out of `dist/`, which holds nothing from `dev/`. */
const FOLDER = path.resolve('node_modules', '.cache', 'holdline');
const UNUSED_FOR_MS = 60 * 60_000;

function removeUnused(): void {
  for (const name of readdirSync(FOLDER)) {
    const file = path.join(FOLDER, name);
    const written = statSync(file, { throwIfNoEntry: false })?.mtimeMs;
    if (written && Date.now() - written > UNUSED_FOR_MS) rmSync(file, { force: true });
  }
}

/**
 * Compiles an entry point as the production build does, so that it starts and runs as fast. The file is named
 * by its content, so stacks that run side by side never replace each other's code.
 */
export async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    platform: 'node',
    packages: 'external',
    write: false,
    logLevel: 'silent',
  });
  const code = outputFiles[0]!.text;
  const hash = createHash('sha256').update(code).digest('hex').slice(0, 12);
  const file = path.join(FOLDER, `${path.parse(entry).name}-${hash}.cjs`);
  const draft = path.join(FOLDER, randomUUID());
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(draft, code);
  renameSync(draft, file);
  removeUnused();
  return file;
}
