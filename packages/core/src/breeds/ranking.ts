import { NICKNAMES } from './aliases/nicknames';
import { TRANSLATIONS } from './aliases/translations';
import { BREEDS, type Breed } from './catalogue';
import { POPULAR_BREED_IDS } from './popular';
import { slipsBetween, soundOf } from './typos';
import { FAMILY_NAMES, breedWords, type ExtraKind } from './words';

/** Costs are in places on the popularity list; the cheapest breed comes first. */
const COST = { nickname: 15, translation: 30, laterWord: 20, partial: 200, unused: 260, slip: 400 };

/** One of the things that a breed is called. */
interface Alias {
  breed: Breed;
  cost: number;
  words: string[];
  /** Without spaces, so that "shihtzu" and "bull dog" match too. */
  joined: string;
}

export interface TypedWord {
  text: string;
  /** Set if the word need not be part of the breed's name. `stray` is one that we do not know. */
  kind: ExtraKind | 'stray' | undefined;
  /** The words of aliases that it may stand for, with the slips that each takes. */
  readings: Map<string, number>;
}

export interface Match {
  breed: Breed;
  cost: number;
  /** All of one of its names was typed. */
  isWhole: boolean;
}

/** A keyboard without umlauts writes "ae" for "ä". */
function spellingsOf(name: string): string[] {
  return [...new Set([name, name.replace(/[äöü]/g, '$&e')])];
}

function aliasesOf(breed: Breed): Alias[] {
  const place = POPULAR_BREED_IDS.indexOf(breed.id);
  const popularity = place === -1 ? POPULAR_BREED_IDS.length + COST.laterWord : place;
  const toAlias = (name: string, cost: number): Alias => {
    const words = breedWords(name);
    return { breed, cost: popularity + cost, words, joined: words.join('') };
  };
  const translations = TRANSLATIONS[breed.id]?.split(',') ?? [];
  return [
    toAlias(breed.name, 0),
    ...(NICKNAMES[breed.id]?.split(',') ?? []).map((name) => toAlias(name, COST.nickname)),
    ...translations.flatMap(spellingsOf).map((name) => toAlias(name, COST.translation)),
  ];
}

/** Each alias, under every one of its words and under all of them joined. */
const aliasesByWord = new Map<string, Alias[]>();
for (const alias of BREEDS.flatMap(aliasesOf)) {
  for (const word of new Set([...alias.words, alias.joined])) {
    aliasesByWord.set(word, [...(aliasesByWord.get(word) ?? []), alias]);
  }
}
const VOCABULARY = [...aliasesByWord.keys()].map((word) => ({ word, sound: soundOf(word) }));

export function readingsOf(typed: string, allowsSlips: boolean): Map<string, number> {
  const typedSound = allowsSlips && typed.length >= 5 ? soundOf(typed) : undefined;
  const singular = typed.length >= 4 && typed.endsWith('s') ? typed.slice(0, -1) : undefined;
  const readings = new Map<string, number>();
  for (const { word, sound } of VOCABULARY) {
    if (word.startsWith(typed) || word === singular) readings.set(word, 0);
    else if (allowsSlips) {
      const slips = sound === typedSound ? 1 : slipsBetween(word, typed);
      if (slips < Infinity) readings.set(word, slips);
    }
  }
  return readings;
}

const isMeaningless = ({ kind }: TypedWord): boolean =>
  kind === 'filler' || kind === 'mix' || kind === 'unknown';

/** Pairs each typed word with a different word of the alias, in any order. */
function matchWords(typedWords: TypedWord[], alias: Alias): Match | undefined {
  const unpaired = [...alias.words];
  const unused: TypedWord[] = [];
  let slips = 0;
  let isSpeltOut = true;
  for (const typed of typedWords) {
    const exact = unpaired.indexOf(typed.text);
    const at = exact >= 0 ? exact : unpaired.findIndex((word) => typed.readings.has(word));
    if (at === -1) {
      if (!typed.kind) return undefined;
      if (!isMeaningless(typed)) unused.push(typed);
      continue;
    }
    const [word = ''] = unpaired.splice(at, 1);
    const wordSlips = typed.readings.get(word) ?? 0;
    slips += wordSlips;
    isSpeltOut &&= typed.text.length + 2 * wordSlips >= word.length;
  }
  const hasEveryWord = unpaired.every((word) => word === 'dog');
  const isWhole = hasEveryWord && isSpeltOut;
  // An "English shepherd" is not a German one, nor a "Sakhalin husky" a Siberian.
  if (unused.some(({ kind }) => kind === 'place') && !hasEveryWord) return undefined;
  const isUnmistakable = isWhole && slips === 0 && !FAMILY_NAMES.has(alias.joined);
  if (unused.some(({ kind }) => kind === 'stray') && !isUnmistakable) return undefined;

  const cost =
    slips * COST.slip +
    unused.length * COST.unused +
    (isWhole ? 0 : COST.partial) +
    (unpaired[0] === alias.words[0] ? COST.laterWord : 0);
  return { breed: alias.breed, cost: alias.cost + cost, isWhole };
}

/** The aliases that the words spell when spaces are ignored. */
function matchJoined(typedWords: TypedWord[], allowsSlips: boolean, extraCost: number): Match[] {
  const typed = typedWords.map(({ text }) => text).join('');
  if (typed === '') return [];
  return [...readingsOf(typed, allowsSlips)].flatMap(([word, slips]) => {
    const isWhole = typed.length + 2 * slips >= word.length;
    const cost = extraCost + slips * COST.slip + (isWhole ? 0 : COST.partial);
    return (aliasesByWord.get(word) ?? [])
      .filter(({ joined }) => joined === word)
      .map((alias) => ({ breed: alias.breed, cost: alias.cost + cost, isWhole }));
  });
}

/** The breeds that the words could name, best first. */
export function rankBreeds(typedWords: TypedWord[], allowsSlips: boolean): Match[] {
  const needed = typedWords.filter(({ kind }) => !kind);
  const meaningful = typedWords.filter((typed) => !isMeaningless(typed));
  // The words that must be in the name choose first.
  const inOrder = [...needed, ...typedWords.filter(({ kind }) => kind)];
  const leads = needed[0] ? [needed[0]] : meaningful;
  const candidates = new Set(
    leads.flatMap(({ readings }) =>
      [...readings.keys()].flatMap((word) => aliasesByWord.get(word) ?? []),
    ),
  );
  const canJoin =
    needed.length < typedWords.length && !meaningful.some(({ kind }) => kind === 'stray');
  const hasPlace = meaningful.some(({ kind }) => kind === 'place');
  const unusedCost = (meaningful.length - needed.length) * COST.unused;
  const matches = [
    ...[...candidates].flatMap((alias) => matchWords(inOrder, alias) ?? []),
    ...matchJoined(typedWords, allowsSlips, 0),
    ...(canJoin ? matchJoined(needed, allowsSlips, unusedCost) : []).filter(
      ({ isWhole }) => isWhole || !hasPlace,
    ),
  ].sort((a, b) => a.cost - b.cost);

  const seen = new Set<Breed>();
  return matches.filter(({ breed }) => !seen.has(breed) && seen.add(breed));
}
