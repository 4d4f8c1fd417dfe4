import { placeLabel } from '@dos/core/api/places';
import { greatCircleKm } from '@dos/core/places/distance';
import type { Position } from '@dos/core/places/grid';
import { describesArea } from '../gazetteer/areas';
import { placeIndex } from '../gazetteer/gazetteer';
import { keyOfWords } from '../gazetteer/name-keys';
import type { NameMatch, PlaceIndex } from '../gazetteer/place-index';
import {
  addressParts,
  continuesStreet,
  endsStreet,
  hasBritishPostcode,
  isNumber,
  isSortingCode,
  looksLikeStreet,
} from './address-parts';
import { NEAR_KM, SAME_PLACE_KM, type Geocoder } from './geocoder';

const LONGEST_NAME_WORDS = 6;
/** Only a city this large is believed on thin evidence. */
const CITY_POPULATION = 100_000;
/** "London" alone means the one that is this many times larger than any other. */
const DOMINANCE = 10;
const OTHER_NAME_WEIGHT = 0.25;

/** A run of words that might be the town, and what stands around it. */
interface Span {
  words: string[];
  before: string[];
  after: string[];
  partBefore: string[] | undefined;
  partsAfter: string[][];
}

interface Reading extends NameMatch {
  /** Words that the town and its area account for; 0 when a later part stays unexplained. */
  explained: number;
}

function* spansOf(parts: string[][]): Generator<Span> {
  for (const [at, part] of parts.entries()) {
    for (let start = 0; start < part.length; start++) {
      for (let end = start + 1; end <= Math.min(part.length, start + LONGEST_NAME_WORDS); end++) {
        if (isNumber(part[end - 1] ?? '')) break;
        yield {
          words: part.slice(start, end),
          before: part.slice(0, start),
          after: part.slice(end),
          partBefore: parts[at - 1],
          partsAfter: parts.slice(at + 1),
        };
      }
    }
  }
}

function withoutNumbers(words: string[]): string[] {
  return words.filter((word) => !isNumber(word));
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
  return isCity && !continuesStreet(previous) && looksLikeStreet(withoutNumbers(before));
}

/** In "Headington, Oxford" the suburb shows which Oxford is meant. */
function followsNeighbour(index: PlaceIndex, { partBefore }: Span, id: number): boolean {
  if (!partBefore || looksLikeStreet(partBefore)) return false;
  return [...index.named(keyOfWords(partBefore))].some(
    (other) => greatCircleKm(index.position(other.id), index.position(id)) <= SAME_PLACE_KM,
  );
}

/** In "Staines, Middlesex" or "Smallville, Washington" the last name is not the town. */
function isAreaOfPartBefore(index: PlaceIndex, span: Span, id: number): boolean {
  const { words, before, partBefore } = span;
  if (!partBefore || before.length > 0 || looksLikeStreet(partBefore)) return false;
  if (index.isTerritory(keyOfWords(words))) return true;
  const followsPlace = !index.named(keyOfWords(partBefore)).next().done;
  return followsPlace && index.population(id) < CITY_POPULATION;
}

function read(index: PlaceIndex, span: Span, match: NameMatch): Reading | null {
  const area = index.area(match.id);
  const isCity = index.population(match.id) >= CITY_POPULATION;
  const after = withoutNumbers(span.after).filter((word) => !isSortingCode(word, area.countryCode));
  if (!standsClearOfStreet(span, isCity) || !describesArea(area, after)) return null;
  const hasNeighbour = followsNeighbour(index, span, match.id);
  if (!hasNeighbour && isAreaOfPartBefore(index, span, match.id)) return null;

  const later = span.partsAfter.map(withoutNumbers);
  const unexplained = later.filter((words) => !describesArea(area, words));
  if (unexplained.length === 0) {
    const support = after.length + later.flat().length + Number(hasNeighbour);
    // A closing "UK" is the country, although a village in Siberia has that name.
    const isOtherTerritory =
      index.isTerritory(keyOfWords(span.words)) && !describesArea(area, span.words);
    if (isOtherTerritory && !isCity && support === 0) return null;
    return { ...match, explained: span.words.length + support };
  }
  // "München, Bayern" holds a word that the data lacks; "Oxford, France" contradicts itself.
  const isContradicted = unexplained.some((words) =>
    [keyOfWords(words), words[0], words.at(-1)].some((key) => key && index.isTerritory(key)),
  );
  return isCity && !isContradicted ? { ...match, explained: 0 } : null;
}

function fullestReadings(index: PlaceIndex, address: string): Reading[] {
  const isBritish = hasBritishPostcode(address);
  const readings = [...spansOf(addressParts(address))].flatMap((span) =>
    [...index.named(keyOfWords(span.words))]
      .filter(({ id }) => !isBritish || index.area(id).countryCode === 'GB')
      .flatMap((match) => read(index, span, match) ?? []),
  );
  const most = readings.reduce((found, { explained }) => Math.max(found, explained), 0);
  return readings.filter(({ explained }) => explained === most);
}

function onlyPlausible(index: PlaceIndex, readings: Reading[], near?: Position): Reading | null {
  const kmFrom = (position: Position, { id }: Reading): number =>
    greatCircleKm(position, index.position(id));
  const weight = ({ id, isMainName }: Reading): number =>
    index.population(id) * (isMainName ? 1 : OTHER_NAME_WEIGHT);
  const dominant = (candidates: Reading[]): Reading | null => {
    const [best, ...others] = candidates.toSorted((a, b) => weight(b) - weight(a));
    if (!best) return null;
    const rival = others.find((other) => kmFrom(index.position(best.id), other) > SAME_PLACE_KM);
    return rival && weight(best) < DOMINANCE * weight(rival) ? null : best;
  };

  const overall = dominant(readings);
  // A nearby village that once bore a city's name does not outweigh that city.
  const local = readings.filter(
    (reading) => near && kmFrom(near, reading) <= NEAR_KM && (reading.isMainName || !overall),
  );
  return local.length > 0 ? dominant(local) : overall;
}

/** Finds the town of an address in the bundled gazetteer. */
export const townGeocoder: Geocoder = {
  async locate(address, near) {
    const index = await placeIndex();
    const town = onlyPlausible(index, fullestReadings(index, address), near);
    if (!town) return null;
    const place = index.place(town.id);
    return { lat: place.lat, lng: place.lng, label: placeLabel(place), precision: 'town' };
  },
};
