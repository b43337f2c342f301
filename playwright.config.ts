import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './e2e/support/chromium';

// Workers load this file again and inherit the value, so runs side by side each keep their own results.
process.env.BROWSER_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e/browser',
  outputDir: `test-results/${process.env.BROWSER_RUN}`,
  globalSetup: './e2e/support/browserSetup.ts',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    colorScheme: 'dark',
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
