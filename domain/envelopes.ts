import { z } from 'zod';
import { optionalInput, textInput, wholeInput } from './fields';

export const pageQuerySchema = z.object({
  cursor: optionalInput(textInput(200)),
  limit: wholeInput(1, 200, 'limit_range').default(50),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('A sentence for each field path'),
  fieldCodes: z.record(z.string(), z.string()).optional().describe('A code for each field path'),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

export const errorEnvelopeSchema = z.object({ error: apiErrorSchema });
