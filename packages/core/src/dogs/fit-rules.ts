import type { Fact, Kind } from './facts';
import { WALK_TIMES } from './routine';
import { SIZES } from './traits';

// The rules are data, so that a card can put them into words and Nearby's index can turn them into
// bit masks.

/** A pairing hears of each topic once, from the first rule that applies. */
export const TOPICS = [
  'readiness',
  'season',
  'company',
  'energy',
  'size',
  'play',
  'pastime',
  'age',
  'time',
  'pace',
] as const;
export type Topic = (typeof TOPICS)[number];

/** Hints speak of the other dog, unless they start with "our". */
export interface Rule<Hint extends string = string> {
  hint: Hint;
  topic: Topic;
  theirs: Kind;
  ours: Kind;
}

const is = (...anyOf: Fact[]): Kind => ({ needs: [anyOf], lacks: [] });
const isNot = (...lacks: Fact[]): Kind => ({ needs: [], lacks });
const all = (...kinds: Kind[]): Kind => ({
  needs: kinds.flatMap(({ needs }) => needs),
  lacks: kinds.flatMap(({ lacks }) => lacks),
});

/** One hint when their dog is the first of a pair and ours the second, and one for the reverse. */
function meeting<const Hint extends string>(
  topic: Topic,
  [hint, reverseHint]: [Hint, Hint],
  ...pairs: [Kind, Kind][]
): Rule<Hint>[] {
  return [
    ...pairs.map(([theirs, ours]) => ({ hint, topic, theirs, ours })),
    ...pairs.map(([ours, theirs]) => ({ hint: reverseHint, topic, theirs, ours })),
  ];
}

function both<const Hint extends string>(topic: Topic, hint: Hint, ...kinds: Kind[]): Rule<Hint>[] {
  return kinds.map((kind) => ({ hint, topic, theirs: kind, ours: kind }));
}

const anyDog = all();
const grown = isNot('puppy');
const puppy = is('puppy');
const gentleSenior = all(is('senior'), is('calm', 'gentle-play', 'rather-watch'));
const lively = all(is('puppy', 'energetic', 'chase', 'wrestle'), isNot('calm'));
const large = is('L', 'XL');

/** Where a dog could come to harm. Most telling first, here and below. */
export const SAFETY_CAUTIONS = [
  ...meeting('readiness', ['notReady', 'ourNotReady'], [is('not-ready'), anyDog]),
  ...meeting(
    'season',
    ['inSeason', 'ourInSeason'],
    [all(is('female'), is('in-season')), all(is('male'), is('intact'))],
  ),
  ...meeting(
    'company',
    ['reactive', 'ourReactive'],
    [is('reactive'), lively],
    [is('reactive'), is('off-lead')],
  ),
  // A puppy's size may be the one that it will grow to, so one size up is much bigger once grown.
  ...meeting(
    'size',
    ['smallPuppy', 'ourSmallPuppy'],
    [all(puppy, is('S')), large],
    [all(puppy, is('M')), is('XL')],
    [all(puppy, is('M')), all(grown, large)],
    [all(puppy, is('L')), all(grown, is('XL'))],
  ),
  ...meeting(
    'size',
    ['smallSenior', 'ourSmallSenior'],
    [all(gentleSenior, is('S')), large],
    [all(gentleSenior, is('M')), is('XL')],
  ),
  ...meeting(
    'play',
    ['delicatePuppy', 'ourDelicatePuppy'],
    [puppy, all(grown, is('wrestle'))],
    [all(puppy, isNot('wrestle')), is('wrestle')],
  ),
  ...meeting(
    'play',
    ['delicateSenior', 'ourDelicateSenior'],
    [all(gentleSenior, isNot('wrestle')), is('wrestle')],
  ),
];

/** Where one of the two may not enjoy it. */
export const TASTE_CAUTIONS = [
  ...meeting('company', ['keepsApart', 'ourKeepsApart'], [is('prefers-own-company'), anyDog]),
  ...meeting(
    'company',
    ['needsSpace', 'ourNeedsSpace'],
    [is('needs-space'), lively],
    [is('needs-space'), is('say-hello')],
  ),
  ...meeting('energy', ['wantsCalmer', 'ourWantsCalmer'], [is('prefers-calm-dogs'), lively]),
  ...meeting('size', ['wantsSmaller', 'ourWantsSmaller'], [is('prefers-small-dogs'), isNot('S')]),
  ...meeting('play', ['rougher', 'gentler'], [is('wrestle'), is('gentle-play', 'rather-watch')]),
  ...meeting(
    'size',
    ['bigger', 'smaller'],
    [all(grown, large), is('S')],
    [all(grown, is('XL')), is('M')],
  ),
  ...meeting('energy', ['calmer', 'livelier'], [is('calm'), is('energetic')]),
];

export const REASONS = [
  ...both('time', 'sharedWalkTime', ...WALK_TIMES.map((time) => is(time))),
  ...both('play', 'bothChase', is('chase')),
  ...both('play', 'bothWrestle', is('wrestle')),
  ...both('play', 'bothGentle', is('gentle-play')),
  ...both('pastime', 'bothSwim', is('swim')),
  ...both('pastime', 'bothFetch', is('fetch')),
  ...both('pastime', 'bothSniff', is('sniff')),
  ...both('age', 'bothPuppies', puppy),
  ...meeting('age', ['welcomesPuppy', 'ourWelcomesPuppy'], [is('good-with-puppies'), puppy]),
  ...both('age', 'bothSeniors', is('senior')),
  ...both('energy', 'bothEnergetic', is('energetic')),
  ...both('energy', 'bothRelaxed', is('calm', 'easygoing')),
  ...both('pace', 'bothStroll', is('stroll')),
  ...both('pace', 'bothBrisk', is('brisk')),
  ...both('pace', 'bothRun', is('run')),
  ...both('play', 'bothPlayful', is('playful', 'chase', 'wrestle')),
  ...both('company', 'bothFriendly', is('friendly')),
  ...both('size', 'sameSize', ...SIZES.map((size) => all(grown, is(size)))),
  ...both('age', 'similarAge', is('young'), is('adult')),
];
