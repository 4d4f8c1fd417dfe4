import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TEMPERAMENTS } from '../dogs/temperament';
import { SEXES, SIZES } from '../dogs/traits';
import { nextSharedWalk } from './next-walk';
import { bestPair } from './pairing';
import { likeliestReason } from './reasons';
import { firstMeetingTips } from './tips';

const TODAY = '2025-06-11';
const PUPPY = { birthDate: '2025-02-01' };
const SENIOR = { birthDate: '2013-01-01' };
const INTACT = { isNeutered: false };

const dog = (id, fields = {}) => ({
  id,
  sex: 'male',
  size: 'M',
  birthDate: '2020-01-01',
  temperament: [],
  walkTimes: [],
  pace: null,
  isNeutered: null,
  inSeasonUntil: null,
  meetsDogsFrom: null,
  ...fields,
});
const tagged = (...temperament) => ({ temperament });
const pairOf = (a, b) => ({ ours: dog('A', a), theirs: dog('B', b) });

describe('first-meeting tips (model-labelled)', () => {
  it.each([
    ['two dogs with nothing said', {}, {}, 'neutralGround:A walkFirst:A endEarly:A'],
    [
      'an intact male and a female in season',
      INTACT,
      { sex: 'female', inSeasonUntil: TODAY },
      'waitOutSeason:B neutralGround:A walkFirst:A',
    ],
    [
      'a season that is over',
      INTACT,
      { sex: 'female', inSeasonUntil: '2025-06-10' },
      'neutralGround:A walkFirst:A endEarly:A',
    ],
    [
      'an unvaccinated puppy and a big wrestler',
      { ...PUPPY, size: 'S', meetsDogsFrom: '2025-07-01' },
      { size: 'XL', ...tagged('wrestle') },
      'waitUntilReady:A mindTheSize:A shortForPuppy:A',
    ],
    [
      'a reactive dog and an off-lead chaser',
      tagged('off-lead', 'chase'),
      tagged('reactive'),
      'keepDistance:B walkOnly:B matchLeads:B',
    ],
    ['a senior and a puppy', SENIOR, PUPPY, 'tireFirst:A shortForPuppy:B neutralGround:A'],
    [
      'a calm senior and a shy one',
      { ...SENIOR, ...tagged('calm') },
      tagged('shy'),
      'noReaching:B seniorPace:A neutralGround:A',
    ],
    [
      'two intact males who wrestle',
      { ...INTACT, ...tagged('wrestle') },
      { ...INTACT, ...tagged('wrestle', 'fetch') },
      'watchRivals:A pausePlay:A noToys:B',
    ],
    [
      'a choosy dog that stays on the lead',
      {},
      tagged('selective', 'on-lead-only'),
      'letThemChoose:B matchLeads:B neutralGround:A',
    ],
  ])('fit %s', (_, a, b, expected) => {
    const tips = firstMeetingTips(pairOf(a, b), TODAY);
    expect(tips.map(({ tip, dog }) => `${tip}:${dog.id}`).join(' ')).toBe(expected);
  });

  it('are three different ones for any pair, and the same for both owners', () => {
    const fields = fc.record({
      sex: fc.constantFrom(...SEXES),
      size: fc.constantFrom(...SIZES),
      birthDate: fc.constantFrom(PUPPY.birthDate, '2020-01-01', SENIOR.birthDate),
      isNeutered: fc.constantFrom(true, false, null),
      temperament: fc.subarray([...TEMPERAMENTS], { maxLength: 5 }),
    });
    fc.assert(
      fc.property(fields, fields, (a, b) => {
        const { ours, theirs } = pairOf(a, b);
        const tips = firstMeetingTips({ ours, theirs }, TODAY);
        expect(new Set(tips.map(({ tip }) => tip)).size).toBe(3);
        expect(firstMeetingTips({ ours: theirs, theirs: ours }, TODAY)).toEqual(tips);
      }),
      { seed: 1 },
    );
  });
});

describe('the next shared walk, from a Wednesday', () => {
  const walks = (...walkTimes) => ({ walkTimes });
  const evenings = walks('weekday-evening', 'weekend-morning');
  it.each([
    ['later today', evenings, evenings, '12:00', '2025-06-11T18:00'],
    ['tomorrow, when today is too soon', evenings, evenings, '16:01', '2025-06-12T18:00'],
    [
      'only at a time that both share',
      evenings,
      walks('weekend-morning', 'weekday-early'),
      '06:00',
      '2025-06-14T10:00',
    ],
    [
      'the earlier of two',
      walks('weekday-early', 'weekday-afternoon'),
      walks('weekday-early', 'weekday-afternoon'),
      '23:30',
      '2025-06-12T07:00',
    ],
    [
      'once a puppy is ready',
      evenings,
      { ...evenings, meetsDogsFrom: '2025-06-20' },
      '12:00',
      '2025-06-20T18:00',
    ],
    [
      'after a season',
      { ...evenings, inSeasonUntil: '2025-06-13' },
      evenings,
      '12:00',
      '2025-06-14T10:00',
    ],
    ['never, with no time in common', evenings, walks('weekday-early'), '12:00', undefined],
    [
      'not in the far future',
      evenings,
      { ...evenings, meetsDogsFrom: '2026-01-01' },
      '12:00',
      undefined,
    ],
  ])('is %s', (_, a, b, now, expected) => {
    expect(nextSharedWalk(pairOf(a, b), new Date(`${TODAY}T${now}`))).toEqual(
      expected && new Date(expected),
    );
  });
});

it.each([
  [{}, {}, 'walk-together'],
  [tagged('chase'), tagged('playful'), 'play'],
  [tagged('chase'), {}, 'walk-together'],
  [PUPPY, tagged('playful'), 'puppy-socialising'],
  [PUPPY, SENIOR, 'calm-company'],
  [PUPPY, tagged('reactive'), 'walk-together'],
])('suggests a reason for %j and %j: %s', (a, b, reason) => {
  expect(likeliestReason([dog('A', a), dog('B', b)], TODAY)).toBe(reason);
});

it('pairs the dogs that suit each other, unless others are preferred', () => {
  const theirs = [dog('tiny', { size: 'S' })];
  const ours = [dog('giant', { size: 'XL' }), dog('small', { size: 'S' })];
  expect(bestPair(theirs, ours, [], TODAY).ours.id).toBe('small');
  expect(bestPair(theirs, ours, [['tiny', 'gone'], ['giant'], ['small']], TODAY).ours.id).toBe(
    'giant',
  );
  expect(bestPair(theirs, [], [], TODAY)).toBeUndefined();
});
