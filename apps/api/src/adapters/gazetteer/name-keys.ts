import { searchWords } from '@dos/core/folding';

const LONG_FORMS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sankt', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Only at the start of a town's name, since "N.Y." and "S.A." are initials. */
const LONG_FIRST_WORDS = new Map([
  ['n', 'north'],
  ['nth', 'north'],
  ['s', 'south'],
  ['sth', 'south'],
  ['so', 'south'],
  ['e', 'east'],
  ['w', 'west'],
  ['gt', 'great'],
  ['mkt', 'market'],
]);

export const NAME_BUCKETS = 1024;

/** One spelling for "St. Louis" and "saint louis". A last "st" stays: it may become "Stuttgart". */
export function keyOfWords(words: string[]): string {
  return words
    .map((word, at) => (at < words.length - 1 ? (LONG_FORMS.get(word) ?? word) : word))
    .join(' ');
}

/** The keys that a town typed in these words may have: "W Palm Beach" is West Palm Beach. */
export function townKeys([first = '', ...rest]: string[]): string[] {
  const inFull = rest.length > 0 ? LONG_FIRST_WORDS.get(first) : undefined;
  return [first, ...(inFull ? [inFull] : [])].map((word) => keyOfWords([word, ...rest]));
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
