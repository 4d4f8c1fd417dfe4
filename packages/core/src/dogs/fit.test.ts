import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitHints } from './fit';
import { TEMPERAMENTS, toggleTemperament } from './temperament';
import { SIZES } from './traits';

const TODAY = '2027-03-10';
const PUPPY = '2026-09-01';
const SENIOR = '2019-03-10';

function dog(temperament, more = {}) {
  return { temperament, size: 'M', birthDate: '2023-01-01', isBirthDateEstimated: false, ...more };
}

function hints(theirs, ours) {
  const [fit] = fitHints(theirs, [ours], TODAY);
  return { reasons: fit?.reasons ?? [], cautions: fit?.cautions ?? [] };
}

it.each([
  [
    dog(['chase', 'energetic']),
    dog(['chase', 'energetic']),
    ['bothChase', 'bothEnergetic', 'sameSize'],
  ],
  [
    dog(['calm', 'sniff']),
    dog(['easygoing', 'sniff'], { size: 'L' }),
    ['bothSniff', 'bothRelaxed'],
  ],
  [dog(['good-with-puppies']), dog([], { birthDate: PUPPY }), ['welcomesPuppy']],
  [dog([], { birthDate: PUPPY }), dog([], { birthDate: PUPPY }), ['bothPuppies']],
  [dog([], { birthDate: SENIOR }), dog([], { birthDate: SENIOR, size: 'S' }), ['bothSeniors']],
  [dog(['prefers-calm-dogs']), dog(['calm', 'chase']), ['sameSize']],
])('gives reasons, most telling first (%#)', (theirs, ours, reasons) => {
  expect(hints(theirs, ours)).toEqual({ reasons, cautions: [] });
});

it.each([
  [dog(['calm', 'prefers-calm-dogs']), dog(['energetic']), ['wantsCalmer']],
  [dog([], { birthDate: PUPPY }), dog(['prefers-calm-dogs']), ['ourWantsCalmer']],
  [dog(['prefers-small-dogs'], { size: 'S' }), dog([], { size: 'XL' }), ['wantsSmaller']],
  [dog([], { size: 'L' }), dog([], { size: 'S' }), ['bigger']],
  [dog([], { size: 'L', birthDate: PUPPY }), dog([], { size: 'S' }), []],
  [dog(['needs-space', 'gentle-play']), dog(['wrestle']), ['needsSpace', 'gentler']],
  [dog(['prefers-own-company']), dog([]), ['keepsApart']],
])('cautions once for each topic (%#)', (theirs, ours, cautions) => {
  expect(hints(theirs, ours).cautions).toEqual(cautions);
});

it('does not praise what it cautions about', () => {
  const theirs = dog(['prefers-small-dogs', 'playful', 'gentle-play']);
  expect(hints(theirs, dog(['wrestle']))).toEqual({
    reasons: [],
    cautions: ['wantsSmaller', 'gentler'],
  });
});

it('puts the best pairing first, and leaves out those with nothing to say', () => {
  const [lively, unknown, calm] = [dog(['energetic']), dog([], { size: 'L' }), dog(['calm'])];
  const fits = fitHints(dog(['calm', 'prefers-calm-dogs']), [lively, unknown, calm], TODAY);
  expect(fits.map(({ ownDog }) => ownDog)).toEqual([calm, lively]);
  expect(fitHints(lively, [], TODAY)).toEqual([]);
});

it('warns both owners or neither', () => {
  const anyDog = fc.record({
    temperament: fc
      .array(fc.constantFrom(...TEMPERAMENTS))
      .map((tags) => tags.reduce(toggleTemperament, [])),
    size: fc.constantFrom(...SIZES),
    birthDate: fc.constantFrom(PUPPY, '2023-01-01', SENIOR),
    isBirthDateEstimated: fc.boolean(),
  });
  fc.assert(
    fc.property(anyDog, anyDog, (a, b) => {
      expect(hints(a, b).cautions).toHaveLength(hints(b, a).cautions.length);
      expect(hints(a, b).reasons).toHaveLength(hints(b, a).reasons.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
