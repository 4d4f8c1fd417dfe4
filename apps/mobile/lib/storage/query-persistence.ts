import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { queryClient } from '@/lib/api/query-client';
import { readShelf, shelfPrefix } from './account-rows';
import { parseStored } from './json';
import { joinRows, splitIntoRows } from './row-parts';

// Android allows 6 MB in all, and a browser about 5. The cache leaves room for what cannot be
// fetched again.
const CACHE_BYTES = 4_000_000;
const UNPINNED_BYTES = 2_000_000;
const STORED_PAGES = 5;

/** By path. A reply whose path is not here comes back unchecked. */
export type ReplyShapes = ReadonlyMap<unknown, z.ZodType | undefined>;

const cachedQuery = z.object({
  version: z.literal(1),
  queryKey: z.array(z.unknown()).readonly(),
  updatedAt: z.number(),
  isPinned: z.boolean(),
  data: z.unknown(),
});
type CachedQuery = z.output<typeof cachedQuery>;

const storedPages = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function isPaged(queryKey: QueryKey): boolean {
  return queryKey.at(-1) === 'pages';
}

/** Undefined for a row that is damaged, or that today's screens could not show. */
function readRow(queryHash: string, json: string, shapes: ReplyShapes): CachedQuery | undefined {
  const row = cachedQuery.safeParse(parseStored(json)).data;
  if (!row || hashKey(row.queryKey) !== queryHash) return undefined;
  const reply = shapes.get(row.queryKey[0]) ?? cachedQuery.shape.data;
  const paged = isPaged(row.queryKey) ? storedPages.safeParse(row.data).data : undefined;
  const replies = (isPaged(row.queryKey) ? paged?.pages : [row.data])?.map(
    (one) => reply.safeParse(one).data,
  );
  if (!replies || replies.includes(undefined)) return undefined;
  return { ...row, data: paged ? { ...paged, pages: replies } : replies[0] };
}

function rowOf({ queryKey, state, meta }: Query): CachedQuery {
  const paged = isPaged(queryKey) ? (state.data as InfiniteData<unknown>) : null;
  const isPinned = meta?.retention === 'always';
  return {
    version: 1,
    queryKey,
    updatedAt: state.dataUpdatedAt,
    isPinned,
    data:
      paged && !isPinned
        ? {
            pages: paged.pages.slice(0, STORED_PAGES),
            pageParams: paged.pageParams.slice(0, STORED_PAGES),
          }
        : state.data,
  };
}

const useUnkeptHashes = create<Record<string, boolean>>(() => ({}));

/** False while the phone has no room for this reply. */
export function useIsKeptOnPhone(queryKey: QueryKey): boolean {
  return useUnkeptHashes((unkept) => !unkept[hashKey(queryKey)]);
}

interface Stored {
  rowKeys: string[];
  bytes: number;
  isPinned: boolean;
}

const bytesOf = (json: string): number => new TextEncoder().encode(json).length;

/** Loads an account's cached replies and mirrors later ones to disk, until the result is called. */
export async function persistQueries(userId: string, shapes: ReplyShapes): Promise<() => void> {
  const prefix = shelfPrefix(userId, 'cache');
  const cache = queryClient.getQueryCache();
  /** Oldest first. */
  const stored = new Map<string, Stored>();
  const lastWritten = new WeakMap<Query, unknown>();
  useUnkeptHashes.setState({}, true);

  function remove(key: string, except: string[] = []): void {
    const rowKeys = stored.get(key)?.rowKeys.filter((rowKey) => !except.includes(rowKey));
    stored.delete(key);
    if (rowKeys?.length) void AsyncStorage.multiRemove(rowKeys);
  }

  function totalBytes(ofPinned: boolean): number {
    return [...stored.values()]
      .filter(({ isPinned }) => isPinned === ofPinned)
      .reduce((sum, { bytes }) => sum + bytes, 0);
  }

  function evict(): void {
    let excess = totalBytes(false) - Math.min(UNPINNED_BYTES, CACHE_BYTES - totalBytes(true));
    for (const [key, { bytes, isPinned }] of stored) {
      if (excess <= 0) break;
      if (isPinned) continue;
      excess -= bytes;
      remove(key);
    }
  }

  /** Resolves with whether the reply is now on the phone. */
  async function write(key: string, row: CachedQuery): Promise<boolean> {
    const json = JSON.stringify(row);
    const rows = splitIntoRows(key, json);
    const rowKeys = rows.map(([rowKey]) => rowKey);
    const entry = { rowKeys, bytes: bytesOf(json), isPinned: row.isPinned };
    remove(key, rowKeys);
    stored.set(key, entry);
    if (row.isPinned && totalBytes(true) > CACHE_BYTES) remove(key);
    evict();
    // On a full disk an outdated row is worse than none.
    if (stored.has(key)) await AsyncStorage.multiSet(rows).catch(() => remove(key));
    return stored.has(key);
  }

  const restored = joinRows(await readShelf(prefix)).flatMap(({ key, json, rowKeys }) => {
    const row = readRow(key.slice(prefix.length), json, shapes);
    if (!row) void AsyncStorage.multiRemove(rowKeys);
    return row ? [{ key, row, rowKeys, bytes: bytesOf(json) }] : [];
  });
  for (const { key, row, ...place } of restored.sort((a, b) => a.row.updatedAt - b.row.updatedAt)) {
    const meta = { retention: row.isPinned ? 'always' : 'recent' } as const;
    const query = cache.build(queryClient, { queryKey: row.queryKey, meta });
    query.setData(row.data, { updatedAt: row.updatedAt, manual: true });
    // Anything may have changed while the app was closed.
    query.invalidate();
    lastWritten.set(query, query.state.data);
    stored.set(key, { ...place, isPinned: row.isPinned });
  }
  evict();

  return cache.subscribe((event) => {
    const query = event.query as Query;
    const data = event.type === 'removed' ? undefined : query.state.data;
    const key = prefix + query.queryHash;
    const retention = query.meta?.retention;
    // A reply can be cached before the screen that pins it has asked for it.
    const isNewlyPinned = retention === 'always' && stored.get(key)?.isPinned === false;
    if (retention === 'never' || (data === lastWritten.get(query) && !isNewlyPinned)) return;
    lastWritten.set(query, data);
    if (data === undefined) return remove(key);
    void write(key, rowOf(query)).then((isKept) => {
      if (retention === 'always') useUnkeptHashes.setState({ [query.queryHash]: !isKept });
    });
  });
}
