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
  ZA: ['sa', 'rsa'],
};

/** GeoNames names most regions in English alone. */
const REGION_NICKNAMES: Record<string, string[]> = {
  'CA.10': ['pq'],
  'DE.02': ['bayern'],
  'DE.05': ['hessen'],
  'DE.06': ['niedersachsen'],
  'DE.07': ['nordrhein westfalen'],
  'DE.13': ['sachsen'],
  'DE.14': ['sachsen anhalt'],
  'DE.15': ['thuringen', 'thueringen'],
  'GB.NIR': ['ni', 'ulster'],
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

const ADMINISTRATIVE_PREFIX =
  /^(?:(?:[a-z]+ ){0,2}(?:state|county|city|borough|district|province) of|county|greater|sir|gemeente|regierungsbezirk|(?:provincia|departement|citta metropolitana) (?:de la|de l|des|del|de|di|du|d)) /;
const ADMINISTRATIVE_SUFFIX = / (?:county borough|county|province|state|council|municipality)$/;

const englishNames = new Intl.DisplayNames('en', { type: 'region' });
const countryKeyCache = new Map<string, string[]>();

export function parseArea(stored: string): Area {
  const [countryCode = '', regionCode = '', region = '', county = ''] = stored.split('\t');
  return { countryCode, regionCode, region, county };
}

export function countryName(code: string): string {
  return englishNames.of(code) ?? code;
}

export function countryKeys(code: string): string[] {
  let keys = countryKeyCache.get(code);
  if (!keys) {
    const { language } = new Intl.Locale('und', { region: code }).maximize();
    const ownName = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code) ?? code;
    keys = [code, countryName(code), ownName, ...(COUNTRY_NICKNAMES[code] ?? [])].map(nameKey);
    countryKeyCache.set(code, keys);
  }
  return keys;
}

/** "County Durham" is also "Durham". */
export function areaKeys(name: string): string[] {
  const key = nameKey(name);
  const short = key.replace(ADMINISTRATIVE_PREFIX, '').replace(ADMINISTRATIVE_SUFFIX, '');
  return key ? [...new Set([key, short])] : [];
}

export function postalAbbreviation({ countryCode, regionCode }: Area): string | undefined {
  return /^[A-Z]{2,}$/.test(regionCode)
    ? regionCode.toLowerCase()
    : POSTAL_ABBREVIATIONS[`${countryCode}.${regionCode}`];
}

/** What people call the area's country and region. */
export function territoryKeys(area: Area): string[] {
  const abbreviation = postalAbbreviation(area);
  return [
    ...countryKeys(area.countryCode),
    ...areaKeys(area.region),
    ...(REGION_NICKNAMES[`${area.countryCode}.${area.regionCode}`] ?? []),
    ...(abbreviation ? [abbreviation] : []),
  ];
}
