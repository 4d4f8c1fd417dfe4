import type { CaredDog } from '@dos/core/api/dogs';
import { useEffect } from 'react';
import { changesTo, draftValues } from '@/lib/dogs/draft';
import type { DogValues } from '@/lib/dogs/form-values';
import { sweepPhotos } from '@/lib/photos/cleanup';
import { useDogDrafts } from '@/stores/dog-drafts';
import { useUploadedUrls } from '@/stores/photo-uploads';
import { useAccount } from './use-account';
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
