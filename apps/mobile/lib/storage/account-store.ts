import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { showToast } from '@/lib/toast';
import { readShelf, shelfPrefix } from './account-rows';
import { onWriteFromOtherTab } from './other-tabs';
import { readState, type StoredShape, type Versioned } from './stored-state';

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
export function createAccountStore<State extends Versioned>({
  name,
  ...shape
}: StoredShape<State> & { name: string }): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => shape.initial);
  let key: string | null = null;

  function load({ prefix, rows }: ReturnType<typeof useShelf.getState>): void {
    key = null;
    const json = rows.get(`${prefix}${name}`);
    const stored = json === undefined ? undefined : readState(shape, json);
    // Damaged, or written by a later release: keep a copy rather than save over it.
    if (json !== undefined && !stored?.isWhole) write(`${prefix}${name}.unreadable`, json);
    useStore.setState(stored?.state ?? shape.initial, true);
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
