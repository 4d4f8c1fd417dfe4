import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { asciiDigits } from './digits';

export type PhoneReading = { e164: string } | { problem: string };

/** Mexico dropped these mobile prefixes in 2019, but address books still hold them. */
const OLD_MEXICAN_PREFIX = /^\+52(?:1|04[45])(?=\d{10}$)/;

/** Reads a number as people type or paste it. */
export function readPhone(typed: string): PhoneReading {
  const international = asciiDigits(typed.normalize('NFKC'))
    // Contact apps wrap copied numbers in invisible direction marks.
    .replace(/[\s\p{Cf}\p{Pd}()[\]./·]/gu, '')
    // A paste may bring a label such as "Mobile:", a spreadsheet's apostrophe or a list's comma.
    .replace(/^\D*(?=\+)|^\p{L}+:|[,;]+$/gu, '')
    .replace(/^\+?00/, '+')
    .replace(OLD_MEXICAN_PREFIX, '+52');
  if (!international.startsWith('+')) {
    return { problem: 'Start with your country code, such as +44 or +1.' };
  }
  const number = parsePhoneNumberFromString(international, { extract: false });
  // Possible, not valid: new ranges open faster than the library's tables are updated.
  if (!number?.isPossible() || number.ext) {
    return { problem: 'That does not look like a phone number. Check the digits.' };
  }
  return { e164: number.number };
}

/** "GB" for a British number. */
export function countryOfPhone(e164: string): string | undefined {
  const number = parsePhoneNumberFromString(e164);
  return number?.country ?? number?.getPossibleCountries()[0];
}

/** "+44 20 7946 0000". */
export function spacedPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
