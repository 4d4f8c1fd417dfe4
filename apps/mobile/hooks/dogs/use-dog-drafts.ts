import type { CaredDog } from '@dos/core/api/dogs';
import { fieldsNotIn } from '@dos/core/edits';
import { changesTo, draftValues } from '@/stores/dogs/draft';
import { DOG_SAVE, useDogDrafts } from '@/stores/dogs/drafts';
import type { DogValues } from '@/stores/dogs/form-values';
import { withUploadedUrls } from '@/stores/photos/uploads';
import { isAt, isOpen, useSaves } from '@/stores/saving/saves';
import { useMyDogs } from './use-dogs';

export interface UnfinishedDog {
  id: string;
  values: DogValues;
  /** Its id is taken: the next new dog must not reuse it. */
  isBeingSaved: boolean;
}

/** The dogs that the user began to add, and that are not known to be saved. */
export function useUnfinishedDogs(): UnfinishedDog[] {
  const { newDogIds, drafts } = useDogDrafts();
  const { saves } = useSaves();
  const { data } = useMyDogs();
  return newDogIds
    .filter((id) => drafts[id] && !data?.items.some((dog) => dog.id === id))
    .map((id) => ({
      id,
      values: draftValues(undefined, drafts[id]),
      isBeingSaved: isOpen(saves.find(isAt({ kind: DOG_SAVE, id }))),
    }));
}

/** Drafts for dogs that the user no longer cares for. They stay until they are discarded. */
export function useStrandedDrafts(): Omit<UnfinishedDog, 'isBeingSaved'>[] {
  const { newDogIds, drafts } = useDogDrafts();
  const dogs = useMyDogs().data?.items;
  return Object.keys(drafts)
    .filter((id) => drafts[id] && !newDogIds.includes(id) && dogs?.every((dog) => dog.id !== id))
    .map((id) => ({ id, values: draftValues(undefined, drafts[id]) }));
}

export function useHasUnsavedChanges(dog: CaredDog): boolean {
  const draft = useDogDrafts(({ drafts }) => drafts[dog.id]);
  return fieldsNotIn(dog, withUploadedUrls(changesTo(dog, draft))).length > 0;
}
