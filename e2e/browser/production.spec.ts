import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { deploy } from '../system/production/deployment';

test('the production API, built with no dev/, serves the web app and signs a user up', async ({ page }) => {
  const deployment = await deploy();
  try {
    const faults = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    const { url } = await deployment.startApi({ WEB_DIR: path.resolve(process.env.WEB_DIR) });

    await page.goto(`${url}/sign-up`);
    await page.getByLabel('E-mail').fill('first@example.test');
    await page.getByLabel('Password', { exact: true }).fill('a long first phrase');
    const opened = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
    await page.keyboard.press('Enter');

    await expect(page.getByText('Connect your first account')).toBeVisible();
    await opened;
    expect(faults).toEqual([]);
  } finally {
    await deployment.remove();
  }
});

test("the web build knows none of the servers' secret settings", () => {
  const files = readdirSync(process.env.WEB_DIR, { recursive: true, withFileTypes: true }).filter((each) =>
    each.isFile(),
  );
  const secret =
    /ENGINE_SECRET|CREDENTIAL_KEYS|DATABASE_URL|SMTP_URL|EXPO_ACCESS_TOKEN|(postgres|smtps?):\/\//;
  const telling = files.filter((file) =>
    secret.test(readFileSync(path.join(file.parentPath, file.name), 'latin1')),
  );

  expect(files.map(({ name }) => name)).toContain('index.html');
  expect(telling).toEqual([]);
});
