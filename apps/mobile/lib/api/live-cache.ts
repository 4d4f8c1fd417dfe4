import type { Endpoint } from '@dos/core/api/endpoint';
import { keyOf, refresh } from './cache';
import { queryClient } from './query-client';

// A reply that is already on its way may be older than what the app has just learnt.

/** Like `refresh`, but it also starts a first fetch over. */
export async function refreshFromNow(...endpoints: Endpoint[]): Promise<void> {
  const distinct = [...new Set(endpoints)];
  await Promise.all(distinct.map((e) => queryClient.cancelQueries({ queryKey: keyOf(e) })));
  await refresh(...distinct);
}

/** Edits the cache now, and again after each of these reads that is under way. */
export function editThroughFetches(endpoints: Endpoint[], edit: () => void): void {
  edit();
  for (const endpoint of endpoints) {
    const filter = { queryKey: keyOf(endpoint), fetchStatus: 'fetching' } as const;
    for (const query of queryClient.getQueryCache().findAll(filter)) {
      query.promise?.then(edit, () => undefined);
    }
  }
}
