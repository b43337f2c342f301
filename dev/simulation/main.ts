import { parseArgs } from 'node:util';
import { z } from 'zod';
import { loadSimulation } from './build';
import { REQUIRED, type Counts } from './coverage';

const USAGE = 'Usage: npm run simulate -- [--seeds <count>] [--from <first seed>] | --replay <seed>';
const MOST_FAILURES = 20;

const whole = z
  .string()
  .regex(/^[1-9]\d{0,8}$/)
  .transform(Number);
const optionsSchema = z.strictObject({
  seeds: whole.default(300),
  from: whole.default(1),
  replay: whole.optional(),
});

async function replay(seed: number): Promise<boolean> {
  const { simulate } = await loadSimulation();
  const failure = await simulate(seed, new Map(), console.log);
  console.log(failure?.message ?? 'No violation.');
  return !failure;
}

async function run(from: number, seeds: number): Promise<boolean> {
  const { simulate, DAYS_A_SEED } = await loadSimulation();
  const counts: Counts = new Map();
  let [done, failures] = [0, 0];
  for (; done < seeds && failures < MOST_FAILURES; done++) {
    const seed = from + done;
    const failure = await simulate(seed, counts);
    if (!failure) continue;
    failures += 1;
    console.log(`Seed ${seed}: ${failure.message}\n  To trace it: npm run simulate -- --replay ${seed}`);
  }

  for (const [heading, names] of Object.entries(REQUIRED)) {
    console.log(heading);
    for (const name of names) console.log(`${String(counts.get(name) ?? 0).padStart(10)}  ${name}`);
  }
  const unmet = Object.values(REQUIRED)
    .flat()
    .filter((name) => !counts.has(name));
  if (unmet.length > 0) console.log(`Too few seeds to meet: ${unmet.join(', ')}`);
  const cpuSeconds = Math.round(process.cpuUsage().user / 1e6);
  console.log(
    `${done * DAYS_A_SEED} account-days, ${counts.get('step')} steps, ${failures} violations, ${cpuSeconds} s of CPU`,
  );
  return failures === 0 && unmet.length === 0;
}

async function main(): Promise<boolean> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    options: { seeds: text, from: text, replay: text },
    strict: false,
  });
  const { data: options } = optionsSchema.safeParse({ ...values });
  if (!options || positionals.length > 0) {
    console.error(USAGE);
    return false;
  }
  return options.replay ? replay(options.replay) : run(options.from, options.seeds);
}

void main().then((passed) => (process.exitCode = passed ? 0 : 1));
