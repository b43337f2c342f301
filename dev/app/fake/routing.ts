import type { z } from 'zod';
import type { Page } from '../../../domain/envelopes';
import { problemCodeOf } from '../../../domain/problems';
import { ApiError } from '../../../src/services/apiError';
import type { ApiRequest, Query } from '../../../src/services/types';

interface Call {
  query: Query;
  body: unknown;
}

/** Handlers by `METHOD /path/:param`. The path's parameters follow the call, in order. */
export type Routes = Record<string, (call: Call, ...params: string[]) => unknown>;

export function answer(routes: Routes, { method, path, query = {}, body }: ApiRequest): unknown {
  for (const [route, handle] of Object.entries(routes)) {
    const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${path}`);
    if (match) return handle({ query, body }, ...match.slice(1).map(decodeURIComponent));
  }
  throw new ApiError(404, 'not_found');
}

/** Checks input with the real API's schema, and refuses it as the real API would. */
export function checked<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => [path.join('.'), problemCodeOf(message)]);
  throw new ApiError(422, 'invalid_input', Object.fromEntries(problems));
}

export function pageFrom<Item extends { id: string }>(all: Item[], { cursor, limit }: Query): Page<Item> {
  const rest = all.slice(all.findIndex(({ id }) => id === cursor) + 1);
  const items = rest.slice(0, Number(limit ?? 50));
  return { items, nextCursor: items.length < rest.length ? (items.at(-1)?.id ?? null) : null };
}
