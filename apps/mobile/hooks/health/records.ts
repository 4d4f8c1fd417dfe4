import { carersApi } from '@dos/core/api/carers';
import type { Page } from '@dos/core/api/common';
import { dogsApi, isCaredFor, type Dog } from '@dos/core/api/dogs';
import { healthApi, type HealthEntry } from '@dos/core/api/health';
import type { Query, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { discardQueries, keyOf, queriesOf } from '@/lib/api/cache';
import { editQuery } from '@/lib/api/cache-news';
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

/** Puts an acknowledged entry in the cached record or, given null, takes it out. */
export function cacheEntry(dogId: string, entryId: string, entry: HealthEntry | null): void {
  for (const query of queriesOf(healthApi.list, { params: { id: dogId } })) {
    editQuery(query, (entries) =>
      (entries as HealthEntry[]).filter(({ id }) => id !== entryId).concat(entry ?? []),
    );
  }
}

/** Drops what only a carer may see of every dog but these. */
export function forgetDogsExcept(dogIds: string[]): void {
  const isLost = ({ queryKey: [path, input], state: { data } }: Query): boolean =>
    data !== undefined &&
    (path !== dogsApi.read.path || isCaredFor(data as Dog)) &&
    !dogIds.includes((input as { params: { id: string } }).params.id);
  const reads = [healthApi.list, carersApi.list, dogsApi.read];
  discardQueries(reads.flatMap((read) => queriesOf(read)).filter(isLost));
}
