import { xoroshiro128plus } from 'pure-rand';

/** Numbers in (0, 1) that depend on the whole-number keys alone. */
export function seededRandom(...keys: number[]): () => number {
  // Neighbouring seeds start the generator off alike, so the keys are stirred first.
  const seed = keys.reduce((hash, key) => {
    const mixed = Math.imul(hash ^ key, 0x9e3779b1);
    return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  }, 1);
  const generator = xoroshiro128plus(seed);
  for (let skipped = 0; skipped < 4; skipped++) generator.unsafeNext();
  return () => ((generator.unsafeNext() >>> 0) + 0.5) / 2 ** 32;
}

/** Roughly normal, with a deviation of 1. */
export const bell = (random: () => number): number => (random() + random() + random() - 1.5) * 2;
