import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from './context';

const config = { public: true };
const tags = ['status'];
const response = { 200: z.object({ status: z.literal('ok') }) };
const OK = { status: 'ok' } as const;

export const statusRoutes: Routes = async (app, { db }) => {
  app.get('/health', { config, schema: { tags, summary: 'This process is running', response } }, () => OK);

  app.get(
    '/ready',
    { config, schema: { tags, summary: 'This process can reach the database', response } },
    async () => {
      await db.execute(sql`select`);
      return OK;
    },
  );

  app.get('/openapi.json', { config, schema: { tags, summary: 'This document' } }, () => app.swagger());
};
