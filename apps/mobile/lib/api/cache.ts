import type { Page } from '@dos/core/api/common';
import type { Endpoint, RequestOf, ResponseOf } from '@dos/core/api/endpoint';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { editQuery, refreshQuery } from './cache-news';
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

export function queriesOf<E extends Endpoint>(endpoint: E, input?: Partial<RequestOf<E>>): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: keyOf(endpoint, input) });
}

export async function refreshQueries(queries: Query[]): Promise<void> {
  await Promise.all([...new Set(queries)].map(refreshQuery));
}

/** Fetches again what is on screen now, and the rest when it is next shown. Writes need no call. */
export function refresh(...endpoints: Endpoint[]): Promise<void> {
  return refreshQueries(endpoints.flatMap((endpoint) => queriesOf(endpoint)));
}

/** Like a refresh, for replies so wrong that they must not be shown in the meantime. */
export function discardQueries(queries: Query[]): void {
  if (queries.length === 0) return;
  const predicate = (query: Query): boolean => queries.includes(query);
  // A reset alone would put a closed screen's query back to its initial data.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  void queryClient.resetQueries({ predicate });
}

export function cacheReply<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  reply: ResponseOf<E>,
): void {
  const queryKey = keyOf(endpoint, input);
  queryClient.setQueryData(queryKey, reply);
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query) editQuery(query as Query, () => reply);
}

/** Edits every cached reply of an endpoint that returns one record. */
export function editCachedReplies<E extends Endpoint>(
  endpoint: E,
  edit: (reply: ResponseOf<E>) => ResponseOf<E>,
): void {
  for (const query of queriesOf(endpoint)) editQuery(query, (data) => edit(data as ResponseOf<E>));
}

export function isListing(data: unknown): data is Listing<object> {
  return typeof data === 'object' && data !== null && ('pages' in data || 'nextCursor' in data);
}

export function itemsOf<Item>(data: Listing<Item>): Item[] {
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

export function withEditedItems<Item>(
  data: Listing<Item>,
  edit: (items: Item[], index: number) => Item[],
): Listing<Item> {
  const editPage = (page: Page<Item>, index: number): Page<Item> => ({
    ...page,
    items: edit(page.items, index),
  });
  return 'pages' in data ? { ...data, pages: data.pages.map(editPage) } : editPage(data, 0);
}

/** Edits every cached page of a list endpoint. `index` is 0 for a list's first page. */
export function editCachedPages<E extends Endpoint>(
  endpoint: E,
  edit: (items: ItemOf<E>[], index: number) => ItemOf<E>[],
  input?: Partial<RequestOf<E>>,
): void {
  for (const query of queriesOf(endpoint, input)) {
    editQuery(query, (data) => withEditedItems(data as Listing<ItemOf<E>>, edit));
  }
}

/** All cached items of a list endpoint, freshest list first, so a detail screen opens at once. */
export function cachedItems<E extends Endpoint>(endpoint: E): ItemOf<E>[] {
  return queriesOf(endpoint)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state: { data } }) => (data ? itemsOf(data as Listing<ItemOf<E>>) : []));
}
