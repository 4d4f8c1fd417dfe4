import {
  addressParts,
  continuesStreet,
  endsStreet,
  hasBritishPostcode,
  isNumber,
  looksLikeStreet,
} from './address-parts';
import { territoryKeys } from './areas';
import { keyOfWords, townKeys } from './name-keys';
import type { NameMatch, PlaceIndex } from './place-index';
import { Qualifiers } from './qualifiers';

/** One town that a text may mean. */
export interface Reading extends NameMatch {
  /** How much of the text the town and its surroundings account for, in words. */
  fit: number;
  isWholeName: boolean;
  /** Worth suggesting, but not worth a pin: "Oxford" in "Oxford House". */
  isDoubtful: boolean;
  /** A county that does not fit may be a historic one at home, but abroad it means a wrong town. */
  isDoubtfulAbroad?: boolean;
}

/** A run of words that might be the town, and what stands around it. */
interface Span {
  words: string[];
  before: string[];
  after: string[];
  partBefore: string[] | undefined;
  /** The rest of its own part, then each later one, without numbers. */
  following: string[][];
}

/** Only a city this large is believed on thin evidence. */
export const CITY_POPULATION = 100_000;
/** "Central Manchester" is Manchester, though a name such as Greater Noida fits a little better. */
const CITY_PREFIX = { pattern: /^(?:central|greater|downtown)$/, fit: 0.8 };
const LONGEST_NAME_WORDS = 8;
/** No town is followed by more words than this, which bounds the work on a long text. */
const LONGEST_TAIL_WORDS = 12;
/** Matches come largest first, so those past this many are too small to win. */
const COMPLETIONS = 400;

function withoutNumbers(words: string[]): string[] {
  return words.filter((word) => !isNumber(word));
}

function* spansOf(parts: string[][]): Generator<Span> {
  for (const [at, part] of parts.entries()) {
    for (let start = 0; start < part.length; start++) {
      for (let end = start + 1; end <= Math.min(part.length, start + LONGEST_NAME_WORDS); end++) {
        if (isNumber(part[end - 1] ?? '')) break;
        const tail = [part.slice(end), ...parts.slice(at + 1)];
        if (tail.flat().length > LONGEST_TAIL_WORDS) continue;
        yield {
          words: part.slice(start, end),
          before: part.slice(0, start),
          after: withoutNumbers(part.slice(end)),
          partBefore: parts[at - 1],
          following: tail.map(withoutNumbers).filter((words) => words.length > 0),
        };
      }
    }
  }
}

/** Streets are often named after towns, so the words in front must show that the street is over. */
function standsClearOfStreet({ words, before, partBefore }: Span, isCity: boolean): boolean {
  const previous = before.at(-1);
  if (previous === undefined) return true;
  if (words.every(endsStreet)) return false;
  if (isNumber(previous)) {
    const isHouseNumber = !partBefore && before.length === 1 && !/^\d{4,}$/.test(previous);
    return !isHouseNumber;
  }
  if (endsStreet(previous)) return withoutNumbers(before).length > 1 || !continuesStreet(previous);
  // A lone letter is the country in "D-80331", and two are the end of a Dutch postcode.
  if (previous.length <= 2 && isNumber(before.at(-2) ?? '')) return true;
  return isCity && !continuesStreet(previous);
}

/** In "Staines, Middlesex" or "Smallville, Washington" the last name is not the town. */
function isAreaOfNameBefore(index: PlaceIndex, known: Qualifiers, span: Span, id: number): boolean {
  const name = span.before.length > 0 ? span.before : span.partBefore;
  if (!name || looksLikeStreet(name)) return false;
  const key = keyOfWords(span.words);
  const population = index.population(id);
  const isInNamesake = index.area(id).county.includes(index.name(id));
  return (
    index.isTerritory(key) ||
    (!isInNamesake && known.counties(key).some((county) => county.population > population)) ||
    (population < CITY_POPULATION && known.towns(keyOfWords(name)).length > 0)
  );
}

function read(index: PlaceIndex, known: Qualifiers, span: Span, match: NameMatch): Reading[] {
  const isCity = index.population(match.id) >= CITY_POPULATION;
  if (!standsClearOfStreet(span, isCity)) return [];
  const support = known.support(match.id, span.following);
  if (!support) return [];
  const hasPrefix = isCity && CITY_PREFIX.pattern.test(span.before.join(' '));
  if (!support.isNarrowed && !hasPrefix && isAreaOfNameBefore(index, known, span, match.id)) {
    return [];
  }

  const key = keyOfWords(span.words);
  const [next = ''] = span.after;
  // Unknown words that close an address, as in "Hauptstr. 5, Landau Pfalz", are an area.
  const closesAddress =
    span.following.length === 1 &&
    [...(span.partBefore ?? []), ...span.before].some(endsStreet) &&
    !looksLikeStreet(span.after);
  const runsOn = support.unknown[0]?.[0] === next && !next.endsWith('shire') && !closesAddress;
  // "Sunnyside, 3 Mill Lane" starts with a house, and "München, Hauptstr. 5" with a city.
  const precedesStreet = support.unknown.some(looksLikeStreet);
  // A closing "UK" is the country, although a village in Siberia has that name.
  const isOtherTerritory =
    support.fit <= 0 &&
    index.isTerritory(key) &&
    !territoryKeys(index.area(match.id)).includes(key);
  // "Isle of Wight" on its own is the county, although a village in Virginia has that name.
  const isOtherCounty =
    support.fit <= 0 &&
    !isCity &&
    known.counties(key).some(({ countryCode }) => countryCode !== index.area(match.id).countryCode);
  const isDoubtful =
    runsOn || support.namesFarCounty || (!isCity && (precedesStreet || isOtherTerritory));
  return [
    {
      ...match,
      fit: span.words.length + support.fit + (hasPrefix ? CITY_PREFIX.fit : 0),
      isWholeName: true,
      isDoubtful,
      isDoubtfulAbroad: support.namesOtherPlace || isOtherCounty,
    },
  ];
}

function completionsOf(index: PlaceIndex, words: string[]): Reading[] {
  const readings: Reading[] = [];
  if (words.length === 0) return readings;
  for (const match of index.startingWith(keyOfWords(words))) {
    readings.push({ ...match, fit: words.length, isWholeName: false, isDoubtful: true });
    if (readings.length === COMPLETIONS) break;
  }
  return readings;
}

/** Every way to read the text as a town, with any street before it and any areas after it. */
export function readingsOf(index: PlaceIndex, text: string, { isTyping = false } = {}): Reading[] {
  const parts = addressParts(text);
  const known = new Qualifiers(index, isTyping);
  const readings = [...spansOf(parts)].flatMap((span) =>
    townKeys(span.words)
      .flatMap(known.towns)
      .flatMap((match) => read(index, known, span, match)),
  );
  if (isTyping) readings.push(...completionsOf(index, withoutNumbers(parts.flat())));
  return hasBritishPostcode(text)
    ? readings.filter(({ id }) => index.area(id).countryCode === 'GB')
    : readings;
}
