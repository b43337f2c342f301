import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { accountLiveSchema, type Account } from '../../domain/account';

const STREAMED_FIELDS = [...accountLiveSchema.keyof().options, 'historyImport'] as const;

interface AccountsState {
  /** Null until the list is known. */
  ids: string[] | null;
  byId: Record<string, Account>;
  /** When the socket last spoke of each account that it is streaming. */
  streamedAt: Record<string, number>;

  /** `putList` and `put` take answers to HTTP requests that were sent at `askedAt`. */
  putList(accounts: Account[], askedAt: number): void;
  put(account: Account, askedAt: number): void;
  remove(id: string): void;

  putSnapshot(account: Account): void;
  putStreamed(id: string, changes: Partial<Account>): void;
  endStreams(): void;
}

/** Whatever an update leaves unchanged keeps its identity, so that its components are not redrawn. */
export const createAccountsStore = () =>
  createStore<AccountsState>()((set, get) => {
    /** An answer can be overtaken by the socket, whose figures are then the newer ones. */
    function reconciled(answer: Account, askedAt: number): Account {
      const known = get().byId[answer.id];
      const overtaken = known && (get().streamedAt[answer.id] ?? 0) > askedAt;
      const streamed = overtaken && Object.fromEntries(STREAMED_FIELDS.map((field) => [field, known[field]]));
      return replaceEqualDeep(known, { ...answer, ...streamed });
    }

    function changed(id: string, changes: Partial<Account>): AccountsState['byId'] {
      const { byId } = get();
      const known = byId[id];
      return known ? { ...byId, [id]: replaceEqualDeep(known, { ...known, ...changes }) } : byId;
    }

    const heardOf = (id: string) => ({ ...get().streamedAt, [id]: Date.now() });

    return {
      ids: null,
      byId: {},
      streamedAt: {},

      putList(accounts, askedAt) {
        const ids = accounts.map(({ id }) => id);
        set({
          ids: replaceEqualDeep(get().ids, ids),
          byId: Object.fromEntries(accounts.map((account) => [account.id, reconciled(account, askedAt)])),
        });
      },

      put: (account, askedAt) =>
        set(({ ids, byId }) => ({
          ids: ids?.includes(account.id) ? ids : [...(ids ?? []), account.id],
          byId: { ...byId, [account.id]: reconciled(account, askedAt) },
        })),

      remove: (id) =>
        set(({ ids, byId: { [id]: removed, ...byId } }) => ({
          ids: ids && ids.filter((other) => other !== id),
          byId,
        })),

      putSnapshot: (account) => set({ byId: changed(account.id, account), streamedAt: heardOf(account.id) }),

      putStreamed(id, changes) {
        if (id in get().streamedAt) set({ byId: changed(id, changes), streamedAt: heardOf(id) });
      },

      endStreams: () => set({ streamedAt: {} }),
    };
  });
