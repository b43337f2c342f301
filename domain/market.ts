import { z } from 'zod';
import { decimalText, isoTime } from './fields';

export const SIDES = ['buy', 'sell'] as const;
export type Side = (typeof SIDES)[number];

/** +1 where a rising price is a gain. */
export const directionOf = (side: Side): 1 | -1 => (side === 'buy' ? 1 : -1);

export const symbolSpecSchema = z.object({
  name: z.string(),
  description: z.string(),
  digits: z.number(),
  pipSize: decimalText,
  tickSize: decimalText,
  volumeMin: decimalText,
  volumeMax: decimalText,
  volumeStep: decimalText,
});
export type SymbolSpec = z.infer<typeof symbolSpecSchema>;

export const symbolDetailSchema = symbolSpecSchema.extend({
  bid: decimalText.nullable(),
  ask: decimalText.nullable(),
  moneyPerPrice: decimalText
    .nullable()
    .describe("What a move of 1.0 pays on one lot, in the account's currency"),
});
export type SymbolDetail = z.infer<typeof symbolDetailSchema>;

export const TIMEFRAMES = ['M1', 'M5', 'M15', 'H1', 'H4', 'D1'] as const;
export type Timeframe = (typeof TIMEFRAMES)[number];

export const candleSchema = z.object({
  time: isoTime,
  open: decimalText,
  high: decimalText,
  low: decimalText,
  close: decimalText,
});
export type Candle = z.infer<typeof candleSchema>;

export interface Quote {
  symbol: string;
  time: string;
  bid: string;
  ask: string;
  /** Every bid since the last quote message, by minute. */
  minutes: Candle[];
}
