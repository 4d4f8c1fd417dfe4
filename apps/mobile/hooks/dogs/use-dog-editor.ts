import type { CaredDog } from '@dos/core/api/dogs';
import { t } from 'i18next';
import { useState } from 'react';
import { revealFirstError } from '@/hooks/forms/first-error';
import { usePhotoList, type PhotoList } from '@/hooks/photos/use-photo-list';
import type { ConflictChoice } from '@/hooks/saving/conflicts';
import { FailedUploadError } from '@/hooks/saving/save-kind';
import { useSave, type Saving } from '@/hooks/saving/use-save';
import { currentIn, isRefusal } from '@/lib/api/failures';
import { showFailure, showToast } from '@/lib/toast';
import { conflictsIn, draftValues, isBeyondRole, pruned, resolved } from '@/stores/dogs/draft';
import { discardDraft, draftOf, editDraft, putDraft, useDogDrafts } from '@/stores/dogs/drafts';
import { toFields, type DogFields, type DogValues } from '@/stores/dogs/form-values';
import type { PhotoPlace } from '@/stores/photos/picking';
import { conflictOver } from './answer-wording';
import { dogSave, draftAsSave } from './save';
import { findErrors, firstErrorField, type DogErrors } from './validation';

export interface DogEditor {
  /** Undefined until a new dog has been saved. */
  dog: CaredDog | undefined;
  values: DogValues;
  /** The values as they would be saved. */
  fields: DogFields;
  errors: DogErrors;
  photos: PhotoList;
  hasDraft: boolean;
  /** The draft holds a change that only the owner may make, and that a save leaves out. */
  isBeyondRole: boolean;
  saving: Saving;
  choice: ConflictChoice | undefined;
  edit: (change: Partial<DogValues>) => void;
  save: () => void;
  /** False if the draft turned out to be saved while the user was being asked. */
  discard: () => boolean;
}

interface Options {
  id: string;
  /** Undefined while adding a dog. */
  dog?: CaredDog;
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

export function useDogEditor({ id, onSaved, ...given }: Options): DogEditor {
  const draft = useDogDrafts(({ drafts }) => drafts[id]);
  const [added, setAdded] = useState<CaredDog>();
  const dog = given.dog ?? added;
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [refusals, setRefusals] = useState<DogErrors>({});
  const [failure, setFailure] = useState<Error>();

  function showErrors(refused: DogErrors): void {
    setHasTriedSaving(true);
    setRefusals(refused);
    revealFirstError();
  }

  const saving = useSave(dogSave, id, {
    prepare: (justSaved = dog) => {
      const errors = findErrors(toFields(draftValues(justSaved, draftOf(id))));
      if (!firstErrorField(errors)) return draftAsSave(id, justSaved);
      showErrors({});
      return null;
    },
    settle: (saved) => {
      setAdded(saved);
      setHasTriedSaving(false);
      return draftOf(id) !== undefined;
    },
    onDone: onSaved,
    onFailure: (error) => {
      setFailure(error);
      if (error instanceof FailedUploadError) return revealFirstError();
      const current = currentIn(error) as CaredDog | undefined;
      if (current && !given.dog) setAdded(current);
      if (current && conflictsIn(current, draftOf(id)).length > 0) return;
      const atFields = (isRefusal(error) && error.details.fields) || {};
      if (firstErrorField(atFields)) showErrors(atFields);
      else showFailure(error);
    },
  });

  const values = draftValues(dog, draft);
  const fields = toFields(values);

  function edit(change: (current: DogValues) => Partial<DogValues>): void {
    setRefusals({});
    editDraft(id, dog, change);
    saving.amend();
  }

  function save(): void {
    setRefusals({});
    setFailure(undefined);
    saving.submit();
  }

  function discard(): boolean {
    const isUnsaved = draftOf(id) !== undefined;
    if (isUnsaved) discardDraft(id);
    else showToast(t('saving.savedMeanwhile'));
    return isUnsaved;
  }

  function choice(): ConflictChoice | undefined {
    if (!dog || !draft || !currentIn(failure)) return undefined;
    const conflicts = conflictsIn(dog, draft);
    if (conflicts.length === 0) return undefined;
    return {
      conflicts: conflicts.map((field) => conflictOver(field, fields, dog)),
      resolve: (yielded) => {
        putDraft(id, pruned(resolved(dog, draft, yielded)));
        save();
      },
      dismiss: () => setFailure(undefined),
    };
  }

  const place: PhotoPlace = { screen: 'DogEditor', params: dog || draft ? { dogId: id } : {} };
  const photos = usePhotoList(place, values.photoKeys, (change) =>
    edit(({ photoKeys }) => ({ photoKeys: change(photoKeys) })),
  );

  const isHeldUp = failure instanceof FailedUploadError && photos.hasFailedUpload;

  return {
    dog,
    values,
    fields,
    errors: {
      ...(hasTriedSaving ? findErrors(fields) : errorsSoFar(fields)),
      photoUrls: isHeldUp ? failure.message : undefined,
      ...refusals,
    },
    photos,
    hasDraft: draft !== undefined,
    isBeyondRole: isBeyondRole(dog, draft),
    saving,
    choice: choice(),
    edit: (change) => edit(() => change),
    save,
    discard,
  };
}
