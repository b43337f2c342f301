import type { Page } from '@playwright/test';

/** The controls of the plan screens, by the names that a screen reader gives them. */
export function planPage(page: Page) {
  const control = (role) => (name: string) => page.getByRole(role, { name, exact: true });
  const [button, field, toggle] = ['button', 'textbox', 'switch'].map(control);
  const distance = (level: string) => field(`${level}: Distance from entry`);
  const share = (level: string) => field(`${level}: Close`);

  async function fillLevels(kind: 'Take-profit' | 'Stop-loss', ...levels: [pips: string, pct: string][]) {
    for (const [index, [pips, pct]] of levels.entries()) {
      if (index > 0) await button(`Add ${kind.toLowerCase()}`).click();
      await distance(`${kind} ${index + 1}`).fill(pips);
      await share(`${kind} ${index + 1}`).fill(pct);
    }
  }

  return {
    ...{ button, field, toggle, distance, share, fillLevels },
    card: (name: string) => page.getByRole('group', { name, exact: true }),
    ladder: page.getByRole('list', { name: 'Price ladder' }).getByRole('listitem'),
    save: () => button('Save plan').click(),
    async chooseSymbol(name: string) {
      await button('Symbol').click();
      await field('Search').fill(name.slice(0, 3).toLowerCase());
      await page.getByRole('radio', { name }).click();
    },
    async typeTrail(pips: string, activation: string) {
      await toggle('Trailing stop').click();
      await field('Trail distance').fill(pips);
      await field('Activation').fill(activation);
    },
  };
}
