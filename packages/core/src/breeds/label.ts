import { MIXED_BREED, OTHER_BREED, findBreed } from './catalogue';

const SAYS_MIX = /\b(mix|mixed|cross|crossbreed)\b/i;

interface BreedChoice {
  breed: string;
  breedOther: string;
  isMix: boolean;
}

/** "Beagle", "Border Collie mix", or the owner's own words for a breed that is not listed. */
export function breedLabel({ breed, breedOther, isMix }: BreedChoice): string {
  const name = (breed === OTHER_BREED && breedOther) || (findBreed(breed)?.name ?? breed);
  return isMix && breed !== MIXED_BREED && !SAYS_MIX.test(name) ? `${name} mix` : name;
}
