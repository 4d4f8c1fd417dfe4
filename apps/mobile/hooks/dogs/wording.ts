import type { DogProfile } from '@dos/core/api/dogs';
import { breedLabel } from '@dos/core/breeds/label';
import { ageOn } from '@dos/core/dogs/age';
import type { Temperament } from '@dos/core/dogs/temperament';
import { t } from 'i18next';
import { today } from '@/lib/i18n/dates';
import { dotted } from '@/lib/i18n/dotted';

type Birth = Pick<DogProfile, 'birthDate' | 'isBirthDateEstimated' | 'estimateUnit'>;
type BreedChoice = Pick<DogProfile, 'breed' | 'breedOther' | 'isMix'>;

/** "9 weeks", "3 years" or "about 2½ years". */
function ageText(dog: Birth): string {
  const { count, unit } = ageOn(today(), dog);
  if (count === 0) return t('dogs.age.newborn');
  const age = t(`dogs.age.${unit}`, { count }).replace('.5', '½');
  return dog.isBirthDateEstimated ? t('dogs.age.about', { age }) : age;
}

/** "Border Collie mix · 3 years". A draft may lack either part. */
export function breedAndAge(dog: BreedChoice & Birth): string {
  return dotted(dog.breed && breedLabel(dog), dog.birthDate && ageText(dog));
}

export function temperamentLabel(tag: Temperament): string {
  return t(`dogs.temperament.${tag}`);
}
