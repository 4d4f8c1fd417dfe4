import { z } from 'zod';
import { cleanName } from './names';

/** With the `u` flag this range matches only unpaired surrogates. PostgreSQL stores neither kind. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Counts code points, as PostgreSQL's `char_length` does. */
export function textLength(value: string): number {
  return [...value].length;
}

function storable(maxLength: number, tidy: (typed: string) => string): z.ZodString {
  return z
    .string('Enter some text.')
    .overwrite(tidy)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the characters that cannot be saved.')
    .refine((value) => textLength(value) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Trimmed text that may be empty. Over-long text is refused, never cut. */
export function text(maxLength: number): z.ZodString {
  return storable(maxLength, (typed) => typed.trim());
}

export function requiredText(maxLength: number, emptyMessage: string): z.ZodString {
  return text(maxLength).min(1, emptyMessage);
}

/** A name or title, which may be empty. Only for input: stored ones may predate the cleaning. */
export function line(maxLength: number): z.ZodString {
  return storable(maxLength, cleanName);
}

export function requiredLine(maxLength: number, emptyMessage: string): z.ZodString {
  return line(maxLength).min(1, emptyMessage);
}
