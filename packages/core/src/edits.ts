import { z } from 'zod';

// An edit names its new values and, in `base`, the values that they replace. The server and the
// app merge it into the stored record by the same rules.

export type Fields = Record<string, unknown>;

interface Edit {
  base?: Fields;
  basePhotoUrls?: string[];
}

type BaseShape = { base: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>> };

/** Photos are ordered, so they merge by rules of their own, against `basePhotoUrls`. */
const PHOTOS = 'photoUrls';
/** An edit names only the points that it moves. */
const POINTS = 'focalPoints';

/** Spread it into the body of every PATCH. A stored value need not pass today's input rules. */
export const baseShape: BaseShape = {
  base: z
    .record(z.string(), z.unknown(), 'Send base as an object of fields.')
    .optional()
    .describe('The value of each changed field when editing began'),
};

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

export function isSame(a: unknown, b: unknown): boolean {
  if (!isObject(a) || !isObject(b)) return a === b;
  const keys = Object.keys({ ...a, ...b });
  return Array.isArray(a) === Array.isArray(b) && keys.every((key) => isSame(a[key], b[key]));
}

export function fieldsIn<Values extends object>(values: Values): (keyof Values & string)[] {
  return Object.keys(values) as (keyof Values & string)[];
}

export function pick<Values extends object>(
  values: Values,
  fields: readonly string[],
): Partial<Values> {
  const entries = Object.entries(values).filter(([field]) => fields.includes(field));
  return Object.fromEntries(entries) as Partial<Values>;
}

/** The fields of `values` that differ from `base`. */
export function differences<Values extends object>(
  base: Partial<Values>,
  values: Values,
): Partial<Values> {
  const changed = fieldsIn(values).filter((field) => !isSame(values[field], base[field]));
  return pick(values, changed);
}

/** The body of a PATCH that turns `before` into `after`. `checked` is `after` as a schema reads it. */
export function editBetween<Values extends object>(
  before: Values,
  after: Values,
  checked: Values = after,
): Partial<Values> & Edit {
  const changes = pick(checked, fieldsIn(differences(before, after)));
  const { [PHOTOS]: basePhotoUrls, ...base }: Fields = pick(before, fieldsIn(changes));
  return {
    ...changes,
    ...(fieldsIn(base).length > 0 && { base }),
    ...(Array.isArray(basePhotoUrls) && { basePhotoUrls }),
  };
}

function mergeSet(base: unknown[], edited: unknown[], current: unknown[]): unknown[] {
  const kept = current.filter((item) => edited.includes(item) || !base.includes(item));
  return [...new Set([...kept, ...edited.filter((item) => !base.includes(item))])];
}

/**
 * Merges an edit into the `current` record. A list is a set, and takes both sides' additions and
 * removals unless its schema refuses the result. Any other field is in conflict if it is now
 * neither the base nor the new value. A field without a base takes the new value.
 */
export function mergeEdit<Body extends Edit>(
  current: Fields,
  { base = {}, ...edited }: Body,
  schema?: z.ZodObject,
): { changes: Omit<Body, 'base'>; conflicts: string[] } {
  const changes: Fields = { ...edited };
  const conflicts: string[] = [];
  for (const [field, value] of Object.entries(changes)) {
    const [before, now] = [base[field], current[field]];
    if (field === PHOTOS || [value, before, now].includes(undefined)) continue;
    if (Array.isArray(before) && Array.isArray(value) && Array.isArray(now)) {
      changes[field] = mergeSet(before, value, now);
      if (schema?.shape[field].safeParse(changes[field]).error) conflicts.push(field);
    } else if (!isSame(now, before) && !isSame(now, value)) {
      conflicts.push(field);
    }
  }
  return { changes: changes as Omit<Body, 'base'>, conflicts };
}

/** The fields of an edit that `current` does not show, so that they have yet to be saved. */
export function fieldsNotIn(current: Fields, { base, basePhotoUrls, ...edited }: Edit): string[] {
  const before: Fields = { ...base, [PHOTOS]: basePhotoUrls };
  return Object.entries(edited).flatMap(([field, value]) => {
    const [was, now] = [before[field], current[field]];
    if (field === POINTS) return fieldsNotIn(now as Fields, value as Edit).length > 0 ? field : [];
    const isSet = Array.isArray(was) && Array.isArray(value) && Array.isArray(now);
    const isReordering = isSet && field === PHOTOS && isSame(mergeSet(was, value, was), was);
    return isSame(isSet && !isReordering ? mergeSet(was, value, now) : value, now) ? [] : field;
  });
}

/** The edit that takes `edit` back. A photo that it removed stays removed: its file may be gone. */
export function reversed<Body extends Edit & { photoUrls?: string[] }>({
  base,
  basePhotoUrls,
  photoUrls,
  ...edited
}: Body): Edit & Fields {
  const photos = photoUrls && {
    photoUrls: basePhotoUrls?.filter((url) => photoUrls.includes(url)),
    basePhotoUrls: photoUrls,
  };
  return { ...base, base: pick(edited, fieldsIn(base ?? {})), ...photos };
}
