import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { ageOn, earliestBirthDate, estimateBirthDate } from './age';
import { ageBandOn } from './facts';
import { AGE_BAND_YEARS } from './traits';

const exact = (today, birthDate) => ageOn(today, { birthDate, isBirthDateEstimated: false });
const estimated = (today, birthDate, estimateUnit = null) =>
  ageOn(today, { birthDate, isBirthDateEstimated: true, estimateUnit });

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Winnipeg', 'Pacific/Auckland'])('in %s', (zone) => {
  it.each([
    ['2020-07-21', 0, 'days'],
    ['2020-07-22', 0, 'days'],
    ['2020-07-27', 5, 'days'],
    ['2020-09-23', 9, 'weeks'],
    ['2020-10-21', 13, 'weeks'],
    ['2020-10-22', 3, 'months'],
    ['2021-02-22', 7, 'months'],
    ['2021-07-21', 11, 'months'],
    ['2021-07-22', 1, 'years'],
    ['2022-01-22', 18, 'months'],
    ['2023-07-21', 2, 'years'],
    ['2023-07-22', 3, 'years'],
  ])('on %s a dog born on 2020-07-22 is %i %s old', (today, count, unit) => {
    vi.stubEnv('TZ', zone);
    expect(exact(today, '2020-07-22')).toEqual({ count, unit });
  });
});

describe('an estimated age', () => {
  it('keeps ageing', () => {
    const birthDate = estimateBirthDate('2026-03-10', '4', 'years');
    expect(estimated('2026-03-10', birthDate)).toEqual({ count: 4, unit: 'years' });
    expect(estimated('2028-03-10', birthDate)).toEqual({ count: 6, unit: 'years' });
  });

  it.each([
    ['2½', 'years', 2.5],
    ['2 ½', 'years', 2.5],
    ['2 1/2', 'years', 2.5],
    [' 1.50 ', 'years', 1.5],
    ['1,5', 'years', 1.5],
    ['٢٫٥', 'years', 2.5],
    ['１２', 'years', 12],
    ['30', 'years', 30],
    ['2', 'months', 2],
    ['2.5', 'months', 2.5],
    ['12', 'months', 12],
    ['18', 'months', 18],
    ['9', 'weeks', 9],
    ['16', 'weeks', 16],
  ])('shows "%s" %s as typed', (amount, unit, count) => {
    const birthDate = estimateBirthDate('2026-03-10', amount, unit);
    expect(estimated('2026-03-10', birthDate, unit)).toEqual({ count, unit });
  });

  it.each([
    ['2026-04-10', 12, 'weeks'],
    ['2026-09-20', 8, 'months'],
    ['2028-09-20', 2.5, 'years'],
  ])('outgrows its unit: 8 weeks in March 2026 is, on %s, %d %s', (today, count, unit) => {
    const birthDate = estimateBirthDate('2026-03-10', '8', 'weeks');
    expect(estimated(today, birthDate, 'weeks')).toEqual({ count, unit });
  });

  it.each([
    ['2025-03-11', 11, 'months'],
    ['2025-03-10', 1, 'years'],
    ['2018-03-11', 7.5, 'years'],
    ['2018-03-10', 8, 'years'],
  ])('reaches a year on the day that an age filter does: born %s', (birthDate, count, unit) => {
    expect(estimated('2026-03-10', birthDate)).toEqual({ count, unit });
  });

  it.each(['', '0', '-2', 'four', '31', '30.5', '2019', '1e1', '0x10', '21/2', '.'])(
    'refuses "%s" years',
    (amount) => {
      expect(estimateBirthDate('2026-03-10', amount, 'years')).toBeNull();
    },
  );

  it('reads the same where it is still yesterday', () => {
    const birthDate = estimateBirthDate('2026-03-10', '2', 'years');
    expect(estimated('2026-03-09', birthDate)).toEqual({ count: 2, unit: 'years' });
  });

  it('reads back as it was entered, on any day', () => {
    const day = fc
      .date({ min: new Date('2024-01-01'), max: new Date('2032-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    const age = fc.oneof(
      fc.record({ unit: fc.constant('weeks'), count: fc.integer({ min: 1, max: 26 }) }),
      fc.record({ unit: fc.constant('months'), count: fc.integer({ min: 1, max: 23 }) }),
      fc.record({ unit: fc.constant('years'), count: fc.integer({ min: 1, max: 30 }) }),
      fc.record({ unit: fc.constant('years'), count: fc.constantFrom(1.5, 2.5, 11.5) }),
      fc.record({ unit: fc.constant('months'), count: fc.constantFrom(1.5, 2.5, 5.5) }),
    );
    fc.assert(
      fc.property(day, age, (today, entered) => {
        const birthDate = estimateBirthDate(today, String(entered.count), entered.unit);
        expect(estimated(today, birthDate, entered.unit)).toEqual({ ...entered });
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});

it('shows an age that lies in the band that the age filter gives', () => {
  const days = ['02-27', '02-28', '03-01', '03-31', '08-31'];
  const inYears = (from, to) =>
    Array.from({ length: to - from + 1 }, (_, at) => from + at).flatMap((year) =>
      [...days, ...(year % 4 === 0 ? ['02-29'] : [])].map((day) => `${year}-${day}`),
    );
  const disagreements = inYears(2027, 2029).flatMap((today) =>
    inYears(2018, 2026).flatMap((born) => {
      const { from, below } = AGE_BAND_YEARS[ageBandOn(today, born)];
      return [exact(today, born), estimated(today, born), estimated(today, born, 'years')]
        .map(({ count, unit }) => count / { weeks: 52, months: 12, years: 1 }[unit])
        .filter((years) => years < from || years >= (below ?? Infinity))
        .map(() => [today, born]);
    }),
  );
  expect(disagreements).toEqual([]);
});

it.each([
  ['1922-06-01', false],
  ['1996-03-01', false],
  ['1996-03-10', true],
])('in March 2026, can a dog have been born on %s? %s', (birthDate, isPossible) => {
  expect(birthDate >= earliestBirthDate('2026-03-10')).toBe(isPossible);
});
