import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const folder = process.env.MARKET_DATA_DIR;

/** Reports a skip when there is no recorded data. Read the data inside a test, not beside it. */
export const describeWithMarketData = folder ? describe : describe.skip;

export const marketDataPath = (...parts) => path.resolve(folder, ...parts);

export const readMarketJson = (...parts) => JSON.parse(readFileSync(marketDataPath(...parts), 'utf8'));

export function readRecordedTicks(file) {
  const [, ...rows] = gunzipSync(readFileSync(marketDataPath('ticks', file)))
    .toString()
    .trim()
    .split('\n');
  return rows.map((row) => {
    const [time, bid, ask] = row.split(',').map(Number);
    return { time, bid, ask };
  });
}
