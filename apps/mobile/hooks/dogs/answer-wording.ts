import { breedLabel } from '@dos/core/breeds/label';
import type { Fields } from '@dos/core/edits';
import { t } from 'i18next';
import type { Conflict } from '@/hooks/saving/conflicts';
import { formatDay } from '@/lib/i18n/dates';
import type { DogFields } from '@/stores/dogs/form-values';
import { neuteredText, temperamentSummary, walkTimesText } from './detail-wording';

type Answers = Omit<DogFields, 'coverFocus'>;
type Wording = [label: string, value: string | null];

const day = (date: string | null): string => (date ? formatDay(date) : '');

const WORDINGS: Partial<Record<string, (dog: Answers) => Wording>> = {
  name: ({ name }) => [t('dogs.editor.name'), name],
  notes: ({ notes }) => [t('dogs.profile.notes'), notes],
  breed: (dog) => [t('dogs.editor.breed'), dog.breed && breedLabel(dog)],
  birthDate: ({ birthDate, isBirthDateEstimated }) => [
    t('dogs.editor.birthDate'),
    isBirthDateEstimated ? t('health.document.estimated', { day: day(birthDate) }) : day(birthDate),
  ],
  sex: ({ sex }) => [t('dogs.editor.sex'), sex && t(`dogs.sex.${sex}`)],
  size: ({ size }) => [t('dogs.editor.size'), size && t(`dogs.size.${size}`)],
  isNeutered: (dog) => [t('dogs.neutered.label'), neuteredText(dog)],
  inSeasonUntil: (dog) => [t('dogs.editor.inSeasonUntil'), day(dog.inSeasonUntil)],
  meetsDogsFrom: (dog) => [t('dogs.editor.meetsDogsFrom'), day(dog.meetsDogsFrom)],
  temperament: (dog) => [t('dogs.editor.temperament'), temperamentSummary(dog)],
  walkTimes: ({ walkTimes }) => [t('dogs.walks.times'), walkTimesText(walkTimes)],
  pace: ({ pace }) => [t('dogs.walks.pace'), pace && t(`dogs.walks.paces.${pace}`)],
};

export function hasWording(field: string): boolean {
  return field in WORDINGS;
}

/** One of a dog's answers, as the conflict chooser shows it. A new field works without an entry. */
export function describeAnswer(field: string, dog: Answers): { label: string; value: string } {
  const [label, value] = WORDINGS[field]?.(dog) ?? [field, String((dog as Fields)[field] ?? '')];
  return { label, value: value ?? '' };
}

export function conflictOver(field: string, mine: Answers, theirs: Answers): Conflict {
  const { label, value } = describeAnswer(field, mine);
  return { field, label, mine: value, theirs: describeAnswer(field, theirs).value };
}
