import { carersApi } from '@dos/core/api/carers';
import type { Page } from '@dos/core/api/common';
import { dogsApi, isCaredFor, type Dog } from '@dos/core/api/dogs';
import { healthApi, type HealthEntry } from '@dos/core/api/health';
import type { QueryFilters, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { keyOf } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';

const FRESH_MS = 10_000;

function recordKey(id: string): QueryKey {
  return keyOf(healthApi.list, { params: { id } });
}

/** Every page: reminders, the PDF and reading offline all need the whole record. */
async function fetchRecord(id: string, signal: AbortSignal): Promise<HealthEntry[]> {
  const entries: HealthEntry[] = [];
  let cursor: string | null = '';
  while (cursor !== null && !signal.aborted) {
    const page: Page<HealthEntry> = await request(healthApi.list, {
      params: { id },
      query: { cursor },
    });
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  return entries;
}

export function recordQuery(dogId: string): UseQueryOptions<HealthEntry[]> {
  return {
    queryKey: recordKey(dogId),
    queryFn: ({ signal }) => fetchRecord(dogId, signal),
    staleTime: FRESH_MS,
    meta: { retention: 'always' },
  };
}

export function cachedRecord(dogId: string): HealthEntry[] | undefined {
  return queryClient.getQueryData(recordKey(dogId));
}

export function refreshRecord(dogId: string): void {
  void queryClient.invalidateQueries({ queryKey: recordKey(dogId) });
}

/** Puts an acknowledged entry in the cached record or, given null, takes it out. */
export function cacheEntry(dogId: string, entryId: string, entry: HealthEntry | null): void {
  const queryKey = recordKey(dogId);
  const needsReading = queryClient.isFetching({ queryKey }) > 0 || !cachedRecord(dogId);
  // A read that began before the write would put the old state back.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<HealthEntry[]>(queryKey, (entries) =>
    entries?.filter(({ id }) => id !== entryId).concat(entry ?? []),
  );
  if (needsReading) refreshRecord(dogId);
}

/** Drops what only a carer may see of every dog but these. */
export function forgetDogsExcept(dogIds: string[]): void {
  for (const endpoint of [healthApi.list, carersApi.list, dogsApi.read]) {
    const lost: QueryFilters = {
      queryKey: keyOf(endpoint),
      predicate: ({ queryKey: [, input], state: { data } }) =>
        data !== undefined &&
        (endpoint !== dogsApi.read || isCaredFor(data as Dog)) &&
        !dogIds.includes((input as { params: { id: string } }).params.id),
    };
    queryClient.removeQueries({ ...lost, type: 'inactive' });
    void queryClient.resetQueries(lost);
  }
}
