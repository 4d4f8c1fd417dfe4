import type { CaredDog } from '@dos/core/api/dogs';
import { z } from 'zod';
import { dogValues, savedValues, toFields, type DogFields, type DogValues } from './form-values';

/**
 * Only what the user has touched, laid over the saved dog. So a refetch can update the other
 * fields but never these, and a save leaves another carer's changes alone.
 */
export const dogDraft = z.object({
  edits: dogValues.partial(),
  /** The saved photos when the user first changed them, for the server to merge against. */
  basePhotoUrls: z.array(z.string()),
});
export type DogDraft = z.output<typeof dogDraft>;

export type DraftChanges = Partial<DogFields> & { photoUrls?: string[]; basePhotoUrls?: string[] };

function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function differingFrom<Values extends object>(
  base: Values,
  values: Partial<Values>,
): Partial<Values> {
  const entries = Object.entries(values) as [keyof Values, unknown][];
  return Object.fromEntries(
    entries.filter(([field, value]) => !isSame(value, base[field])),
  ) as Partial<Values>;
}

export function draftValues(dog: CaredDog | undefined, draft: DogDraft | undefined): DogValues {
  const saved = savedValues(dog);
  const focalPoints = { ...saved.focalPoints, ...draft?.edits.focalPoints };
  return { ...saved, ...draft?.edits, focalPoints };
}

/** Undefined once every edit has been taken back. */
export function withEdits(
  dog: CaredDog | undefined,
  draft: DogDraft | undefined,
  change: Partial<DogValues>,
): DogDraft | undefined {
  const saved = savedValues(dog);
  const basePhotoUrls = draft?.edits.photoKeys ? draft.basePhotoUrls : saved.photoKeys;
  const edits = differingFrom(
    { ...saved, photoKeys: basePhotoUrls },
    { ...draft?.edits, ...change },
  );
  return Object.keys(edits).length > 0 ? { edits, basePhotoUrls } : undefined;
}

/** What a save must send. `photoUrls` are the draft's photos, as far as they have been uploaded. */
export function changesTo(
  dog: CaredDog,
  draft: DogDraft | undefined,
  photoUrls: string[],
): DraftChanges {
  const fields = toFields(draftValues(dog, draft));
  const changes: DraftChanges = differingFrom(toFields(savedValues(dog)), fields);
  if (draft && !isSame(photoUrls, dog.photoUrls)) {
    const coverFocus = photoUrls[0] === dog.photoUrls[0] ? {} : { coverFocus: fields.coverFocus };
    return { ...changes, ...coverFocus, photoUrls, basePhotoUrls: draft.basePhotoUrls };
  }
  // The base tells the server which cover the focal point was meant for.
  return changes.coverFocus ? { ...changes, basePhotoUrls: dog.photoUrls } : changes;
}
