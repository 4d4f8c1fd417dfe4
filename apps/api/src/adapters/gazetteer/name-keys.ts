import { searchWords } from '@dos/core/text';

const LONG_FORMS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sankt', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

export const NAME_BUCKETS = 1024;

/** One spelling for "St. Louis" and "saint louis". A last "st" stays: it may become "Stuttgart". */
export function keyOfWords(words: string[]): string {
  return words
    .map((word, at) => (at < words.length - 1 ? (LONG_FORMS.get(word) ?? word) : word))
    .join(' ');
}

export function nameKey(name: string): string {
  return keyOfWords(searchWords(name));
}

/** "Newcastle" for Newcastle upon Tyne, and "Frankfurt" for Frankfurt (Oder). */
export function shortName(name: string): string {
  return name.replace(
    /(?:[ -](?:upon|on|under|by|next|am|an|im|in|bei|ob|sur|en|aan)[ -]| \().*/,
    '',
  );
}

/** Keys that start with the same two characters share a bucket, so a look-up reads only one. */
export function bucketOf(key: string): number {
  return (key.charCodeAt(0) * 31 + (key.charCodeAt(1) || 0)) % NAME_BUCKETS;
}
