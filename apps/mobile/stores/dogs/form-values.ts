import type { CaredDog, CoverFocus, FocalPoints } from '@dos/core/api/dogs';
import { OTHER_BREED, MIXED_BREED, findBreed } from '@dos/core/breeds/catalogue';
import { ESTIMATE_UNITS, ageOn, type EstimateUnit } from '@dos/core/dogs/age';
import { canBeInSeason } from '@dos/core/dogs/readiness';
import { PACES, WALK_TIMES } from '@dos/core/dogs/routine';
import { TEMPERAMENTS } from '@dos/core/dogs/temperament';
import { SEXES, SIZES } from '@dos/core/dogs/traits';
import { pick } from '@dos/core/edits';
import { CENTRE } from '@dos/core/photos';
import { z } from 'zod';
import { today } from '@/lib/i18n/dates';

/** What the editor holds. Drafts store it, so it takes anything that can be typed, valid or not. */
export const dogValues = z.object({
  name: z.string(),
  breed: z.string(),
  breedOther: z.string(),
  isMix: z.boolean(),
  secondBreed: z.string().nullable(),
  isBirthDateEstimated: z.boolean(),
  exactBirthDate: z.string(),
  /** The age as typed, and the birth date that it implied on that day. */
  estimate: z.object({ amount: z.string(), unit: z.enum(ESTIMATE_UNITS), birthDate: z.string() }),
  sex: z.enum(SEXES).nullable(),
  /** Null until the owner chooses. Until then the breed's typical size stands in. */
  chosenSize: z.enum(SIZES).nullable(),
  isNeutered: z.boolean().nullable(),
  inSeasonUntil: z.string().nullable(),
  meetsDogsFrom: z.string().nullable(),
  temperament: z.array(z.enum(TEMPERAMENTS)),
  walkTimes: z.array(z.enum(WALK_TIMES)),
  pace: z.enum(PACES).nullable(),
  notes: z.string(),
  photoKeys: z.array(z.string()),
  /** By photo key, so that a focal point follows its photo through reordering and undo. */
  focalPoints: z.record(z.string(), z.object({ x: z.number(), y: z.number() })),
  isHidden: z.boolean(),
});
export type DogValues = z.output<typeof dogValues>;

const BLANK: DogValues = {
  name: '',
  breed: '',
  breedOther: '',
  isMix: false,
  secondBreed: null,
  isBirthDateEstimated: false,
  exactBirthDate: '',
  estimate: { amount: '', unit: 'years', birthDate: '' },
  sex: null,
  chosenSize: null,
  isNeutered: null,
  inSeasonUntil: null,
  meetsDogsFrom: null,
  temperament: [],
  walkTimes: [],
  pace: null,
  notes: '',
  photoKeys: [],
  focalPoints: {},
  isHidden: false,
};

function estimateOf(dog: CaredDog): DogValues['estimate'] {
  const { count, unit } = ageOn(today(), dog);
  const { birthDate } = dog;
  return unit === 'days'
    ? { amount: '1', unit: 'weeks', birthDate }
    : { amount: String(count), unit, birthDate };
}

export function savedValues(dog: CaredDog | undefined): DogValues {
  if (!dog) return BLANK;
  const [cover] = dog.photoUrls;
  return {
    name: dog.name,
    breed: dog.breed,
    breedOther: dog.breedOther,
    isMix: dog.isMix,
    secondBreed: dog.secondBreed,
    isBirthDateEstimated: dog.isBirthDateEstimated,
    exactBirthDate: dog.isBirthDateEstimated ? '' : dog.birthDate,
    estimate: dog.isBirthDateEstimated ? estimateOf(dog) : BLANK.estimate,
    sex: dog.sex,
    chosenSize: dog.size,
    isNeutered: dog.isNeutered,
    inSeasonUntil: dog.inSeasonUntil,
    meetsDogsFrom: dog.meetsDogsFrom,
    temperament: dog.temperament,
    walkTimes: dog.walkTimes,
    pace: dog.pace,
    notes: dog.notes,
    photoKeys: dog.photoUrls,
    focalPoints: cover ? { ...dog.focalPoints, [cover]: dog.coverFocus } : {},
    isHidden: dog.isHidden,
  };
}

export type DogFields = Omit<
  DogValues,
  'exactBirthDate' | 'estimate' | 'chosenSize' | 'photoKeys' | 'focalPoints'
> & {
  birthDate: string;
  estimateUnit: EstimateUnit | null;
  size: DogValues['chosenSize'];
  coverFocus: CoverFocus;
  focalPoints: FocalPoints;
};

/** The form as the API's fields, photos aside, and not yet checked. */
export function toFields(values: DogValues): DogFields {
  const { exactBirthDate, estimate, chosenSize, photoKeys, focalPoints, ...rest } = values;
  const isMix = rest.isMix && rest.breed !== MIXED_BREED;
  return {
    ...rest,
    name: rest.name.trim(),
    notes: rest.notes.trim(),
    breedOther: rest.breed === OTHER_BREED ? rest.breedOther.trim() : '',
    isMix,
    secondBreed: isMix && rest.secondBreed !== rest.breed ? rest.secondBreed : null,
    birthDate: rest.isBirthDateEstimated ? estimate.birthDate : exactBirthDate,
    estimateUnit: rest.isBirthDateEstimated ? estimate.unit : null,
    size: chosenSize ?? findBreed(rest.breed)?.size ?? null,
    temperament: TEMPERAMENTS.filter((tag) => rest.temperament.includes(tag)),
    inSeasonUntil: canBeInSeason(rest) ? rest.inSeasonUntil : null,
    walkTimes: WALK_TIMES.filter((time) => rest.walkTimes.includes(time)),
    coverFocus: focalPoints[photoKeys[0] ?? ''] ?? CENTRE,
    focalPoints: pick(focalPoints, photoKeys.slice(1)) as FocalPoints,
  };
}
