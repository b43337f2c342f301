/** `held` is null where the run could not tell, as in a closed market. */
export interface Finding {
  held: boolean | null;
  detail: string;
}

export async function timed<Value>(work: () => Promise<Value>): Promise<{ value: Value; ms: number }> {
  const startedAt = performance.now();
  const value = await work();
  return { value, ms: performance.now() - startedAt };
}

export const inMs = (ms: number): string => `${ms.toFixed(ms < 10 ? 2 : 0)} ms`;

/** Prints each assumption as it is checked. */
export class Report {
  failures = 0;
  private readonly print: (line: string) => void;

  constructor(print: (line: string) => void) {
    this.print = print;
  }

  async check(assumption: string, examine: () => Promise<Finding>): Promise<boolean> {
    const { value, ms } = await timed(() =>
      examine().catch((error) => ({ held: false, detail: String(error) })),
    );
    const verdict = value.held === null ? 'unknown' : value.held ? 'held' : 'FAILED';
    if (value.held === false) this.failures += 1;
    this.print(`${verdict.padEnd(8)}${inMs(ms).padStart(9)}  ${assumption}: ${value.detail}`);
    return value.held === true;
  }
}
