import { dogsApi, isCaredFor, type CaredDog } from '@dos/core/api/dogs';
import { fieldsIn, reversed } from '@dos/core/edits';
import { t } from 'i18next';
import type { SaveContent } from '@/hooks/saving/pipeline';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { cacheReply, editCachedPages } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';
import { changesTo, draftValues, pruned, rebased, type DraftChanges } from '@/stores/dogs/draft';
import { DOG_SAVE, draftOf, putDraft } from '@/stores/dogs/drafts';
import { toFields } from '@/stores/dogs/form-values';
import { withUploadedUrls } from '@/stores/photos/uploads';
import type { Save } from '@/stores/saving/saves';

interface DogInput {
  id: string;
  name: string;
  isNew: boolean;
  body: DraftChanges;
}

/** A dog's draft as one save, of a new dog if `dog` is undefined. */
export function draftAsSave(id: string, dog: CaredDog | undefined): SaveContent<DogInput> {
  const draft = draftOf(id);
  const values = draftValues(dog, draft);
  const fields = toFields(values);
  const body = dog ? changesTo(dog, draft) : { ...fields, photoUrls: values.photoKeys };
  return {
    input: { id, name: fields.name, isNew: !dog, body },
    photoKeys: values.photoKeys,
    form: { values: draft?.edits ?? {}, base: draft?.base ?? {} },
  };
}

export function showDog(saved: CaredDog): void {
  cacheReply(dogsApi.read, { params: { id: saved.id } }, saved);
  editCachedPages(dogsApi.mine, (dogs) =>
    dogs.some(({ id }) => id === saved.id)
      ? dogs.map((dog) => (dog.id === saved.id ? saved : dog))
      : [...dogs, saved],
  );
}

/** Whatever was typed since stays in the draft, as an edit of what was saved. */
function settleDraft({ id, form, stage }: Save): void {
  const draft = draftOf(id);
  if (!draft || !form || stage === 'withdrawn') return;
  const settled = rebased(draft, form.values, fieldsIn(form.values));
  putDraft(id, pruned(withUploadedUrls(settled)), false);
}

export const dogSave: SaveKind<DogInput, CaredDog> = {
  name: DOG_SAVE,
  send: async ({ id, isNew, body }, ticket) =>
    isNew
      ? request(dogsApi.create, { body: dogsApi.create.body.parse({ ...body, id }) }, ticket)
      : request(dogsApi.update, { params: { id }, body: dogsApi.update.body.parse(body) }, ticket),
  async read({ id }) {
    const dog = await request(dogsApi.read, { params: { id } });
    return isCaredFor(dog) ? dog : null;
  },
  undo: ({ id, isNew, body }) =>
    isNew
      ? request(dogsApi.remove, { params: { id } })
      : request(dogsApi.update, {
          params: { id },
          body: reversed(dogsApi.update.body.parse(body)),
        }),
  onSaved: (dog, save) => {
    showDog(dog);
    settleDraft(save);
  },
  onConflict: showDog,
  title: ({ input: { name } }) => t('saving.titles.dog', { name }),
  reopen: ({ id }) => navigationRef.navigate('DogEditor', { dogId: id }),
};
