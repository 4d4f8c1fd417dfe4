import { PARENTS } from './aliases/parents';
import { MIXED_BREED, OTHER_BREED, findBreed, type Breed } from './catalogue';
import { POPULAR_BREED_IDS } from './popular';
import { rankBreeds, readingsOf, type Match, type TypedWord } from './ranking';
import { breedWords, extraKindOf, extraKindStarting } from './words';

/** What a search may mean. `isMix` is set only if the words say so. */
export interface BreedSuggestion {
  breed: Breed;
  secondBreed?: Breed;
  isMix: boolean;
}

const LONGEST_QUERY = 80;
const LONGEST_CROSS_IN_WORDS = 12;
const SECOND_BREEDS_OFFERED = 5;

const unmixed = (breed: Breed): BreedSuggestion => ({ breed, isMix: false });

const isRealBreed = ({ breed }: Match): boolean =>
  breed.id !== MIXED_BREED && breed.id !== OTHER_BREED;

function readWords(words: string[], allowsSlips: boolean): TypedWord[] {
  return words.map((text, at) => {
    const kind = extraKindOf(text);
    // "Blue" before another word is not "Bluetick", though "mini" is still "Miniature".
    const isFinished = kind && kind !== 'place' && text !== 'mini' && at < words.length - 1;
    const readings = isFinished ? new Map([[text, 0]]) : readingsOf(text, allowsSlips && !kind);
    return { text, kind, readings };
  });
}

/** "Lab mi" is on its way to "lab mix". */
function withLastWordFinished(words: TypedWord[]): TypedWord[] {
  return words.map((word, at) =>
    at > 0 && at === words.length - 1
      ? { ...word, kind: word.kind ?? extraKindStarting(word.text) }
      : word,
  );
}

function strayIfUnknown(word: TypedWord): TypedWord {
  const isKnown = word.kind !== undefined || word.readings.has(word.text);
  return isKnown ? word : { ...word, kind: 'stray', readings: new Map() };
}

function suggestOne(words: TypedWord[], allowsSlips: boolean): BreedSuggestion[] {
  const saysMix = words.some(({ kind }) => kind === 'mix');
  const saysUnknown = saysMix || words.some(({ kind }) => kind === 'unknown');
  const matches = rankBreeds(words, allowsSlips);
  const suggest = ({ breed }: Match): BreedSuggestion => ({
    breed,
    isMix: saysMix && breed.id !== MIXED_BREED && words.length > 1,
  });
  const mixed = findBreed(MIXED_BREED);
  if (!mixed || !saysUnknown || words.some(({ kind }) => !kind)) return matches.map(suggest);

  // Nothing but extra words. "Golden mix" still names a breed, and "small black mutt" does not.
  const named = matches.filter(isRealBreed).filter(({ isWhole }) => isWhole || words.length === 1);
  const unknown = unmixed(mixed);
  return words.length > 1 ? [...named.map(suggest), unknown] : [unknown, ...named.map(suggest)];
}

/** Where a word such as "x" or "cross" stands between two that could name breeds. */
function jointOf(words: TypedWord[]): number | undefined {
  const isName = ({ kind }: TypedWord): boolean => kind === undefined || kind === 'description';
  const at = words.findIndex(
    ({ kind }, place) =>
      kind === 'mix' && words.slice(0, place).some(isName) && words.slice(place).some(isName),
  );
  return at === -1 ? undefined : at;
}

/** The cross of two breeds, then its own name if it has one. */
function crossOf(breed: Breed, secondBreed: Breed): BreedSuggestion[] {
  const named = Object.entries(PARENTS)
    .filter(([, parents]) => parents.includes(breed.id) && parents.includes(secondBreed.id))
    .flatMap(([id]) => findBreed(id) ?? []);
  return [{ breed, secondBreed, isMix: true }, ...named.map(unmixed)];
}

/** Two breeds, split at the joint or else where both halves read best. */
function suggestCross(words: TypedWord[], allowsSlips: boolean): BreedSuggestion[] {
  if (words.length > LONGEST_CROSS_IN_WORDS) return [];
  const breedsIn = (half: TypedWord[]): Match[] =>
    rankBreeds(half, allowsSlips)
      .filter(isRealBreed)
      .filter(({ isWhole }) => isWhole || half.some(({ kind }) => !kind));
  const joint = jointOf(words);
  const splits = (joint ? [joint] : [...words.keys()].slice(1)).flatMap((at) => {
    const [first] = breedsIn(words.slice(0, at));
    if (!first) return [];
    // A profile has room for two breeds, so a third is left out.
    const rest = words.slice(at);
    const seconds = breedsIn(rest.slice(0, jointOf(rest))).filter(
      ({ breed }) => breed !== first.breed,
    );
    const [second] = seconds;
    if (!second || !(joint || first.isWhole || second.isWhole)) return [];
    return { first, seconds, cost: first.cost + second.cost };
  });
  const [best] = splits.sort((a, b) => a.cost - b.cost);
  if (!best) return [];
  return best.seconds
    .slice(0, SECOND_BREEDS_OFFERED)
    .flatMap(({ breed }) => crossOf(best.first.breed, breed));
}

/** "Border collie mix" is one breed, though each word could name its own. */
function suggestOneOrTwo(words: TypedWord[], allowsSlips: boolean): BreedSuggestion[] {
  const [likelier, other] = jointOf(words)
    ? [suggestCross, suggestOne]
    : [suggestOne, suggestCross];
  const suggestions = likelier(words, allowsSlips);
  return suggestions.length > 0 ? suggestions : other(words, allowsSlips);
}

/**
 * What was typed may mean, best first, whatever its case, accents, language or word order, and
 * despite a typo or extra words. An empty query gives the popular breeds.
 */
export function suggestBreeds(query: string): BreedSuggestion[] {
  if (query.length > LONGEST_QUERY) return [];
  const texts = breedWords(query);
  if (texts.length === 0) {
    const ids = query.includes('?') ? [MIXED_BREED] : POPULAR_BREED_IDS;
    return ids.flatMap((id) => findBreed(id) ?? []).map(unmixed);
  }

  // Guesses are noise beside matches that need fewer of them, so each is tried only if the last fails.
  const words = readWords(texts, false);
  for (const attempt of [
    () => (jointOf(words) ? suggestCross : suggestOne)(words, false),
    () => suggestOneOrTwo(withLastWordFinished(words), false),
    () => suggestOneOrTwo(readWords(texts, true), true),
    () => suggestOneOrTwo(words.map(strayIfUnknown), false),
  ]) {
    const suggestions = attempt();
    if (suggestions.length > 0) return suggestions;
  }
  return [];
}

/** The breeds of `suggestBreeds`, each once. */
export function searchBreeds(query: string): Breed[] {
  return [
    ...new Set(
      suggestBreeds(query).flatMap(({ breed, secondBreed = breed }) => [breed, secondBreed]),
    ),
  ];
}
