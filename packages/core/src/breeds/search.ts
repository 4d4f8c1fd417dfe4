import { searchWords } from '../text';
import { BREEDS, type Breed, findBreed } from './catalogue';
import { POPULAR_BREED_IDS } from './popular';
import { slipsToStartOf } from './typos';

/** One of the things that a breed is called. */
interface Alias {
  words: string[];
  /** Without spaces, so that "shihtzu" and "bull dog" match too. */
  joined: string;
  isNickname: boolean;
}

interface Entry {
  breed: Breed;
  popularity: number;
  aliases: Alias[];
}

/** Costs are in places on the popularity list; the cheapest breed comes first. */
const COST = { nickname: 15, laterWord: 20, partial: 200, slip: 400 };

/** People add these to a breed's name, so they need not match. */
const FILLER_WORDS = new Set(['dog', 'puppy', 'mix', 'mixed', 'cross', 'x', 'breed', 'and']);

const LONGEST_QUERY = 80;

let index: Entry[] | undefined;

function indexBreed(breed: Breed): Entry {
  const place = POPULAR_BREED_IDS.indexOf(breed.id);
  return {
    breed,
    popularity: place === -1 ? POPULAR_BREED_IDS.length + COST.laterWord : place,
    aliases: [breed.name, ...breed.nicknames].map((alias, position) => {
      const words = searchWords(alias);
      return { words, joined: words.join(''), isNickname: position > 0 };
    }),
  };
}

/** A short word gets no benefit of the doubt: one slip turns it into too many others. */
function slipsIn(typed: string, word: string, tolerance: number): number {
  const forItsLength = typed.length >= 7 ? 2 : typed.length >= 4 ? 1 : 0;
  return slipsToStartOf(word, typed, Math.min(tolerance, forItsLength));
}

/** Pairs each typed word with a different word of the alias, in any order. */
function costByWords(typedWords: string[], { words }: Alias, tolerance: number): number {
  let unused = words;
  let slips = 0;
  let letters = 0;
  for (const typed of typedWords) {
    const match = unused.find((word) => slipsIn(typed, word, tolerance) < Infinity);
    if (match === undefined) {
      if (FILLER_WORDS.has(typed)) continue;
      return Infinity;
    }
    const position = unused.indexOf(match);
    unused = unused.filter((_, other) => other !== position);
    slips += slipsIn(typed, match, tolerance);
    letters += typed.length;
  }
  if (letters === 0) return Infinity;
  const isWhole = unused.length === 0 && letters + slips >= words.join('').length;
  const skipsFirstWord = unused[0] === words[0];
  return slips * COST.slip + (isWhole ? 0 : COST.partial) + (skipsFirstWord ? COST.laterWord : 0);
}

function costAsOneWord(typed: string, { joined }: Alias, tolerance: number): number {
  const slips = slipsIn(typed, joined, tolerance);
  return slips * COST.slip + (typed.length + slips >= joined.length ? 0 : COST.partial);
}

function rankBreeds(typedWords: string[], tolerance: number): Breed[] {
  const typed = typedWords.join('');
  const matches: { breed: Breed; cost: number }[] = [];
  index ??= BREEDS.map(indexBreed);
  for (const { breed, popularity, aliases } of index) {
    let cheapest = Infinity;
    for (const alias of aliases) {
      const cost = Math.min(
        costByWords(typedWords, alias, tolerance),
        costAsOneWord(typed, alias, tolerance),
      );
      cheapest = Math.min(cheapest, cost + (alias.isNickname ? COST.nickname : 0));
    }
    if (cheapest < Infinity) matches.push({ breed, cost: cheapest + popularity });
  }
  return matches.sort((a, b) => a.cost - b.cost).map(({ breed }) => breed);
}

/**
 * Breeds that match what was typed, best first, whatever its case, accents or word order and
 * despite a typo. An empty query gives the popular breeds.
 */
export function searchBreeds(query: string): Breed[] {
  if (query.length > LONGEST_QUERY) return [];
  const typedWords = searchWords(query);
  if (typedWords.length === 0) return POPULAR_BREED_IDS.flatMap((id) => findBreed(id) ?? []);

  // Guesses at a typo are noise beside matches that need fewer of them.
  for (const tolerance of [0, 1, 2]) {
    const breeds = rankBreeds(typedWords, tolerance);
    if (breeds.length > 0) return breeds;
  }
  return [];
}
