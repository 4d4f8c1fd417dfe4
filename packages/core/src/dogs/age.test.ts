import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { ageOn, estimateBirthDate } from './age';

const exact = (today, birthDate) => ageOn(today, { birthDate, isBirthDateEstimated: false });
const estimated = (today, birthDate) => ageOn(today, { birthDate, isBirthDateEstimated: true });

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

  it.each(['1.5', '1,5', ' 1.50 '])('takes "%s" years as 18 months', (amount) => {
    const birthDate = estimateBirthDate('2026-03-10', amount, 'years');
    expect(estimated('2026-03-10', birthDate)).toEqual({ count: 18, unit: 'months' });
  });

  it.each(['', '0', '-2', 'four', '31', '2019'])('refuses "%s" years', (amount) => {
    expect(estimateBirthDate('2026-03-10', amount, 'years')).toBeNull();
  });

  it('reads the same where it is still yesterday', () => {
    const birthDate = estimateBirthDate('2026-03-10', '2', 'years');
    expect(estimated('2026-03-09', birthDate)).toEqual({ count: 2, unit: 'years' });
  });

  it('reads back as it was entered, on any day', () => {
    const day = fc
      .date({ min: new Date('2024-01-01'), max: new Date('2032-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    const age = fc.oneof(
      fc.record({ unit: fc.constant('weeks'), count: fc.integer({ min: 1, max: 12 }) }),
      fc.record({ unit: fc.constant('months'), count: fc.integer({ min: 3, max: 11 }) }),
      fc.record({ unit: fc.constant('years'), count: fc.integer({ min: 1, max: 25 }) }),
    );
    fc.assert(
      fc.property(day, age, (today, entered) => {
        const birthDate = estimateBirthDate(today, String(entered.count), entered.unit);
        expect(estimated(today, birthDate)).toEqual({ ...entered });
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});
