import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fitHints, fitRank, summariseFit } from './fit';
import { PACES, WALK_TIMES } from './routine';
import { TEMPERAMENTS, toggleTemperament } from './temperament';
import { SEXES, SIZES } from './traits';

const TODAY = '2027-03-10';
const PUPPY = '2026-11-08';
const YOUNG = '2025-06-01';
const ADULT = '2023-01-01';
const SENIOR = '2019-03-10';

function dog(size, birthDate, temperament = [], more = {}) {
  const unanswered = { isNeutered: null, inSeasonUntil: null, meetsDogsFrom: null, pace: null };
  return { ...unanswered, sex: 'female', walkTimes: [], size, birthDate, temperament, ...more };
}

function hints(theirs, ours) {
  const [{ reasons, cautions } = { reasons: [], cautions: [] }] = fitHints(theirs, [ours], TODAY);
  return { reasons, cautions };
}

const mornings = ['weekday-morning', 'weekend-morning'];

// The pairs and their verdicts are model-labelled.
const beaglePuppy = dog('M', PUPPY, ['playful', 'friendly']);
const spanielPuppy = dog('M', PUPPY, ['playful', 'chase']);
const unvaccinatedPuppy = dog('M', PUPPY, ['playful'], { meetsDogsFrom: '2027-03-11' });
const rottweiler = dog('L', ADULT, ['wrestle', 'friendly', 'good-with-puppies'], { sex: 'male' });
const staffie = dog('M', YOUNG, ['wrestle', 'energetic', 'friendly']);
const oldCavalier = dog('S', SENIOR, ['calm', 'sniff'], { pace: 'stroll', walkTimes: mornings });
const oldWhippet = dog('M', SENIOR, ['easygoing', 'gentle-play', 'sniff'], { pace: 'stroll' });
const greatDane = dog('XL', ADULT, ['calm', 'sniff', 'friendly']);
const collieInSeason = dog('M', YOUNG, ['energetic', 'fetch'], { inSeasonUntil: TODAY });
const pointer = dog('M', YOUNG, ['energetic', 'fetch'], { sex: 'male', isNeutered: false });
const reactiveShepherd = dog('L', ADULT, ['reactive', 'sniff', 'on-lead-only']);
const offLeadRetriever = dog('L', ADULT, ['calm', 'off-lead', 'sniff']);
const greyhound = dog('L', ADULT, ['calm', 'sniff'], { walkTimes: ['weekend-morning'] });
const nanny = dog('M', ADULT, ['good-with-puppies', 'gentle-play', 'friendly']);

it.each([
  ['an intact male, a female in season', pointer, collieInSeason, ['ourInSeason']],
  ['a female in season, an intact male', collieInSeason, pointer, ['inSeason']],
  ['a big wrestler, a puppy', rottweiler, beaglePuppy, ['ourSmallPuppy', 'ourDelicatePuppy']],
  ['a puppy, a wrestler of its size', beaglePuppy, staffie, ['delicatePuppy']],
  ['a puppy, a gentle giant', beaglePuppy, greatDane, ['smallPuppy']],
  ['a gentle giant, a small calm senior', greatDane, oldCavalier, ['ourSmallSenior']],
  ['a gentle senior, a wrestler', oldWhippet, staffie, ['delicateSenior']],
  ['a wrestler, a calm senior', staffie, oldCavalier, ['ourDelicateSenior', 'livelier']],
  ['a reactive dog, a lively one', reactiveShepherd, pointer, ['reactive']],
  ['an off-lead dog, a reactive one', offLeadRetriever, reactiveShepherd, ['ourReactive']],
  ['a puppy before its jabs, another', unvaccinatedPuppy, spanielPuppy, ['notReady']],
  ['a kind adult, a puppy before its jabs', nanny, unvaccinatedPuppy, ['ourNotReady']],
])('warns and gives no reasons for %s', (_, theirs, ours, cautions) => {
  expect(hints(theirs, ours)).toEqual({ reasons: [], cautions });
});

it.each([
  ['two puppies', beaglePuppy, spanielPuppy, ['bothPuppies', 'bothPlayful']],
  ['a kind adult, a puppy', nanny, beaglePuppy, ['welcomesPuppy', 'bothFriendly']],
  [
    'two quiet seniors',
    oldWhippet,
    oldCavalier,
    ['bothSniff', 'bothSeniors', 'bothRelaxed', 'bothStroll'],
  ],
  ['two wrestlers', staffie, rottweiler, ['bothWrestle', 'bothFriendly']],
  [
    'a calm dog, a reactive one',
    greyhound,
    reactiveShepherd,
    ['bothSniff', 'sameSize', 'similarAge'],
  ],
  [
    'dogs with one walk time in common',
    greyhound,
    dog('M', YOUNG, [], { walkTimes: mornings }),
    ['sharedWalkTime'],
  ],
  ['dogs with nothing filled in', dog('M', ADULT), dog('M', ADULT), ['sameSize', 'similarAge']],
])('gives reasons, most telling first, for %s', (_, theirs, ours, reasons) => {
  expect(hints(theirs, ours)).toEqual({ reasons, cautions: [] });
});

it.each([
  ['the season has ended', { ...collieInSeason, inSeasonUntil: '2027-03-09' }, pointer],
  ['the male is neutered', collieInSeason, { ...pointer, isNeutered: true }],
  ['his owner has not said', collieInSeason, { ...pointer, isNeutered: null }],
  ['the other is an intact female', collieInSeason, { ...pointer, sex: 'female' }],
  ['the puppy is ready today', { ...unvaccinatedPuppy, meetsDogsFrom: TODAY }, spanielPuppy],
  ['the puppy is one today', { ...beaglePuppy, birthDate: '2026-03-10' }, staffie],
  ['both puppies wrestle', dog('M', PUPPY, ['wrestle']), dog('M', PUPPY, ['wrestle'])],
  ['the senior wrestles too', dog('M', SENIOR, ['calm', 'wrestle']), dog('M', ADULT, ['wrestle'])],
])('has no caution when %s', (_, theirs, ours) => {
  expect(hints(theirs, ours).cautions).toEqual([]);
});

it.each([
  [dog('M', ADULT, ['calm', 'prefers-calm-dogs']), dog('M', ADULT, ['energetic']), ['wantsCalmer']],
  [dog('M', PUPPY), dog('M', ADULT, ['prefers-calm-dogs']), ['ourWantsCalmer']],
  [dog('M', ADULT, ['prefers-calm-dogs']), dog('M', ADULT, ['calm', 'chase']), []],
  [dog('S', ADULT, ['prefers-small-dogs']), dog('XL', ADULT), ['wantsSmaller']],
  [dog('L', ADULT), dog('S', ADULT), ['bigger']],
  [dog('L', PUPPY), dog('S', ADULT), []],
  [dog('M', ADULT, ['needs-space', 'gentle-play']), staffie, ['needsSpace', 'gentler']],
  [dog('M', ADULT, ['prefers-own-company']), dog('M', ADULT), ['keepsApart']],
])('cautions once for each topic of taste (%#)', (theirs, ours, cautions) => {
  expect(hints(theirs, ours).cautions).toEqual(cautions);
});

it('does not praise what it cautions about', () => {
  const theirs = dog('M', ADULT, ['prefers-small-dogs', 'playful', 'gentle-play']);
  expect(hints(theirs, dog('M', ADULT, ['wrestle']))).toEqual({
    reasons: ['similarAge'],
    cautions: ['wantsSmaller', 'gentler'],
  });
});

describe('with several dogs of your own', () => {
  it('puts the pairing that needs care first, and leaves out those with nothing to say', () => {
    const fits = fitHints(staffie, [rottweiler, dog('L', SENIOR), beaglePuppy], TODAY);
    expect(fits.map(({ ownDog }) => ownDog)).toEqual([beaglePuppy, rottweiler]);
    expect(fitHints(staffie, [], TODAY)).toEqual([]);
  });

  it('lets a danger to one replace the reasons for all', () => {
    expect(summariseFit(fitHints(staffie, [rottweiler, beaglePuppy], TODAY))).toEqual({
      cautions: [{ hint: 'ourDelicatePuppy', ownDog: beaglePuppy }],
      reasons: [],
    });
  });

  it('keeps the reasons beside a caution of taste', () => {
    const { cautions, reasons } = summariseFit(fitHints(staffie, [rottweiler, nanny], TODAY));
    expect(cautions).toEqual([{ hint: 'rougher', ownDog: nanny }]);
    expect(reasons).toContainEqual({ hint: 'bothWrestle', ownDog: rottweiler });
  });
});

it('ranks reasons, then silence, then cautions by gravity and number', () => {
  const bestFirst = [
    oldWhippet,
    dog('S', ADULT),
    dog('M', ADULT),
    dog('S', SENIOR, ['energetic', 'sniff']),
    dog('S', ADULT, ['energetic', 'prefers-own-company']),
    greatDane,
    rottweiler,
  ];
  const ranks = bestFirst.map((theirs) => fitRank(fitHints(theirs, [oldCavalier], TODAY)));
  expect(ranks).toEqual([...new Set(ranks)].sort((a, b) => a - b));
  expect(ranks.map(Math.sign)).toEqual([-1, -1, 0, 1, 1, 1, 1]);
});

it('warns both owners or neither', () => {
  const date = fc.constantFrom(null, null, '2027-03-01', '2027-04-01');
  const anyDog = fc.record({
    temperament: fc
      .array(fc.constantFrom(...TEMPERAMENTS))
      .map((tags) => tags.reduce(toggleTemperament, [])),
    sex: fc.constantFrom(...SEXES),
    size: fc.constantFrom(...SIZES),
    birthDate: fc.constantFrom(PUPPY, YOUNG, ADULT, SENIOR),
    isNeutered: fc.constantFrom(null, true, false),
    inSeasonUntil: date,
    meetsDogsFrom: date,
    walkTimes: fc.subarray([...WALK_TIMES]),
    pace: fc.constantFrom(null, ...PACES),
  });
  fc.assert(
    fc.property(anyDog, anyDog, (a, b) => {
      expect(fitRank(fitHints(a, [b], TODAY))).toBe(fitRank(fitHints(b, [a], TODAY)));
    }),
    { seed: 1, numRuns: 500 },
  );
});
