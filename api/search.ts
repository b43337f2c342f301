import { z } from 'zod';
import type { Page } from '../domain/envelopes';
import { readCursor, toPage } from './http/paging';
import type { searchQuery } from './http/schemas';

/** Without case, spaces or punctuation, so that "eur/usd" finds EURUSD and "ftmo demo" finds FTMO-Demo. */
const fold = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** A page of the items that match: the exact name first, then by the start of it, any part, or description. */
export function searchPage<Item extends { name: string; description?: string }>(
  items: Item[],
  { q, cursor, limit }: z.output<typeof searchQuery>,
): Page<Item> {
  const sought = fold(q ?? '');
  const rankOf = (item: Item) => {
    const name = fold(item.name);
    const described = fold(item.description ?? '').includes(sought);
    return [name === sought, name.startsWith(sought), name.includes(sought), described].indexOf(true);
  };
  const matches = items
    .map((item) => ({ item, rank: rankOf(item) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.item.name.localeCompare(b.item.name))
    .map(({ item }) => item);

  const start = readCursor(cursor, z.int().min(0)) ?? 0;
  return toPage(matches.slice(start), limit, () => start + limit);
}
