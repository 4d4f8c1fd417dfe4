import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { queryClient } from '@/lib/api/query-client';
import { readShelf, shelfPrefix } from './account-rows';
import { parseStored } from './json';

// Android allows about 2 MB a row and 6 MB in all. So each query has its own row, and the cache
// leaves room for what cannot be fetched again.
const BUDGET_CHARS = 2_000_000;
const ROW_BYTES = 1_900_000;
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

/** Loads an account's cached replies and mirrors later ones to disk, until the result is called. */
export async function persistQueries(userId: string, shapes: ReplyShapes): Promise<() => void> {
  const prefix = shelfPrefix(userId, 'cache');
  const cache = queryClient.getQueryCache();
  /** Sizes of the rows that may be evicted, oldest first. */
  const evictable = new Map<string, number>();
  const lastWritten = new WeakMap<Query, unknown>();

  function remove(key: string): void {
    evictable.delete(key);
    void AsyncStorage.removeItem(key);
  }

  function track(key: string, { isPinned }: CachedQuery, size: number): void {
    evictable.delete(key);
    if (!isPinned) evictable.set(key, size);
    let total = [...evictable.values()].reduce((sum, rowSize) => sum + rowSize, 0);
    for (const [oldest, oldestSize] of evictable) {
      if (total <= BUDGET_CHARS) break;
      total -= oldestSize;
      remove(oldest);
    }
  }

  const restored = [...(await readShelf(prefix))].flatMap(([key, json]) => {
    const row = readRow(key.slice(prefix.length), json, shapes);
    if (!row) remove(key);
    return row ? [{ key, row, size: json.length }] : [];
  });
  for (const { key, row, size } of restored.sort((a, b) => a.row.updatedAt - b.row.updatedAt)) {
    const meta = { retention: row.isPinned ? 'always' : 'recent' } as const;
    const query = cache.build(queryClient, { queryKey: row.queryKey, meta });
    query.setData(row.data, { updatedAt: row.updatedAt, manual: true });
    // Anything may have changed while the app was closed.
    query.invalidate();
    lastWritten.set(query, query.state.data);
    track(key, row, size);
  }

  return cache.subscribe((event) => {
    const query = event.query as Query;
    const data = event.type === 'removed' ? undefined : query.state.data;
    const key = prefix + query.queryHash;
    const retention = query.meta?.retention;
    // A reply can be cached before the screen that pins it has asked for it.
    const isNewlyPinned = retention === 'always' && evictable.has(key);
    if (retention === 'never' || (data === lastWritten.get(query) && !isNewlyPinned)) return;
    lastWritten.set(query, data);
    if (data === undefined) return remove(key);
    const row = rowOf(query);
    const json = JSON.stringify(row);
    // Android would store a larger row, and then fail every read that includes it.
    if (new TextEncoder().encode(json).length > ROW_BYTES) return remove(key);
    // On a full disk an outdated row is worse than none.
    AsyncStorage.setItem(key, json).catch(() => remove(key));
    track(key, row, json.length);
  });
}
