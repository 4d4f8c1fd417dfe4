import { dogFields } from '@dos/core/api/dogs';
import { OTHER_BREED } from '@dos/core/breeds/catalogue';
import { BIRTH_TOO_EARLY, OLDEST_YEARS, earliestBirthDate } from '@dos/core/dogs/age';
import { t } from 'i18next';
import { today } from '@/lib/i18n/dates';
import type { DogFields } from '@/stores/dogs/form-values';

/** The fields that can show an error, from the top of the editor down. */
const ERROR_FIELDS = [
  'photoUrls',
  'name',
  'breed',
  'breedOther',
  'birthDate',
  'sex',
  'size',
  'temperament',
  'notes',
] as const;
type ErrorField = (typeof ERROR_FIELDS)[number];
export type DogErrors = Partial<Record<ErrorField, string>>;

const withoutPhotos = dogFields.omit({ photoUrls: true });

function birthError({ birthDate, isBirthDateEstimated }: DogFields): string | undefined {
  if (birthDate === '') {
    return isBirthDateEstimated
      ? t('dogs.editor.estimateMissing', { years: OLDEST_YEARS })
      : t('dogs.editor.birthDateMissing');
  }
  if (birthDate < earliestBirthDate(today())) return BIRTH_TOO_EARLY;
  return birthDate > today() ? t('dogs.editor.birthDateInFuture') : undefined;
}

/** The API's own rules, and those that need this phone's today or only make sense on a form. */
export function findErrors(fields: DogFields): DogErrors {
  const issues = withoutPhotos.safeParse(fields).error?.issues ?? [];
  const errors: DogErrors = Object.fromEntries(
    issues.map(({ path, message }) => [path[0], message]),
  );
  const isUnnamedOther = fields.breed === OTHER_BREED && fields.breedOther === '';
  return {
    ...errors,
    breedOther: isUnnamedOther ? t('dogs.editor.breedOtherMissing') : errors.breedOther,
    birthDate: birthError(fields) ?? errors.birthDate,
  };
}

export function firstErrorField(errors: DogErrors): ErrorField | undefined {
  return ERROR_FIELDS.find((field) => errors[field] !== undefined);
}
