import { z } from 'zod';
import { MINUTE_MS } from './duration';
import { id, optionalInput, spelledInput, textInput, wholeInput } from './fields';
import { TIMEFRAMES, type Timeframe } from './market';
import { problem } from './problems';

export const TIMEFRAME_MS: Record<Timeframe, number> = {
  M1: MINUTE_MS,
  M5: 5 * MINUTE_MS,
  M15: 15 * MINUTE_MS,
  H1: 60 * MINUTE_MS,
  H4: 240 * MINUTE_MS,
  D1: 1440 * MINUTE_MS,
};

export const timeframeNamed = (text: string): Timeframe | null =>
  TIMEFRAMES.find((name) => name === text.trim().toUpperCase()) ?? null;

const MAX_CANDLES_A_PAGE = 5_000;

export const candleQuerySchema = z.object({
  symbol: textInput(40),
  tf: spelledInput(timeframeNamed, 'invalid').meta({ enum: TIMEFRAMES }),
  accountId: optionalInput(id).describe("Without it, the user's first account that has the symbol"),
  cursor: optionalInput(z.iso.datetime({ offset: true, error: problem('invalid') })).describe(
    'The last `nextCursor`, or any ISO 8601 time: gives the candles that opened before it',
  ),
  limit: wholeInput(1, MAX_CANDLES_A_PAGE, 'limit_range')
    .default(500)
    .describe('Up to 5,000; 500 if left out'),
});
