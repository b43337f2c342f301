import type { Account } from '../../domain/account';
import type { SignedIn } from '../../domain/auth';
import { brokerAccount } from '../clients/brokerAccount';
import { readUntil } from '../clients/eventually';
import { httpClient, type HttpClient } from '../clients/http';
import { codeMailedTo } from '../clients/inbox';
import { DEMO_ACCOUNTS, type DemoAccount } from './accounts';
import { inventHistory } from './history';

export const TEST_LOGIN = { email: 'demo@holdline.test', password: 'holdline-demo' };

async function openAtBroker(brokerUrl: string, { terms, habits }: DemoAccount) {
  const broker = httpClient(brokerUrl);
  const known = await broker.request('GET', `/accounts/${terms.login}?last=1`);
  if (!known.ok)
    await broker.post('/accounts', { ...terms, ...inventHistory(terms, habits, Date.now()), market: true });
  return brokerAccount(brokerUrl, terms.login, terms.investorPassword ?? terms.password);
}

async function signIn(apiUrl: string, mailUrl: string): Promise<HttpClient> {
  const visitor = httpClient(`${apiUrl}/api`);
  const known = await visitor.request<SignedIn>('POST', '/auth/sign-in', TEST_LOGIN);
  const { token, user } = known.ok ? known.body : await visitor.post<SignedIn>('/auth/sign-up', TEST_LOGIN);
  const api = httpClient(`${apiUrl}/api`, token);
  if (!user.emailConfirmed) {
    // Alerts are mailed only to a confirmed address.
    await visitor.post('/auth/code', { email: user.email });
    await api.post('/auth/confirm-email', { code: await codeMailedTo(mailUrl, user.email) });
  }
  return api;
}

/** Sets the test login up through the same calls that a trader would make. It adds only what is missing. */
export async function seedTestLogin(apiUrl: string, brokerUrl: string, mailUrl: string): Promise<void> {
  const api = await signIn(apiUrl, mailUrl);
  const { items: connected } = await api.get<{ items: Account[] }>('/accounts');
  const finishing: (() => Promise<void>)[] = [];

  // One after another, so that the dashboard lists them in this order.
  for (const demo of DEMO_ACCOUNTS) {
    const sim = await openAtBroker(brokerUrl, demo);
    const { server, login, password } = sim;
    const form = {
      server,
      login,
      password,
      label: demo.terms.name,
      kind: demo.kind,
      startBalance: demo.terms.balance,
    };
    const { id, status } =
      connected.find((account) => account.login === login) ?? (await api.post<Account>('/accounts', form));
    if (status !== 'connected') continue;

    const until = (test: (account: Account) => unknown) =>
      readUntil(() => api.get<Account>(`/accounts/${id}`), test);
    finishing.push(async () => {
      const { rulesVersion } = await until(({ protection }) => protection !== 'blind');
      if (rulesVersion === null) await api.put(`/accounts/${id}/rules`, demo.rules);
      const { lockState, positions } = await until(({ lossLimits }) => lossLimits.length > 0);
      if (lockState === 'active' && positions.length === 0) await demo.stage?.({ api, sim, until });
    });
  }
  await Promise.all(finishing.map((finish) => finish()));
}
