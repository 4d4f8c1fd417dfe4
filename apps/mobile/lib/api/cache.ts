import type { Page } from '@dos/core/api/common';
import type { Endpoint, RequestOf, ResponseOf } from '@dos/core/api/endpoint';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

export type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

type Listing<Item> = Page<Item> | InfiniteData<Page<Item>>;

/** Every query key is made here. A partial input matches all the queries that contain it. */
export function keyOf<E extends Endpoint>(
  endpoint: E,
  input: Partial<RequestOf<E>> = {},
): QueryKey {
  return [endpoint.path, input];
}

export function pagesKeyOf<E extends Endpoint>(endpoint: E, input: RequestOf<E>): QueryKey {
  return [...keyOf(endpoint, input), 'pages'];
}

/** Fetches again what is on screen now, and the rest when it is next shown. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map((e) => queryClient.invalidateQueries({ queryKey: keyOf(e) })));
}

/** Like `refresh`, for data so wrong that it must not be shown in the meantime. */
export async function discard(...endpoints: Endpoint[]): Promise<void> {
  // A reset alone would put a closed screen's query back to its initial data.
  for (const e of endpoints) queryClient.removeQueries({ queryKey: keyOf(e), type: 'inactive' });
  await Promise.all(endpoints.map((e) => queryClient.resetQueries({ queryKey: keyOf(e) })));
}

/** Resolves once the reads of these endpoints that have already begun are over. */
export async function readsUnderWay(...endpoints: Endpoint[]): Promise<void> {
  const queries = endpoints.flatMap((e) =>
    queryClient.getQueryCache().findAll({ queryKey: keyOf(e), fetchStatus: 'fetching' }),
  );
  await Promise.allSettled(queries.map(({ promise }) => promise));
}

export function cacheReply<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  reply: ResponseOf<E>,
): void {
  queryClient.setQueryData(keyOf(endpoint, input), reply);
}

/** Edits matching replies in place. An edit is no fetch, so each keeps its age and staleness. */
function editCached<Data>(queryKey: QueryKey, edit: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data === undefined) continue;
    queryClient.setQueryData(query.queryKey, edit(data as Data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

/** Edits every cached reply of an endpoint that returns one record. */
export function editCachedReplies<E extends Endpoint>(
  endpoint: E,
  edit: (reply: ResponseOf<E>) => ResponseOf<E>,
): void {
  editCached(keyOf(endpoint), edit);
}

/** Edits every cached page of a list endpoint. `index` is 0 for a list's first page. */
export function editCachedPages<E extends Endpoint>(
  endpoint: E,
  edit: (items: ItemOf<E>[], index: number) => ItemOf<E>[],
  input?: Partial<RequestOf<E>>,
): void {
  const editPage = (page: Page<ItemOf<E>>, index: number): Page<ItemOf<E>> => ({
    ...page,
    items: edit(page.items, index),
  });
  editCached<Listing<ItemOf<E>>>(keyOf(endpoint, input), (data) =>
    'pages' in data ? { ...data, pages: data.pages.map(editPage) } : editPage(data, 0),
  );
}

/** All cached items of a list endpoint, freshest list first, so a detail screen opens at once. */
export function cachedItems<E extends Endpoint>(endpoint: E): ItemOf<E>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: keyOf(endpoint) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Listing<ItemOf<E>> | undefined) ?? [])
    .flatMap((data) => ('pages' in data ? data.pages : data))
    .flatMap((page) => page.items);
}
