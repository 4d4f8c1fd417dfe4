import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { showToast } from '@/lib/toast';
import { readShelf, shelfPrefix } from './account-rows';
import { onWriteFromOtherTab } from './other-tabs';

interface Definition<State> {
  name: string;
  /**
   * Reads what any release wrote. Give the state a `version` literal, and when its shape changes
   * add the old shape to the schema with a transform to the new one.
   */
  schema: z.ZodType<State>;
  initial: State;
}

/** The signed-in account's rows as they were at sign-in. */
const useShelf = create<{ prefix: string | null; rows: Map<string, string> }>(() => ({
  prefix: null,
  rows: new Map(),
}));

export async function openAccountStores(userId: string): Promise<void> {
  const prefix = shelfPrefix(userId, 'store');
  useShelf.setState({ prefix, rows: await readShelf(prefix) });
}

export function closeAccountStores(): void {
  useShelf.setState(useShelf.getInitialState());
}

function write(key: string, json: string): void {
  AsyncStorage.setItem(key, json).catch(() =>
    showToast(t('common.storageFull'), { tone: 'error' }),
  );
}

/**
 * A zustand store of plain data that belongs to whoever is signed in. It is loaded before any
 * screen shows, saved on every change, kept through a 401 and erased at sign-out.
 */
export function createAccountStore<State extends object>({
  name,
  schema,
  initial,
}: Definition<State>): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => initial);
  let key: string | null = null;

  function load({ prefix, rows }: ReturnType<typeof useShelf.getState>): void {
    key = null;
    const json = rows.get(`${prefix}${name}`);
    const stored = json === undefined ? undefined : schema.safeParse(JSON.parse(json)).data;
    // Written by a later release: set it aside rather than save over it.
    if (json !== undefined && !stored) write(`${prefix}${name}.unreadable`, json);
    useStore.setState(stored ?? initial, true);
    key = prefix && prefix + name;
  }

  load(useShelf.getState());
  useShelf.subscribe(load);
  // Otherwise the next save here would wipe out what the other tab has queued.
  onWriteFromOtherTab((writtenKey, json) => {
    if (writtenKey === key) load({ ...useShelf.getState(), rows: new Map([[key, json]]) });
  });
  useStore.subscribe((state) => key && write(key, JSON.stringify(state)));
  return useStore;
}
