import { dogsApi, type CaredDog, type FocalPoints } from '@dos/core/api/dogs';
import {
  differences,
  editBetween,
  fieldsIn,
  isSame,
  mergeEdit,
  pick,
  type Fields,
} from '@dos/core/edits';
import { z } from 'zod';
import { dogValues, savedValues, toFields, type DogFields, type DogValues } from './form-values';

/**
 * Only what the user has touched, laid over the saved dog. So a refetch can update the other
 * fields but never these, and a save leaves another carer's changes alone.
 */
export const dogDraft = z.object({
  edits: dogValues.partial(),
  /** What each edited field held when the user first changed it. */
  base: dogValues.partial(),
});
export type DogDraft = z.output<typeof dogDraft>;

export type DraftChanges = Partial<DogFields> & {
  photoUrls?: string[];
  basePhotoUrls?: string[];
  base?: Fields;
};

/** The API's and the form's names for one answer. It is edited, saved and chosen between whole. */
const ANSWERS = [
  ['birthDate', 'isBirthDateEstimated', 'estimateUnit', 'exactBirthDate', 'estimate'],
  ['breed', 'breedOther', 'isMix', 'secondBreed'],
  ['size', 'chosenSize'],
  ['photoUrls', 'photoKeys'],
  ['coverFocus', 'focalPoints'],
];

/** A focal point belongs to its photo and follows it, so it has no base. */
const FRAMING = ['coverFocus', 'focalPoints'];

function answerTo(field: string): string[] {
  return ANSWERS.find((names) => names.includes(field)) ?? [field];
}

function firstNames(fields: string[]): string[] {
  return [...new Set(fields.flatMap((field) => answerTo(field).slice(0, 1)))];
}

/** Those of `fields` that share no answer with one of `excluded`. */
function otherAnswers(fields: string[], excluded: string[]): string[] {
  return fields.filter((field) => !answerTo(field).some((name) => excluded.includes(name)));
}

function without({ edits, base }: DogDraft, fields: string[]): DogDraft {
  const kept = otherAnswers(fieldsIn(edits), fields);
  return { edits: pick(edits, kept), base: pick(base, kept) };
}

/** After a hand-over, the former owner's draft may hold a change that is no longer theirs to make. */
export function isBeyondRole(dog: CaredDog | undefined, draft: DogDraft | undefined): boolean {
  return dog?.role === 'cocarer' && draft?.edits.isHidden === !dog.isHidden;
}

function withinRole(dog: CaredDog | undefined, draft: DogDraft | undefined): DogDraft {
  return without(draft ?? { edits: {}, base: {} }, dog?.role === 'cocarer' ? ['isHidden'] : []);
}

export function draftValues(dog: CaredDog | undefined, draft: DogDraft | undefined): DogValues {
  const saved = savedValues(dog);
  const { edits } = withinRole(dog, draft);
  return { ...saved, ...edits, focalPoints: { ...saved.focalPoints, ...edits.focalPoints } };
}

/** Drops the answers that are back where they began. Undefined once all of them are. */
export function pruned(draft: DogDraft): DogDraft | undefined {
  const changed = fieldsIn(differences(draft.base, draft.edits)).flatMap(answerTo);
  if (changed.length === 0) return undefined;
  return { edits: pick(draft.edits, changed), base: pick(draft.base, changed) };
}

export function withEdits(
  dog: CaredDog | undefined,
  draft: DogDraft | undefined,
  change: Partial<DogValues>,
): DogDraft {
  const touched = pick(
    savedValues(dog),
    fieldsIn({ ...draft?.edits, ...change }).flatMap(answerTo),
  );
  const edits = { ...touched, ...draft?.edits, ...change };
  const base = { ...touched, ...pick(draft?.base ?? {}, fieldsIn(draft?.edits ?? {})) };
  if (!change.focalPoints) return { edits, base };

  // Only the points that the user moved, so that the others keep following the saved dog.
  const shown = draftValues(dog, draft).focalPoints;
  const moved = differences(shown, change.focalPoints) as FocalPoints;
  const before = pick(shown, fieldsIn(moved)) as FocalPoints;
  return {
    edits: { ...edits, focalPoints: { ...draft?.edits.focalPoints, ...moved } },
    base: { ...base, focalPoints: { ...before, ...draft?.base.focalPoints } },
  };
}

/** Takes these values as the starting point of their answers, which are now saved or chosen. */
export function rebased(draft: DogDraft, values: Partial<DogValues>, fields: string[]): DogDraft {
  return { ...draft, base: { ...draft.base, ...pick(values, fields.flatMap(answerTo)) } };
}

/** The server keeps each point with its photo, so only those that have moved are sent. */
function reframing(dog: CaredDog, { photoKeys, focalPoints }: DogValues): DraftChanges {
  const moved = differences(savedValues(dog).focalPoints, focalPoints);
  const coverFocus = moved[photoKeys[0] ?? ''];
  const others = pick(moved, photoKeys.slice(1)) as FocalPoints;
  return {
    // The base tells the server which cover the focal point was meant for.
    ...(coverFocus && { coverFocus, basePhotoUrls: dog.photoUrls }),
    ...(fieldsIn(others).length > 0 && { focalPoints: others }),
  };
}

/** What a save must send. It names photos by their keys. */
export function changesTo(dog: CaredDog, wholeDraft: DogDraft | undefined): DraftChanges {
  const draft = withinRole(dog, wholeDraft);
  const [saved, values] = [savedValues(dog), draftValues(dog, draft)];
  const [stored, edited] = [toFields(saved), toFields(values)];
  const began = { ...saved, ...draft.base };
  const before = { ...toFields(began), ...pick(edited, FRAMING), photoUrls: began.photoKeys };
  const { base = {}, ...changes } = editBetween(before, { ...edited, photoUrls: values.photoKeys });

  // The form may show a stored value otherwise, as it gives a unit to an estimate that has none.
  const unmoved = fieldsIn(base).filter((field) => isSame(base[field], (stored as Fields)[field]));
  return {
    ...reframing(dog, values),
    ...changes,
    ...(fieldsIn(base).length > 0 && { base: { ...base, ...pick(dog, unmoved) } }),
  };
}

/** The answers that a draft has touched, each by its first name. */
export function answersIn({ edits }: DogDraft): string[] {
  return firstNames(fieldsIn(edits));
}

/** The answers that another carer has changed too, each by its first name. */
export function conflictsIn(dog: CaredDog, draft: DogDraft | undefined): string[] {
  const { conflicts } = mergeEdit(dog, changesTo(dog, draft), dogsApi.update.body);
  return firstNames(conflicts);
}

/** The draft once the user has seen the other carer's answers, and given way on `yielded`. */
export function resolved(dog: CaredDog, draft: DogDraft, yielded: string[]): DogDraft {
  return without(rebased(draft, savedValues(dog), conflictsIn(dog, draft)), yielded);
}
