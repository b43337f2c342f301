import { FAKE_BROKER, FAKE_LOGIN } from '../../dev/app/fake/fixtures';
import { localEntitlement } from '../../dev/app/localEntitlement';
import { expect, test } from '../support/browser';

test('the production bundle holds none of the stand-ins or test logins', async ({ request }) => {
  const read = async (path: string) => (await request.get(path)).text();
  const scripts = [...(await read('/')).matchAll(/<script[^>]* src="([^"]+)"/g)];
  const bundle = (await Promise.all(scripts.map(([, path]) => read(path)))).join('\n');

  const { plan } = await localEntitlement.getEntitlement();
  const devOnly = [FAKE_LOGIN.password, FAKE_BROKER.password, FAKE_BROKER.server, plan, 'holdline.test'];
  expect(bundle.includes('Connect your first account')).toBe(true);
  expect(devOnly.filter((marker) => bundle.includes(marker))).toEqual([]);
});
