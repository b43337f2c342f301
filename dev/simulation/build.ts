import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import type { PlantedFault } from './plantedFaults';
import type * as Simulation from './simulate';

const GUARD = path.join(__dirname, '..', '..', 'engine', 'guard');

export async function sourceWith({ name, file, replace, by }: PlantedFault): Promise<string> {
  const parts = (await readFile(path.join(GUARD, file), 'utf8')).split(replace);
  if (parts.length !== 2) throw new Error(`"${name}" needs exactly one "${replace}" in ${file}`);
  return parts.join(by);
}

const planting = (fault: PlantedFault): Plugin => ({
  name: 'plant',
  setup: (bundler) =>
    bundler.onLoad({ filter: /\.ts$/ }, async (module) =>
      module.path === path.join(GUARD, fault.file)
        ? { contents: await sourceWith(fault), loader: 'ts' }
        : null,
    ),
});

/** Loads the simulation and the guard from a temporary bundle, which runs faster and can hold a planted fault. */
export async function loadSimulation(fault?: PlantedFault): Promise<typeof Simulation> {
  const folder = await mkdtemp(path.join(tmpdir(), 'holdline-simulation-'));
  const outfile = path.join(folder, 'simulation.cjs');
  try {
    await build({
      entryPoints: [path.join(__dirname, 'simulate.ts')],
      outfile,
      bundle: true,
      platform: 'node',
      sourcemap: 'inline',
      plugins: fault ? [planting(fault)] : [],
    });
    return createRequire(outfile)(outfile);
  } finally {
    await rm(folder, { recursive: true });
  }
}
