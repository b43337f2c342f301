import { z } from 'zod';
import type { Queryable } from '../db/client';
import { brokerServers } from '../db/schema/fleet';
import { pageOf } from '../domain/envelopes';
import type { Routes } from './context';
import { searchQuery } from './http/schemas';
import { searchPage } from './search';

const readCatalogue = (db: Queryable) => db.select({ name: brokerServers.name }).from(brokerServers);

const bare = (name: string) => name.toLowerCase().replace(/\s/g, '');

/** A name that the catalogue lacks stays as typed, for the engine to refuse. */
export async function catalogueSpelling(db: Queryable, typed: string): Promise<string> {
  return (await readCatalogue(db)).find(({ name }) => bare(name) === bare(typed))?.name ?? typed;
}

export const serverRoutes: Routes = async (app, { db }) => {
  app.get(
    '/servers',
    {
      schema: {
        tags: ['accounts'],
        summary: 'Search the broker servers that Holdline can reach',
        querystring: searchQuery,
        response: { 200: pageOf(z.object({ name: z.string() })) },
      },
    },
    async ({ query }) => searchPage(await readCatalogue(db), query),
  );
};
