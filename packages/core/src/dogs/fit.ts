import type { DogProfile } from '../api/dogs';
import type { CalendarDate } from '../calendar';
import { ageOn } from './age';
import type { Temperament } from './temperament';
import { AGE_BAND_YEARS, SIZES } from './traits';

type FitDog = Pick<DogProfile, 'temperament' | 'size' | 'birthDate' | 'isBirthDateEstimated'>;

interface Nature {
  is: (...anyOf: Temperament[]) => boolean;
  size: number;
  isPuppy: boolean;
  isSenior: boolean;
  isLively: boolean;
}

type Test = (theirs: Nature, ours: Nature) => boolean;
type Topic = 'company' | 'energy' | 'size' | 'play' | 'pastime' | 'age';

const SIZES_APART = 2;

const swapped =
  (test: Test): Test =>
  (theirs, ours) =>
    test(ours, theirs);
const both =
  (...anyOf: Temperament[]): Test =>
  (theirs, ours) =>
    theirs.is(...anyOf) && ours.is(...anyOf);

const keepsApart: Test = (a) => a.is('prefers-own-company');
const feelsCrowded: Test = (a, b) => a.is('needs-space') && (b.isLively || b.is('say-hello'));
const wantsCalmer: Test = (a, b) => a.is('prefers-calm-dogs') && b.isLively;
const wantsSmaller: Test = (a, b) => a.is('prefers-small-dogs') && b.size > 0;
const isCalmer: Test = (a, b) => a.is('calm') && b.is('energetic');
// A puppy's size may be the one that it will grow to.
const isBigger: Test = (a, b) => !a.isPuppy && a.size - b.size >= SIZES_APART;
const isRougher: Test = (a, b) => a.is('wrestle') && b.is('gentle-play', 'rather-watch');
const welcomesPuppy: Test = (a, b) => a.is('good-with-puppies') && b.isPuppy;

/** Most telling first, here and below. Names speak of the other dog, unless they start with "our". */
const CAUTIONS = [
  ['keepsApart', 'company', keepsApart],
  ['ourKeepsApart', 'company', swapped(keepsApart)],
  ['needsSpace', 'company', feelsCrowded],
  ['ourNeedsSpace', 'company', swapped(feelsCrowded)],
  ['wantsCalmer', 'energy', wantsCalmer],
  ['ourWantsCalmer', 'energy', swapped(wantsCalmer)],
  ['wantsSmaller', 'size', wantsSmaller],
  ['ourWantsSmaller', 'size', swapped(wantsSmaller)],
  ['rougher', 'play', isRougher],
  ['gentler', 'play', swapped(isRougher)],
  ['bigger', 'size', isBigger],
  ['smaller', 'size', swapped(isBigger)],
  ['calmer', 'energy', isCalmer],
  ['livelier', 'energy', swapped(isCalmer)],
] as const satisfies readonly [string, Topic, Test][];

const REASONS = [
  ['bothChase', 'play', both('chase')],
  ['bothWrestle', 'play', both('wrestle')],
  ['bothGentle', 'play', both('gentle-play')],
  ['bothSwim', 'pastime', both('swim')],
  ['bothFetch', 'pastime', both('fetch')],
  ['bothSniff', 'pastime', both('sniff')],
  ['bothPuppies', 'age', (a, b) => a.isPuppy && b.isPuppy],
  ['welcomesPuppy', 'age', welcomesPuppy],
  ['ourWelcomesPuppy', 'age', swapped(welcomesPuppy)],
  ['bothSeniors', 'age', (a, b) => a.isSenior && b.isSenior],
  ['bothEnergetic', 'energy', both('energetic')],
  ['bothRelaxed', 'energy', both('calm', 'easygoing')],
  ['bothPlayful', 'play', both('playful', 'chase', 'wrestle')],
  ['bothFriendly', 'company', both('friendly')],
  ['sameSize', 'size', (a, b) => a.size === b.size && !a.isPuppy && !b.isPuppy],
] as const satisfies readonly [string, Topic, Test][];

export type FitCaution = (typeof CAUTIONS)[number][0];
export type FitReason = (typeof REASONS)[number][0];

export interface Fit<OwnDog> {
  ownDog: OwnDog;
  reasons: FitReason[];
  cautions: FitCaution[];
}

function natureOf(dog: FitDog, today: CalendarDate): Nature {
  const is: Nature['is'] = (...anyOf) => anyOf.some((tag) => dog.temperament.includes(tag));
  const { count, unit } = ageOn(today, dog);
  const isPuppy = unit !== 'years' && (unit !== 'months' || count < 12);
  return {
    is,
    size: SIZES.indexOf(dog.size),
    isPuppy,
    isSenior: unit === 'years' && count >= AGE_BAND_YEARS.senior.from,
    isLively: !is('calm') && (isPuppy || is('energetic', 'chase', 'wrestle')),
  };
}

/**
 * How a dog might get on with each of the viewer's own, best pairing first. Each topic is spoken
 * of once, and a caution takes it before a reason can. Pairings with nothing to say are left out.
 */
export function fitHints<OwnDog extends FitDog>(
  dog: FitDog,
  ownDogs: readonly OwnDog[],
  today: CalendarDate,
): Fit<OwnDog>[] {
  const theirs = natureOf(dog, today);
  return ownDogs
    .map((ownDog) => {
      const ours = natureOf(ownDog, today);
      const spoken = new Set<Topic>();
      const applying = <Hint>(rules: readonly (readonly [Hint, Topic, Test])[]): Hint[] =>
        rules.flatMap(([hint, topic, test]) => {
          if (spoken.has(topic) || !test(theirs, ours)) return [];
          spoken.add(topic);
          return [hint];
        });
      return { ownDog, cautions: applying(CAUTIONS), reasons: applying(REASONS) };
    })
    .filter(({ reasons, cautions }) => reasons.length + cautions.length > 0)
    .sort((a, b) => a.cautions.length - b.cautions.length || b.reasons.length - a.reasons.length);
}
