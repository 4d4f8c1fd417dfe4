import type { CaredDog } from '@dos/core/api/dogs';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { revealFirstError } from '@/hooks/forms/first-error';
import { usePhotoList, type PhotoList } from '@/hooks/photos/use-photo-list';
import { isRefusal } from '@/lib/api/failures';
import { showFailure } from '@/lib/toast';
import { draftValues } from '@/stores/dogs/draft';
import { discardDraft, editDraft, useDogDrafts } from '@/stores/dogs/drafts';
import { toFields, type DogFields, type DogValues } from '@/stores/dogs/form-values';
import { FailedUploadError, saveDraft } from './save';
import { findErrors, firstErrorField, type DogErrors } from './validation';

export interface DogEditor {
  values: DogValues;
  /** The values as they would be saved. */
  fields: DogFields;
  errors: DogErrors;
  photos: PhotoList;
  hasDraft: boolean;
  isSaving: boolean;
  edit: (change: Partial<DogValues>) => void;
  save: () => void;
  discard: () => void;
}

interface Options {
  id: string;
  /** Undefined while adding a dog. */
  dog: CaredDog | undefined;
  onSaved: (dog: CaredDog) => void;
}

/** Until Save is tried, only text that is already wrong gets an error, not what is yet to come. */
function errorsSoFar(fields: DogFields): DogErrors {
  const { name, breedOther, notes } = findErrors(fields);
  return {
    name: fields.name ? name : undefined,
    breedOther: fields.breedOther ? breedOther : undefined,
    notes,
  };
}

export function useDogEditor({ id, dog, onSaved }: Options): DogEditor {
  const { t } = useTranslation();
  const draft = useDogDrafts(({ drafts }) => drafts[id]);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [refusals, setRefusals] = useState<DogErrors>({});

  const saving = useMutation({
    mutationFn: () => saveDraft(id, dog),
    onSuccess: () => setHasTriedSaving(false),
    onError: (error) => {
      if (error instanceof FailedUploadError) return revealFirstError();
      const atFields = (isRefusal(error) && error.details.fields) || {};
      if (!firstErrorField(atFields)) return showFailure(error);
      setHasTriedSaving(true);
      setRefusals(atFields);
      revealFirstError();
    },
  });

  // A new dog's draft is gone once it is saved, and the form must not go blank as it slides away.
  const values = draftValues(dog ?? saving.data, draft);
  const fields = toFields(values);

  function edit(change: (current: DogValues) => Partial<DogValues>): void {
    setRefusals({});
    editDraft(id, dog, change);
  }

  const photos = usePhotoList(values.photoKeys, (change) =>
    edit(({ photoKeys }) => ({ photoKeys: change(photoKeys) })),
  );

  const isHeldUp = saving.error instanceof FailedUploadError && photos.hasFailedUpload;

  return {
    values,
    fields,
    errors: {
      ...(hasTriedSaving ? findErrors(fields) : errorsSoFar(fields)),
      photoUrls: isHeldUp ? t('photos.notAllUploaded') : undefined,
      ...refusals,
    },
    photos,
    hasDraft: draft !== undefined,
    isSaving: saving.isPending,
    edit: (change) => edit(() => change),
    save: () => {
      setRefusals({});
      saving.mutate(undefined, { onSuccess: (saved) => onSaved(saved) });
    },
    discard: () => discardDraft(id),
  };
}
