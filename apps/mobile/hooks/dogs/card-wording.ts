import type { DogProfile } from '@dos/core/api/dogs';
import { isInSeason, isReadyToMeet } from '@dos/core/dogs/readiness';
import { CARE_TAGS, mostImportantFirst } from '@dos/core/dogs/temperament';
import type { Sex, Size } from '@dos/core/dogs/traits';
import { t } from 'i18next';
import { today } from '@/lib/i18n/dates';
import { distanceLabel } from '@/lib/i18n/distance-label';
import { dotted } from '@/lib/i18n/dotted';
import { breedAndAge, temperamentLabel } from './wording';

/** A neighbour's dog, or a draft that may still lack its sex and size. */
export type CardDog = Pick<DogProfile, 'id' | 'name' | 'photoUrls' | 'coverFocus' | 'temperament'> &
  Parameters<typeof breedAndAge>[0] &
  Pick<DogProfile, 'inSeasonUntil' | 'meetsDogsFrom'> & {
    sex: Sex | null;
    size: Size | null;
    distanceKm: number | null;
    isNew?: boolean;
    friendship?: { state: string } | null;
  };

export interface CardWording {
  summary: string;
  distance: string;
  /** "Female · Medium". */
  build: string;
  marks: { label: string; tone: 'blue' | 'green' }[];
  /** What asks something of others comes first, and is never left out. */
  tags: { label: string; kind: 'warning' | 'care' | 'trait' }[];
}

/** What every view of a dog's card says, so that the compact one cannot say less. */
export function cardWording(dog: CardDog, roomForTags: number): CardWording {
  const summary = breedAndAge(dog);
  const distance = dog.distanceKm === null ? '' : distanceLabel(dog.distanceKm);
  const build = dotted(dog.sex && t(`dogs.sex.${dog.sex}`), dog.size && t(`dogs.size.${dog.size}`));
  const marks = [
    dog.isNew && ({ label: t('nearby.card.new'), tone: 'blue' } as const),
    dog.friendship?.state === 'friends' &&
      ({ label: t('nearby.card.friend'), tone: 'green' } as const),
  ].flatMap((mark) => mark || []);
  const warnings = [
    isInSeason(dog, today()) && t('nearby.card.inSeason'),
    !isReadyToMeet(dog, today()) && t('nearby.card.notReady'),
  ].flatMap((label) => (label ? ({ label, kind: 'warning' } as const) : []));
  const temperament = mostImportantFirst(dog.temperament)
    .filter(
      (tag, place) => place < Math.max(1, roomForTags - warnings.length) || CARE_TAGS.includes(tag),
    )
    .map((tag) => ({
      label: temperamentLabel(tag),
      kind: CARE_TAGS.includes(tag) ? ('care' as const) : ('trait' as const),
    }));
  return { summary, distance, build, marks, tags: [...warnings, ...temperament] };
}

/** A card's name for a screen reader. Voice control needs the parts in the order that they show. */
export function spokenName(...parts: (string | { label: string })[]): string {
  return parts
    .map((part) => (typeof part === 'string' ? part : part.label))
    .filter(Boolean)
    .join(', ');
}
