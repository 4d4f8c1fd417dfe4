import { peopleApi } from '@dos/core/api/friends/people';
import { useApiQuery, type ApiQuery } from '@/hooks/api/use-api';

export function usePerson(id: string): ApiQuery<typeof peopleApi.read> {
  return useApiQuery(peopleApi.read, { params: { id } });
}
