import { searchWords } from '@dos/core/folding';

const TRAILING_STREET_WORDS = new Set(
  `street st road rd avenue ave av lane ln drive dr boulevard blvd way place pl square sq court ct
  close crescent terrace gardens row parade highway hwy parkway pkwy circle walk hill park green
  grove mews broadway`.split(/\s+/),
);
const LEADING_STREET_WORDS = new Set(
  `rue avenue boulevard place chemin route quai allee via viale corso piazza calle avenida plaza
  paseo carrer rua praca ul ulica`.split(/\s+/),
);
const PARTICLES = new Set('de du des la le di del della da do dos of am an der'.split(' '));
const STREET_ENDING = /(?:strasse|str|weg|platz|gasse|allee|straat|laan|gatan|vej|gade|utca)$/;

const TOWN_CENTRE = /\b(?:city|town) cent(?:re|er)\b/gi;
const BRITISH_POSTCODE = /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/i;

/** The words between each pair of commas or line breaks. */
export function addressParts(address: string): string[][] {
  return address
    .replace(TOWN_CENTRE, ' ')
    .split(/[,;\n，、]/)
    .map(searchWords)
    .filter((words) => words.length > 0);
}

/** A house number or a piece of a postcode. */
export function isNumber(word: string): boolean {
  return /\d/.test(word);
}

export function hasBritishPostcode(address: string): boolean {
  return BRITISH_POSTCODE.test(address);
}

/** "Road" in "London Road", or "Hauptstr." */
export function endsStreet(word: string): boolean {
  return TRAILING_STREET_WORDS.has(word) || STREET_ENDING.test(word);
}

/** "Via" in "Via Roma", or "de" in "Rue de Paris": what follows belongs to the street's name. */
export function continuesStreet(word: string): boolean {
  return LEADING_STREET_WORDS.has(word) || PARTICLES.has(word);
}

export function looksLikeStreet(words: string[]): boolean {
  // A leading "St" is a saint.
  return words
    .slice(words[0] === 'st' ? 1 : 0)
    .some((word) => isNumber(word) || endsStreet(word) || LEADING_STREET_WORDS.has(word));
}
