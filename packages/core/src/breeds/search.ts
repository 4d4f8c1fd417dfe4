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

function slipsIn(typed: string, word: string): number {
  const allowed = typed.length >= 7 ? 2 : typed.length >= 4 ? 1 : 0;
  return slipsToStartOf(word, typed, allowed);
}

/** Pairs each typed word with a different word of the alias, in any order. */
function costByWords(typedWords: string[], { words }: Alias): number {
  let unused = words;
  let slips = 0;
  let letters = 0;
  for (const typed of typedWords) {
    const slipsByWord = unused.map((word) => slipsIn(typed, word));
    const fewest = Math.min(...slipsByWord);
    if (fewest === Infinity) {
      if (FILLER_WORDS.has(typed)) continue;
      return Infinity;
    }
    const matched = slipsByWord.indexOf(fewest);
    unused = unused.filter((_, position) => position !== matched);
    slips += fewest;
    letters += typed.length;
  }
  if (letters === 0) return Infinity;
  const isWhole = unused.length === 0 && letters + slips >= words.join('').length;
  const skipsFirstWord = unused[0] === words[0];
  return slips * COST.slip + (isWhole ? 0 : COST.partial) + (skipsFirstWord ? COST.laterWord : 0);
}

function costAsOneWord(typed: string, { joined }: Alias): number {
  const slips = slipsIn(typed, joined);
  return slips * COST.slip + (typed.length + slips >= joined.length ? 0 : COST.partial);
}

/**
 * Breeds that match what was typed, best first, whatever its case, accents or word order and
 * despite a typo. An empty query gives the popular breeds.
 */
export function searchBreeds(query: string): Breed[] {
  if (query.length > LONGEST_QUERY) return [];
  const typedWords = searchWords(query);
  if (typedWords.length === 0) return POPULAR_BREED_IDS.flatMap((id) => findBreed(id) ?? []);

  const typed = typedWords.join('');
  const costOf = (alias: Alias): number =>
    Math.min(costByWords(typedWords, alias), costAsOneWord(typed, alias)) +
    (alias.isNickname ? COST.nickname : 0);

  index ??= BREEDS.map(indexBreed);
  const matches = index
    .map(({ breed, popularity, aliases }) => ({
      breed,
      popularity,
      cost: Math.min(...aliases.map(costOf)),
    }))
    .filter(({ cost }) => cost < Infinity);

  // Guesses at a typo are noise beside matches that need fewer of them.
  const fewestSlips = Math.floor(Math.min(...matches.map(({ cost }) => cost)) / COST.slip);
  return matches
    .filter(({ cost }) => cost < (fewestSlips + 1) * COST.slip)
    .sort((a, b) => a.cost + a.popularity - (b.cost + b.popularity))
    .map(({ breed }) => breed);
}
