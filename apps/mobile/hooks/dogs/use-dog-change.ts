import { dogsApi, type CaredDog } from '@dos/core/api/dogs';
import { editBetween } from '@dos/core/edits';
import { useApiMutation } from '@/hooks/api/use-api';
import { cacheReply, editCachedPages } from '@/lib/api/cache';

type Answers = Partial<
  Pick<CaredDog, 'temperament' | 'walkTimes' | 'pace' | 'isNeutered' | 'hasDied'>
>;

interface DogChange {
  change: (fields: Answers, onSaved?: () => void) => void;
  isPending: boolean;
}

/** Saves one answer at once, outside the editor and its draft. */
export function useDogChange(dog: CaredDog): DogChange {
  const params = { id: dog.id };
  const { mutate, isPending } = useApiMutation(dogsApi.update, {
    onSuccess: (saved) => {
      cacheReply(dogsApi.read, { params }, saved);
      editCachedPages(dogsApi.mine, (dogs) => dogs.map((one) => (one.id === dog.id ? saved : one)));
    },
  });
  return {
    change: (fields, onSaved) =>
      mutate({ params, body: editBetween<Answers>(dog, fields) }, { onSuccess: () => onSaved?.() }),
    isPending,
  };
}
