import { dehydrate, hydrate, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod';
import { accountSchema } from '../../domain/account';
import { userSchema, type User } from '../../domain/auth';
import { exitPlanSchema } from '../../domain/plans/schema';
import { ruleSetSchema } from '../../domain/rules';
import type { Stores } from '../stores';

const SAVE_EVERY_MS = 3_000;
const MOST_LISTS = 12;

const storage = createMMKV({ id: 'holdline.cache' });

// Checked on the way in, because another version of the app may have written it.
const lastStateSchema = z.object({
  asOf: z.number(),
  accounts: z.array(accountSchema),
  rules: z.record(z.string(), ruleSetSchema.nullable()),
  plans: z.record(z.string(), z.array(exitPlanSchema)),
});

const read = (key: string) => JSON.parse(storage.getString(key) ?? '{}');
const write = (key: string, value: unknown) => storage.set(key, JSON.stringify(value));

/** The first page of each list that asks to be kept, the most recently read first. */
function firstPagesOf(queryClient: QueryClient) {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
    serializeData: ({ pages, pageParams }: InfiniteData<unknown>) => ({
      pages: pages.slice(0, 1),
      pageParams: pageParams.slice(0, 1),
    }),
  });
  const toReadAgain = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_LISTS)
    .map((query) => ({ ...query, state: { ...query.state, ...toReadAgain } }));
}

/** The last known state, kept on the device for the next launch. */
export function createOfflineCache(stores: Stores, queryClient: QueryClient) {
  function save() {
    const { user } = stores.session.getState();
    if (!user) return;
    const { ids, byId } = stores.accounts.getState();
    write('user', user);
    write('state', {
      asOf: stores.connection.getState().asOf,
      accounts: ids?.map((id) => byId[id]),
      rules: stores.rules.getState().byAccount,
      plans: stores.plans.getState().byAccount,
    });
    write('lists', { queries: firstPagesOf(queryClient) });
  }

  /** Fills the stores, and says whose state it was. */
  function restore(): User | null {
    const last = lastStateSchema.safeParse(read('state')).data;
    if (last) {
      stores.connection.setState({ asOf: last.asOf });
      stores.accounts.getState().putList(last.accounts, last.asOf);
      stores.rules.setState({ byAccount: last.rules });
      stores.plans.setState({ byAccount: last.plans });
      hydrate(queryClient, read('lists'), { defaultOptions: { queries: { gcTime: Infinity } } });
    }
    return userSchema.safeParse(read('user')).data ?? null;
  }

  /** Saves a few seconds after a change, however many follow it, and when the app is left. */
  function keepSaving(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const saveIfChanged = () => {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      save();
    };
    const noteChange = () => {
      timer ??= setTimeout(saveIfChanged, SAVE_EVERY_MS);
    };
    const sources = [...Object.values(stores), queryClient.getQueryCache()];
    const unsubscribes = sources.map((source) => source.subscribe(noteChange));
    const appState = AppState.addEventListener('change', saveIfChanged);
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      appState.remove();
      saveIfChanged();
    };
  }

  return { save, restore, keepSaving, clear: () => storage.clearAll() };
}
