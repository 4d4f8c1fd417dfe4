/**
 * The fewest slips (a letter added, dropped, changed or swapped with its neighbour) that turn
 * `typed` into the start of `word`, or Infinity if it takes more than `allowed`.
 */
function slipsToStartOf(word: string, typed: string, allowed: number): number {
  if (word.startsWith(typed)) return 0;
  if (allowed === 0 || word.length < typed.length - allowed) return Infinity;

  let at = 0;
  while (word[at] === typed[at]) at += 1;
  const isSwap = word[at] === typed[at + 1] && word[at + 1] === typed[at];
  const resume = (skipWord: number, skipTyped: number): number =>
    slipsToStartOf(word.slice(at + skipWord), typed.slice(at + skipTyped), allowed - 1);

  return 1 + Math.min(resume(1, 1), resume(1, 0), resume(0, 1), isSwap ? resume(2, 2) : Infinity);
}

/** Roughly how a word sounds, so that "chiuaua" and "shepard" meet their breeds. */
export function soundOf(word: string): string {
  return word
    .replace(/sch/g, 's')
    .replace(/h/g, '')
    .replace(/[wykze]/g, (letter) => 'uicsa'.charAt('wykze'.indexOf(letter)))
    .replace(/(.)\1/g, '$1');
}

/**
 * The slips by which `typed` is a misspelling of `word` or of its start, or Infinity. The shorter
 * it is, the less doubt it gets: it may well be a breed that is not listed.
 */
export function slipsBetween(word: string, typed: string): number {
  const extraLetters = Math.abs(word.length - typed.length);
  if (typed.length < 4) return Infinity;
  if (word[0] !== typed[0]) {
    if (typed.length < 7) return word.endsWith(typed) && extraLetters === 1 ? 1 : Infinity;
    // Most words end here: after a slip in the first letter, the next ones must agree.
    if (word[1] !== typed[1] && word[1] !== typed[0] && word[0] !== typed[1]) return Infinity;
  }
  if (extraLetters <= 2) {
    const allowed = typed.length >= 8 && word.startsWith(typed.slice(0, 3)) ? 2 : 1;
    const slips = slipsToStartOf(`${word}$`, `${typed}$`, allowed);
    if (slips < Infinity) return slips;
  }
  return typed.length >= 6 && word.length > typed.length
    ? slipsToStartOf(word, typed, 1)
    : Infinity;
}
