import { MIXED_BREED, OTHER_BREED, findBreed } from './catalogue';

const SAYS_MIX = /\b(mix|mixed|cross|crossbreed)\b/i;

interface BreedChoice {
  breed: string;
  breedOther: string;
  isMix: boolean;
  secondBreed?: string | null;
}

/** "Beagle", "Border Collie mix", "Pug × Beagle", or the owner's words for an unlisted breed. */
export function breedLabel({ breed, breedOther, isMix, secondBreed }: BreedChoice): string {
  const name = (breed === OTHER_BREED && breedOther) || (findBreed(breed)?.name ?? breed);
  if (secondBreed) return `${name} × ${findBreed(secondBreed)?.name ?? secondBreed}`;
  return isMix && breed !== MIXED_BREED && !SAYS_MIX.test(name) ? `${name} mix` : name;
}
