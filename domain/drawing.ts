import { z } from 'zod';
import {
  choiceInput,
  decimalInput,
  decimalText,
  id,
  isoTime,
  optionalInput,
  textInput,
  wholeInput,
} from './fields';
import { problem } from './problems';

export const DRAWING_TOOLS = ['trend', 'hline', 'fib'] as const;
export type DrawingTool = (typeof DRAWING_TOOLS)[number];

export const POINTS_OF_TOOL: Record<DrawingTool, number> = { trend: 2, hline: 1, fib: 2 };

export const MAX_DRAWINGS_A_SYMBOL = 200;
export const MAX_DRAWINGS_A_USER = 5_000;

const pointSchema = z.object({ time: isoTime, price: decimalText });
export type DrawingPoint = z.infer<typeof pointSchema>;

export const drawingSchema = z.object({
  id,
  userId: id,
  symbol: z.string().describe('In capitals'),
  tool: z.enum(DRAWING_TOOLS),
  points: z.array(pointSchema),
  version: z.number().describe('Rises by one with each change, a deletion included'),
});
export type Drawing = z.infer<typeof drawingSchema>;

/** Drawings are kept under this spelling, so that letter case never hides one. */
export const drawingSymbolOf = (symbol: string): string => symbol.toUpperCase();

const drawingSymbolInput = textInput(40).transform(drawingSymbolOf);

export const drawingsQuerySchema = z.object({
  symbol: drawingSymbolInput,
  cursor: optionalInput(id),
  limit: wholeInput(1, MAX_DRAWINGS_A_SYMBOL, 'limit_range').default(MAX_DRAWINGS_A_SYMBOL),
});

const pointInput = z.object({
  time: z.iso
    .datetime({ offset: true, error: problem('invalid_date') })
    .transform((time) => new Date(time).toISOString()),
  // A line may be dragged below zero, and oil has traded there.
  price: decimalInput('price', () => null),
});

const changeSchema = z
  .object({
    id: id.toLowerCase().describe('Chosen by the client'),
    tool: choiceInput(DRAWING_TOOLS),
    points: z
      .array(pointInput)
      .max(2, problem('invalid'))
      .describe('One for `hline`; two for `trend` and `fib`'),
    version: z
      .int32()
      .min(0)
      .default(0)
      .describe('The version that was changed, as last read. Leave it out for a new drawing'),
    deleted: z.boolean().default(false),
  })
  .refine(({ tool, points }) => points.length === POINTS_OF_TOOL[tool], {
    path: ['points'],
    message: problem('invalid'),
  });
export type DrawingChange = z.infer<typeof changeSchema>;

export const drawingsSaveSchema = z.object({
  symbol: drawingSymbolInput,
  drawings: z
    .array(changeSchema)
    .max(2 * MAX_DRAWINGS_A_SYMBOL, problem('too_long'))
    .describe(
      'Only what changed. A drawing that is left out stays as it is; send it with `deleted` to delete it',
    ),
});
export type DrawingsSave = z.infer<typeof drawingsSaveSchema>;

export const drawingsSavedSchema = z.object({
  items: z.array(drawingSchema).describe("All of the symbol's drawings"),
  outdated: z.array(id).describe('Drawings left alone, because they have changed since the version given'),
});
export type DrawingsSaved = z.infer<typeof drawingsSavedSchema>;

export const samePoints = (a: DrawingPoint[], b: DrawingPoint[]): boolean =>
  a.length === b.length &&
  a.every(({ time, price }, index) => time === b[index]?.time && price === b[index].price);

/**
 * A change counts only if it was made to the version that is stored, so a stale client overwrites, deletes
 * and revives nothing. A change that has already been stored, as after a lost answer, is no conflict.
 */
export function mergeDrawings(stored: DrawingChange[], changes: DrawingChange[]) {
  const storedById = new Map(stored.map((drawing) => [drawing.id, drawing]));
  const changed = new Map<string, DrawingChange>();
  const outdated = new Set<string>();
  for (const change of changes) {
    const { id } = change;
    if (outdated.has(id)) continue;
    const current = changed.get(id) ?? storedById.get(id);
    const alike =
      current?.tool === change.tool &&
      current.deleted === change.deleted &&
      samePoints(current.points, change.points);
    if (alike) continue;
    // Whoever knows a stored drawing's id has seen its first version at least.
    const version = current ? Math.max(change.version, 1) : change.version;
    if (version === (current?.version ?? 0)) changed.set(id, { ...change, version: version + 1 });
    else outdated.add(id);
  }
  return { changed: [...changed.values()], outdated: [...outdated] };
}
