import { foldLetters } from '../folding';

/** A name as it is searched: "Mr. Bøb" is "mrbob". */
export function foldName(name: string): string {
  return foldLetters(name).replace(/[\s\p{P}]/gu, '');
}
