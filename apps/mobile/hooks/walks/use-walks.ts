import { walksApi, type WalkPeriod, type WalkPreview } from '@dos/core/api/walks';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '@/hooks/api/use-api';

/** Walks end, and strangers open new ones, without any notification. */
const POLLED = { refetchInterval: 60_000 };

export function useMyWalkList(period: WalkPeriod): PagedQuery<WalkPreview> {
  return useApiPages(walksApi.mine, { query: { period } }, POLLED);
}

export function useOpenWalks(): PagedQuery<WalkPreview> {
  return useApiPages(walksApi.nearby, { query: {} }, POLLED);
}

export function useWalkQuery(id: string): ApiQuery<typeof walksApi.read> {
  // Only its participants hear of changes to a walk, so each visit fetches again.
  return useApiQuery(walksApi.read, { params: { id } }, { staleTime: 0 });
}
