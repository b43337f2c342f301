import type { z } from 'zod';
import type { Account, accountChangesSchema, ConnectInput } from '../../domain/account';
import type { Page } from '../../domain/envelopes';
import type { correctionsSchema, rearmSchema } from '../../domain/firm/schema';
import type { RulesPreview } from '../../domain/rules';
import type { Stores } from '../stores';
import type { Http } from './http';

// The server gives a login 60 s, and its verdict should arrive before we give up.
const BROKER_LOGIN = { timeoutMs: 70_000 };

export function createAccountService(http: Http, stores: Stores) {
  async function keep(request: Promise<Account>): Promise<Account> {
    const askedAt = Date.now();
    const account = await request;
    stores.accounts.getState().put(account, askedAt);
    return account;
  }

  return {
    async list(): Promise<Account[]> {
      const accounts: Account[] = [];
      let cursor: string | null = null;
      do {
        const page: Page<Account> = await http.get('/accounts', { cursor, limit: 200 });
        accounts.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return accounts;
    },

    servers: (q: string, signal?: AbortSignal) =>
      http.get<{ items: { name: string }[] }>('/servers', { q }, { signal }),

    connect: (input: ConnectInput) => keep(http.post('/accounts', input, BROKER_LOGIN)),
    /** Without a password the engine uses the one that it holds. */
    reconnect: (id: string, password?: string) =>
      keep(http.post(`/accounts/${id}/reconnect`, { password }, BROKER_LOGIN)),
    disconnect: (id: string) => keep(http.post(`/accounts/${id}/disconnect`)),
    update: (id: string, changes: z.input<typeof accountChangesSchema>) =>
      keep(http.patch(`/accounts/${id}`, changes)),

    flatten: (id: string) => keep(http.post(`/accounts/${id}/flatten`)),
    pause: (id: string) => keep(http.post(`/accounts/${id}/pause`)),
    resume: (id: string) => keep(http.post(`/accounts/${id}/resume`)),
    lockOut: (id: string, until: string) => keep(http.post(`/accounts/${id}/lockout`, { until })),
    rearm: (id: string, body: z.input<typeof rearmSchema>) => keep(http.post(`/accounts/${id}/rearm`, body)),
    correct: (id: string, body: z.input<typeof correctionsSchema>) =>
      keep(http.post(`/accounts/${id}/corrections`, body)),
    previewCorrections: (id: string, body: z.input<typeof correctionsSchema>, signal?: AbortSignal) =>
      http.post<RulesPreview>(`/accounts/${id}/corrections/preview`, body, { signal }),

    async remove(id: string) {
      await http.delete(`/accounts/${id}`);
      stores.accounts.getState().remove(id);
    },
  };
}
