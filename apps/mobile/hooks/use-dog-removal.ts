import { dogsApi } from '@dos/core/api/dogs';
import { editCachedPages } from '@/lib/api/cache';
import { discardDraft } from '@/stores/dog-drafts';
import { useApiMutation, type ApiMutation } from './use-api';

export function useDogRemoval(onRemoved: () => void): ApiMutation<typeof dogsApi.remove> {
  return useApiMutation(dogsApi.remove, {
    refreshes: [dogsApi.mine, dogsApi.read],
    onSuccess: (_, { params: { id } }) => {
      onRemoved();
      editCachedPages(dogsApi.mine, (dogs) => dogs.filter((dog) => dog.id !== id));
      discardDraft(id);
    },
  });
}
