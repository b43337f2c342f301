import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

test('the production bundle is made of the app, the domain and packages, and of nothing from dev/', () => {
  const folder = process.env.WEB_DIR;
  const maps = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.js.map'));
  expect(maps, 'the export needs --source-maps').not.toEqual([]);

  const sources = maps.flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);
  // The bundler's own preludes have no path.
  const tops = new Set(
    sources.filter((source) => source.startsWith('/')).map((source) => source.split('/')[1]),
  );
  expect([...tops].sort()).toEqual(['App.tsx', 'domain', 'index.ts', 'node_modules', 'src']);
});
