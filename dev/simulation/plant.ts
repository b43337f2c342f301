import { loadSimulation } from './build';
import { PLANTED_FAULTS, type PlantedFault } from './plantedFaults';

const MOST_SEEDS = 15_000;

/** Only the check that the fault is meant for counts, so that each check is shown to work. */
async function findCatch(fault: PlantedFault): Promise<string | null> {
  const { simulate } = await loadSimulation(fault);
  for (let seed = 1; seed <= MOST_SEEDS; seed++) {
    const failure = await simulate(seed, new Map());
    if (failure?.check === fault.caughtBy) return `Caught at seed ${seed}: ${failure.message}`;
  }
  return null;
}

async function main(): Promise<void> {
  for (const fault of PLANTED_FAULTS) {
    const caught = await findCatch(fault);
    console.log(`${fault.name}\n  ${caught ?? `NOT CAUGHT in ${MOST_SEEDS} seeds`}`);
    if (!caught) process.exitCode = 1;
  }
}

void main();
