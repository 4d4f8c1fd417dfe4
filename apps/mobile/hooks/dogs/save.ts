import { dogsApi, type CaredDog } from '@dos/core/api/dogs';
import { fieldRefusal } from '@dos/core/api/errors';
import { uploadedUrls } from '@/hooks/photos/uploads';
import { cacheReply, editCachedPages } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/failures';
import { changesTo, draftValues, type DogDraft } from '@/stores/dogs/draft';
import { discardDraft, useDogDrafts } from '@/stores/dogs/drafts';
import { toFields } from '@/stores/dogs/form-values';
import { forgetUploads } from '@/stores/photos/uploads';
import { findErrors, firstErrorField } from './validation';

/** Nothing was sent, because a photo would have been left out. */
export class FailedUploadError extends Error {}

function currentDraft(id: string): DogDraft | undefined {
  return useDogDrafts.getState().drafts[id];
}

function showSaved(saved: CaredDog): void {
  cacheReply(dogsApi.read, { params: { id: saved.id } }, saved);
  editCachedPages(dogsApi.mine, (dogs) =>
    dogs.some(({ id }) => id === saved.id)
      ? dogs.map((dog) => (dog.id === saved.id ? saved : dog))
      : [...dogs, saved],
  );
}

async function sendDraft(id: string, dog: CaredDog | undefined): Promise<CaredDog> {
  const draft = currentDraft(id);
  const values = draftValues(dog, draft);
  const fields = toFields(values);
  const errors = findErrors(fields);
  const invalid = firstErrorField(errors);
  if (invalid) throw fieldRefusal(invalid, errors[invalid] ?? '');

  const photoUrls = await uploadedUrls(values.photoKeys);
  // The form stays in use while photos upload, and what is saved must be what it shows.
  if (currentDraft(id) !== draft) return sendDraft(id, dog);
  if (!photoUrls) throw new FailedUploadError();

  const saved = dog
    ? await request(dogsApi.update, {
        params: { id },
        body: dogsApi.update.body.parse(changesTo(dog, draft, photoUrls)),
      })
    : await request(dogsApi.create, {
        body: dogsApi.create.body.parse({ ...fields, id, photoUrls }),
      });
  showSaved(saved);
  // Anything typed while the request was out stays as a draft.
  if (currentDraft(id) === draft) discardDraft(id);
  return saved;
}

/** Saves a dog's draft, as a new dog if `dog` is undefined. On any failure the draft stays whole. */
export async function saveDraft(id: string, dog: CaredDog | undefined): Promise<CaredDog> {
  try {
    return await sendDraft(id, dog);
  } catch (error) {
    if (!isRefusal(error, 'photo_unavailable')) throw error;
    // The server deletes uploads that wait too long for a save. This phone still has its copies.
    forgetUploads(currentDraft(id)?.edits.photoKeys ?? []);
    return await sendDraft(id, dog);
  }
}
