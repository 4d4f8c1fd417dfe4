import type { CaredDog } from '@dos/core/api/dogs';
import { useEffect } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { changesTo, draftValues } from '@/stores/dogs/draft';
import { useDogDrafts } from '@/stores/dogs/drafts';
import type { DogValues } from '@/stores/dogs/form-values';
import { sweepPhotos } from '@/stores/photos/cleanup';
import { useUploadedUrls } from '@/stores/photos/uploads';
import { useMyDogs } from './use-dogs';

/** The dog that the user began to add and has not saved. */
export function useUnfinishedDog(): { id: string; values: DogValues } | undefined {
  const { newDogId: id, drafts } = useDogDrafts();
  const { data } = useMyDogs();
  // If only a save's reply was lost the dog exists, and the next new dog must not reuse its id.
  if (!id || !drafts[id] || data?.items.some((dog) => dog.id === id)) return undefined;
  return { id, values: draftValues(undefined, drafts[id]) };
}

export function useHasUnsavedChanges(dog: CaredDog): boolean {
  const draft = useDogDrafts(({ drafts }) => drafts[dog.id]);
  const { urls } = useUploadedUrls();
  const photoUrls = draftValues(dog, draft).photoKeys.map((key) => urls[key] ?? key);
  return Object.keys(changesTo(dog, draft, photoUrls)).length > 0;
}

/** Once a launch, deletes the photo files that no draft needs. */
export function useDraftPhotoSweep(): void {
  const { id } = useAccount();
  useEffect(() => {
    const drafts = Object.values(useDogDrafts.getState().drafts);
    void sweepPhotos(
      id,
      drafts.flatMap((draft) => draft?.edits.photoKeys ?? []),
    );
  }, [id]);
}
