import { nameKey } from './name-keys';

/** Where a place lies. Any part but the country may be empty. */
export interface Area {
  countryCode: string;
  regionCode: string;
  region: string;
  county: string;
}

const COUNTRY_NICKNAMES: Record<string, string[]> = {
  AE: ['uae'],
  CH: ['suisse', 'svizzera'],
  CZ: ['czech republic'],
  GB: ['uk', 'u k', 'great britain', 'britain'],
  NL: ['holland', 'the netherlands'],
  TR: ['turkey'],
  US: ['usa', 'u s a', 'u s', 'united states of america'],
};

/** GeoNames numbers these regions, while their addresses use letters. */
const POSTAL_ABBREVIATIONS: Record<string, string> = {
  'AU.01': 'act',
  'AU.02': 'nsw',
  'AU.03': 'nt',
  'AU.04': 'qld',
  'AU.05': 'sa',
  'AU.06': 'tas',
  'AU.07': 'vic',
  'AU.08': 'wa',
  'CA.01': 'ab',
  'CA.02': 'bc',
  'CA.03': 'mb',
  'CA.04': 'nb',
  'CA.05': 'nl',
  'CA.07': 'ns',
  'CA.08': 'on',
  'CA.09': 'pe',
  'CA.10': 'qc',
  'CA.11': 'sk',
  'CA.12': 'yt',
  'CA.13': 'nt',
  'CA.14': 'nu',
};

const ADMINISTRATIVE_WORDS = /^(?:state of|county|province of) | (?:county|province|state)$/;

const englishNames = new Intl.DisplayNames('en', { type: 'region' });
const countryKeyCache = new Map<string, string[]>();

export function parseArea(stored: string): Area {
  const [countryCode = '', regionCode = '', region = '', county = ''] = stored.split('\t');
  return { countryCode, regionCode, region, county };
}

export function countryName(code: string): string {
  return englishNames.of(code) ?? code;
}

function countryKeys(code: string): string[] {
  let keys = countryKeyCache.get(code);
  if (!keys) {
    const { language } = new Intl.Locale('und', { region: code }).maximize();
    const ownName = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code) ?? code;
    keys = [code, countryName(code), ownName, ...(COUNTRY_NICKNAMES[code] ?? [])].map(nameKey);
    countryKeyCache.set(code, keys);
  }
  return keys;
}

function longAndShort(name: string): string[] {
  const key = nameKey(name);
  return key ? [key, key.replace(ADMINISTRATIVE_WORDS, '')] : [];
}

/** What people call the area's country and region. */
export function territoryKeys({ countryCode, regionCode, region }: Area): string[] {
  const abbreviation = /^[A-Z]{2,}$/.test(regionCode)
    ? regionCode.toLowerCase()
    : POSTAL_ABBREVIATIONS[`${countryCode}.${regionCode}`];
  return [
    ...countryKeys(countryCode),
    ...longAndShort(region),
    ...(abbreviation ? [abbreviation] : []),
  ];
}

/**
 * Whether `words` are nothing but names of the area, as in "il usa". While someone is still
 * typing, the last name may be unfinished.
 */
export function describesArea(area: Area, words: string[], { isTyping = false } = {}): boolean {
  const keys = [...new Set([...territoryKeys(area), ...longAndShort(area.county)])];
  const covers = (rest: string): boolean =>
    rest === '' ||
    keys.some(
      (key) =>
        (isTyping && key.startsWith(rest)) ||
        (`${rest} `.startsWith(`${key} `) && covers(rest.slice(key.length + 1))),
    );
  return covers(words.join(' '));
}
