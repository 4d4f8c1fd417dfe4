/**
 * The fewest slips (a letter added, dropped, changed or swapped with its neighbour) that turn
 * `typed` into the start of `word`, or Infinity if it takes more than `allowed`.
 */
export function slipsToStartOf(word: string, typed: string, allowed: number): number {
  if (word.startsWith(typed)) return 0;
  if (allowed === 0 || word.length < typed.length - allowed) return Infinity;

  let at = 0;
  while (word[at] === typed[at]) at += 1;
  const isSwap = word[at] === typed[at + 1] && word[at + 1] === typed[at];
  const resume = (skipWord: number, skipTyped: number): number =>
    slipsToStartOf(word.slice(at + skipWord), typed.slice(at + skipTyped), allowed - 1);

  return 1 + Math.min(resume(1, 1), resume(1, 0), resume(0, 1), isSwap ? resume(2, 2) : Infinity);
}
