import { safetyApi, type FormLimit } from '@dos/core/api/safety';
import { useApiQuery } from '@/hooks/api/use-api';

/** The server's words for a limit that the account is at, as of opening the screen. */
export function useReachedLimit(limit: FormLimit): string | undefined {
  const query = useApiQuery(safetyApi.reachedLimits, {}, { retention: 'never', staleTime: 0 });
  return query.isFetchedAfterMount ? query.data?.[limit] : undefined;
}
