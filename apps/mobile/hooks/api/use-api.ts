import type { Page } from '@dos/core/api/common';
import type { Endpoint, RequestOf, ResponseOf } from '@dos/core/api/endpoint';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { keyOf, pagesKeyOf, type ItemOf } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import type { Retention } from '@/lib/api/query-client';
import { showFailure } from '@/lib/toast';
import { useRefreshOnFocus } from './use-refresh-on-focus';

const FRESH_MS = 10_000;
const IN_MEMORY_MS = 60_000;

interface ReadOptions {
  enabled?: boolean;
  retention?: Retention;
  staleTime?: number;
  refetchInterval?: number | false;
  /** Sent with each request but left out of its key, so a saved reply outlives these values. */
  unkeyedQuery?: () => object;
}

interface QueryOptions<Data> extends ReadOptions {
  /** Shown at once, and offline, until the first reply arrives. */
  initialData?: () => Data | undefined;
  /** Keeps the last reply on screen while one for a new input loads. */
  keepPrevious?: boolean;
}

interface MutationOptions<E extends Endpoint> {
  onMutate?: (input: RequestOf<E>) => void;
  onSuccess?: (reply: ResponseOf<E>, input: RequestOf<E>) => unknown;
  /** Replaces the toast. */
  onError?: (error: Error, input: RequestOf<E>) => void;
}

export type ApiQuery<E extends Endpoint> = UseQueryResult<ResponseOf<E>>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
export type ApiMutation<E extends Endpoint> = UseMutationResult<ResponseOf<E>, Error, RequestOf<E>>;

function cachePolicy({
  retention = 'recent',
  ...rest
}: ReadOptions): Omit<ReadOptions, 'retention'> & { meta: QueryMeta; gcTime: number } {
  const gcTime = retention === 'never' ? IN_MEMORY_MS : Infinity;
  return { staleTime: FRESH_MS, ...rest, gcTime, meta: { retention } };
}

function withQuery<E extends Endpoint>(input: RequestOf<E>, more?: object): RequestOf<E> {
  return { ...input, query: { ...(input as { query?: object }).query, ...more } };
}

/** A record that moves between two requests, such as a dog whose owner did, can be on two pages. */
function allItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [(item as { id?: string }).id ?? item, item])).values()];
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { initialData, keepPrevious, unkeyedQuery, ...options }: QueryOptions<ResponseOf<E>> = {},
): ApiQuery<E> {
  const queryKey = keyOf(endpoint, input);
  useRefreshOnFocus(queryKey);
  return useQuery<unknown>({
    ...cachePolicy(options),
    queryKey,
    queryFn: () => request(endpoint, withQuery(input, unkeyedQuery?.())),
    initialData,
    initialDataUpdatedAt: 0,
    placeholderData: keepPrevious ? (previous: unknown) => previous : undefined,
  }) as ApiQuery<E>;
}

/** Reads a list page by page. `data` is the items so far. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { unkeyedQuery, ...options }: ReadOptions = {},
): PagedQuery<ItemOf<E>> {
  const queryKey = pagesKeyOf(endpoint, input);
  useRefreshOnFocus(queryKey);
  return useInfiniteQuery({
    ...cachePolicy(options),
    queryKey,
    queryFn: async ({ pageParam: cursor }) =>
      (await request(endpoint, withQuery(input, { ...unkeyedQuery?.(), cursor }))) as Page<
        ItemOf<E>
      >,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
  });
}

/** The reads that the write outdates are fetched again by themselves. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { onMutate, onSuccess, onError = showFailure }: MutationOptions<E> = {},
): ApiMutation<E> {
  return useMutation({
    mutationFn: (input: RequestOf<E>) => request(endpoint, input),
    onMutate,
    onError: (error, input) => onError(error, input),
    onSuccess: (reply, input) => onSuccess?.(reply, input),
  });
}
