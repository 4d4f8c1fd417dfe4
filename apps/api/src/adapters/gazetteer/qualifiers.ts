import { KM_PER_DEGREE, greatCircleKm } from '@dos/core/places/distance';
import type { Position } from '@dos/core/places/grid';
import { areaKeys, countryKeys, postalAbbreviation, territoryKeys } from './areas';
import { keyOfWords, nameKey, shortName } from './name-keys';
import type { County, PlaceIndex } from './place-index';
import { POSTAL_COUNTIES, SHORTENED_COUNTIES } from './postal-counties';

/** How the words after a town's name bear on one town. */
export interface Support {
  /** About one for each word that fits the town, and a little off for each that is unknown. */
  fit: number;
  /** Whether something smaller than its country fits. */
  isNarrowed: boolean;
  /** Whether they name a county of its country that lies far from it. */
  namesFarCounty: boolean;
  /** Whether they name a county or a town anywhere else, at home or abroad. */
  namesOtherPlace: boolean;
  /** Runs of words that say nothing of this town. */
  unknown: string[][];
}

/** What a word is worth. The firmest evidence wins: "Newark, New York" is not the one beside it. */
const WORTH = { ownArea: 1, countyAround: 0.8, abbreviation: 0.75, cityAround: 0.7, unknown: -0.1 };
const LONGEST_PHRASE_WORDS = 6;
/** Borders have moved: Croydon left Surrey in 1965, and its addresses did not. */
const COUNTY_MARGIN_KM = 10;
const FAR_FROM_COUNTY_KM = 50;
/** A city's districts lie within about 5 km for 10,000 people and 30 km for ten million. */
const CITY_REACH = { km: 0.6, exponent: 0.25 };
/** What the post puts around names without changing them. */
const FILLERS = new Set(['cedex', 'co', 'county', 'near', 'nr', 'in', 'bei', 'b', 'the']);
/** Some countries have regions of these names, but "South" in "South Wales" is none of them. */
const COMPASS_POINT = /^(?:(?:north|south|east|west)(?:ern)? ?)+$|^central$/;

function isAround(county: County, { lat, lng }: Position, marginKm = COUNTY_MARGIN_KM): boolean {
  const latMargin = marginKm / KM_PER_DEGREE;
  const lngMargin = latMargin / Math.cos((lat * Math.PI) / 180);
  return (
    lat >= county.south - latMargin &&
    lat <= county.north + latMargin &&
    lng >= county.west - lngMargin &&
    lng <= county.east + lngMargin
  );
}

/** "Herts", "Calif", "NRW" and "N Yorks": the first letter, then some of the rest in order. */
function abbreviates(phrase: string, key: string): boolean {
  if (phrase[0] !== key[0]) return false;
  let at = 0;
  for (const letter of phrase.replaceAll(' ', '')) {
    at = key.indexOf(letter, at) + 1;
    if (at === 0) return false;
  }
  return true;
}

function remembered<Value>(find: (key: string) => Value): (key: string) => Value {
  const found = new Map<string, Value>();
  return (key) => {
    const value = found.get(key) ?? find(key);
    found.set(key, value);
    return value;
  };
}

/** Reads districts, counties, states and countries. One serves one text, and keeps its look-ups. */
export class Qualifiers {
  readonly counties = remembered((key) => {
    const postal = POSTAL_COUNTIES.get(key);
    const inFull = SHORTENED_COUNTIES.get(key);
    const names = inFull ? [key, inFull] : [key];
    return [
      ...names.flatMap((name) => this.index.countiesNamed(name)),
      ...(postal ? [postal] : []),
    ];
  });
  readonly towns = remembered((key) => [...this.index.named(key)]);

  constructor(
    private readonly index: PlaceIndex,
    /** While someone types, the last word may be unfinished. */
    private readonly isTyping: boolean,
  ) {}

  /** Null when the words name another state or country, as in "Oxford, France". */
  support(id: number, parts: string[][]): Support | null {
    const support: Support = {
      fit: 0,
      isNarrowed: false,
      namesFarCounty: false,
      namesOtherPlace: false,
      unknown: [],
    };
    if (parts.length === 0) return support;
    const worthOf = this.valuer(id);
    const { countryCode } = this.index.area(id);
    const country = countryKeys(countryCode);

    for (const words of parts) {
      let run: string[] = [];
      for (let at = 0; at < words.length;) {
        const phrase = this.longestPhrase(words.slice(at), words === parts.at(-1), worthOf);
        if (phrase) {
          support.fit += phrase.worth * phrase.length;
          support.isNarrowed ||= !country.includes(phrase.key);
          run = [];
        } else if (!FILLERS.has(words[at] ?? '')) {
          if (run.length === 0) support.unknown.push(run);
          run.push(words[at] ?? '');
          support.fit += WORTH.unknown;
        }
        at += phrase?.length ?? 1;
      }
    }
    support.namesOtherPlace = support.unknown
      .map(keyOfWords)
      .some((key) => this.counties(key).length + this.towns(key).length > 0);
    support.namesFarCounty = support.unknown.some((run) => {
      const counties = this.counties(keyOfWords(run)).filter(
        (county) => county.countryCode === countryCode,
      );
      const isClose = (county: County): boolean =>
        isAround(county, this.index.position(id), FAR_FROM_COUNTY_KM);
      return counties.length > 0 && !counties.some(isClose);
    });
    const namesTerritory = (run: string[]): boolean =>
      !COMPASS_POINT.test(run.join(' ')) &&
      run.some((_, at) => this.index.isTerritory(keyOfWords(run.slice(at))));
    return support.unknown.some(namesTerritory) ? null : support;
  }

  private longestPhrase(
    words: string[],
    endsText: boolean,
    worthOf: (key: string, isUnfinished: boolean) => number,
  ): { key: string; length: number; worth: number } | undefined {
    for (let length = Math.min(words.length, LONGEST_PHRASE_WORDS); length > 0; length--) {
      const key = keyOfWords(words.slice(0, length));
      const worth = worthOf(key, this.isTyping && endsText && length === words.length);
      if (worth > 0) return { key, length, worth };
    }
    return undefined;
  }

  private valuer(id: number): (key: string, isUnfinished: boolean) => number {
    const { index } = this;
    const area = index.area(id);
    const position = index.position(id);
    const own = [...territoryKeys(area), ...areaKeys(area.county)];
    // "a. M." stands for the end of Frankfurt am Main.
    const ending = nameKey(index.name(id).slice(shortName(index.name(id)).length));
    const shortenable = [...areaKeys(area.region), ...areaKeys(area.county), ending];
    // Where states have official codes, "MA" is never Maine.
    const shortest = postalAbbreviation(area) ? 3 : 2;
    const isCountyAround = (county: County): boolean =>
      county.countryCode === area.countryCode && isAround(county, position);
    const isCityAround = (city: { id: number }): boolean =>
      city.id < id &&
      greatCircleKm(position, index.position(city.id)) <=
        CITY_REACH.km * index.population(city.id) ** CITY_REACH.exponent;

    return (key, isUnfinished) => {
      if (own.includes(key) || own.includes(key.replaceAll(' ', ''))) return WORTH.ownArea;
      const isShortened = (name: string): boolean =>
        key.length >= shortest &&
        (key.length <= 2 || !index.isTerritory(key)) &&
        (abbreviates(key, name) || name.endsWith(` ${key}`));
      if (this.counties(key).some(isCountyAround)) return WORTH.countyAround;
      if (shortenable.some(isShortened)) return WORTH.abbreviation;
      if (this.towns(key).some(isCityAround)) return WORTH.cityAround;
      if (!isUnfinished) return 0;
      if (own.some((name) => name.startsWith(key))) return WORTH.abbreviation;
      const startsPostal = [...POSTAL_COUNTIES].some(
        ([name, county]) => name.startsWith(key) && isCountyAround(county),
      );
      return startsPostal ? WORTH.abbreviation : 0;
    };
  }
}
