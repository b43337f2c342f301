import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const folder = process.env.MARKET_DATA_DIR ?? '';

export const hasMarketData = folder !== '';

export const marketDataPath = (...parts: string[]) => path.resolve(folder, ...parts);

export const readMarketJson = (...parts: string[]) =>
  JSON.parse(readFileSync(marketDataPath(...parts), 'utf8'));

export function readRecordedTicks(file: string) {
  const [, ...rows] = gunzipSync(readFileSync(marketDataPath('ticks', file)))
    .toString()
    .trim()
    .split('\n');
  return rows.map((row) => {
    const [time, bid, ask] = row.split(',');
    return { time: Number(time), bid: Number(bid), ask: Number(ask) };
  });
}
