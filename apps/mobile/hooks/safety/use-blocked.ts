import { safetyApi, type BlockedPerson, type ClosedChat } from '@dos/core/api/safety';
import {
  useApiMutation,
  useApiPages,
  type ApiMutation,
  type PagedQuery,
} from '@/hooks/api/use-api';
import { editCachedPages } from '@/lib/api/cache';

export function useBlockedPeople(): PagedQuery<BlockedPerson> {
  return useApiPages(safetyApi.blocked, { query: {} });
}

export function useClosedChats(): PagedQuery<ClosedChat> {
  return useApiPages(safetyApi.closedChats, { query: {} }, { retention: 'never', staleTime: 0 });
}

export function useUnblock(): ApiMutation<typeof safetyApi.unblock> {
  return useApiMutation(safetyApi.unblock, {
    onSuccess: (_reply, { params }) => {
      editCachedPages(safetyApi.blocked, (people) =>
        people.filter(({ id }) => id !== params.userId),
      );
    },
  });
}
