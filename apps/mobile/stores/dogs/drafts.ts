import type { CaredDog } from '@dos/core/api/dogs';
import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';
import { releasePhotos } from '@/stores/photos/cleanup';
import type { PhotoKey } from '@/stores/photos/keys';
import { isOpen, saveAt, withdrawSave } from '@/stores/saving/saves';
import { dogDraft, draftValues, pruned, withEdits, type DogDraft } from './draft';
import type { DogValues } from './form-values';

export const DOG_SAVE = 'dog';

interface Version1 {
  newDogId: string | null;
  drafts: Record<string, { edits?: object; basePhotoUrls?: string[] } | undefined>;
}

export const useDogDrafts = createAccountStore({
  name: 'dog-drafts',
  schema: z.object({
    version: z.literal(2),
    /** The ids that the dogs being added will have. Every attempt to save one carries the same. */
    newDogIds: z.array(z.string()),
    drafts: z.record(z.string(), dogDraft.optional()),
  }),
  initial: { version: 2, newDogIds: [], drafts: {} },
  migrations: {
    1: ({ newDogId, drafts }: Version1) => ({
      newDogIds: newDogId ? [newDogId] : [],
      drafts: Object.fromEntries(
        Object.entries(drafts).map(([id, draft]) => [
          id,
          { edits: draft?.edits, base: { photoKeys: draft?.basePhotoUrls } },
        ]),
      ),
    }),
  },
});

export function draftOf(id: string): DogDraft | undefined {
  return useDogDrafts.getState().drafts[id];
}

export function dogDraftPhotos(): PhotoKey[] {
  return Object.values(useDogDrafts.getState().drafts).flatMap((it) => it?.edits.photoKeys ?? []);
}

/** A draft with `isNew` left out stays what it was. */
export function putDraft(id: string, draft: DogDraft | undefined, isNew?: boolean): void {
  useDogDrafts.setState(({ newDogIds, drafts }) => {
    const isListed = draft !== undefined && (isNew ?? newDogIds.includes(id));
    return {
      newDogIds: [...newDogIds.filter((other) => other !== id), ...(isListed ? [id] : [])],
      drafts: { ...drafts, [id]: draft },
    };
  });
}

/** `dog` is undefined for a dog that has not been saved yet. */
export function editDraft(
  id: string,
  dog: CaredDog | undefined,
  change: (values: DogValues) => Partial<DogValues>,
): void {
  const draft = withEdits(dog, draftOf(id), change(draftValues(dog, draftOf(id))));
  // While a save is open, changing a field back is an edit too: it undoes what may be saved.
  putDraft(id, isOpen(saveAt({ kind: DOG_SAVE, id })) ? draft : pruned(draft), !dog);
}

/** Also takes back a save of the draft that may have arrived. */
export function discardDraft(id: string): void {
  const photoKeys = draftOf(id)?.edits.photoKeys ?? [];
  withdrawSave({ kind: DOG_SAVE, id });
  putDraft(id, undefined);
  void releasePhotos(photoKeys);
}
