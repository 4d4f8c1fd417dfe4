import type { CaredDog } from '@dos/core/api/dogs';
import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';
import { releasePhotos } from '@/stores/photos/cleanup';
import { dogDraft, draftValues, withEdits } from './draft';
import type { DogValues } from './form-values';

export const useDogDrafts = createAccountStore({
  name: 'dog-drafts',
  schema: z.object({
    version: z.literal(1),
    /** The id that the dog being added will have. Every attempt to save it carries the same one. */
    newDogId: z.string().nullable(),
    drafts: z.record(z.string(), dogDraft.optional()),
  }),
  initial: { version: 1, newDogId: null, drafts: {} },
});

/** `dog` is undefined for a dog that has not been saved yet. */
export function editDraft(
  id: string,
  dog: CaredDog | undefined,
  change: (values: DogValues) => Partial<DogValues>,
): void {
  useDogDrafts.setState(({ newDogId, drafts }) => ({
    newDogId: dog ? newDogId : id,
    drafts: { ...drafts, [id]: withEdits(dog, drafts[id], change(draftValues(dog, drafts[id]))) },
  }));
}

export function discardDraft(id: string): void {
  const { newDogId, drafts } = useDogDrafts.getState();
  useDogDrafts.setState({
    newDogId: newDogId === id ? null : newDogId,
    drafts: { ...drafts, [id]: undefined },
  });
  void releasePhotos(drafts[id]?.edits.photoKeys ?? []);
}
