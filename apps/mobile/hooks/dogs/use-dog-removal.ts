import { dogsApi } from '@dos/core/api/dogs';
import { useApiMutation, type ApiMutation } from '@/hooks/api/use-api';
import { useIfStillShown } from '@/hooks/ui/use-if-still-shown';
import { editCachedPages } from '@/lib/api/cache';
import { discardDraft } from '@/stores/dogs/drafts';

export function useDogRemoval(onRemoved: () => void): ApiMutation<typeof dogsApi.remove> {
  const leaveScreen = useIfStillShown(onRemoved);
  return useApiMutation(dogsApi.remove, {
    onSuccess: (_, { params: { id } }) => {
      leaveScreen();
      editCachedPages(dogsApi.mine, (dogs) => dogs.filter((dog) => dog.id !== id));
      discardDraft(id);
    },
  });
}
