import { LRUCache } from 'lru-cache';
import type { BidBar } from './candle';

const FIELDS = ['time', 'open', 'high', 'low', 'close'] as const;
const MAX_BYTES = 16 * 1024 * 1024;
/** A new reading of the broker's clock moves every bar's time, so nothing is kept for long. */
const KEEP_MS = 10 * 60_000;

/** Shared by all of an engine's accounts. Packed numbers give the garbage collector nothing to walk. */
const packedBars = new LRUCache<string, Float64Array>({
  maxSize: MAX_BYTES,
  sizeCalculation: (packed) => packed.byteLength,
  ttl: KEEP_MS,
});

export function keepBars(key: string, bars: BidBar[]): void {
  packedBars.set(key, new Float64Array(bars.flatMap((bar) => FIELDS.map((field) => bar[field]))));
}

export function keptBars(key: string): BidBar[] | undefined {
  const packed = packedBars.get(key);
  if (!packed) return undefined;
  return Array.from({ length: packed.length / FIELDS.length }, (_, index) => {
    const [time = 0, open = 0, high = 0, low = 0, close = 0] = packed.subarray(index * FIELDS.length);
    return { time, open, high, low, close };
  });
}
