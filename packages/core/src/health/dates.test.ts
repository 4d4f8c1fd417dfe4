import { expect, it } from 'vitest';
import { isTooFarAhead, openDueDates } from './dates';

const TODAY = '2027-03-01';
const lastYears = {
  id: 'old',
  type: 'vaccination',
  title: 'Rabies booster',
  date: '2026-03-05',
  nextDueDate: '2027-03-05',
};
const thisYears = { ...lastYears, id: 'new', date: TODAY, nextDueDate: '2028-03-01' };

it.each([
  [{}, ['new']],
  [{ title: 'RABIES  Booster ' }, ['new']],
  [{ nextDueDate: null }, []],
  [{ title: 'Kennel cough' }, ['new', 'old']],
  [{ type: 'visit' }, ['new', 'old']],
  [{ date: lastYears.date }, ['new', 'old']],
  [{ date: '2025-03-01' }, ['old']],
  [{ date: '2072-03-01', nextDueDate: null }, ['old']],
])('beside an entry with %j, leaves %j due, in either order', (fields, due) => {
  const entries = [lastYears, { ...thisYears, ...fields }];
  for (const record of [entries, entries.toReversed()]) {
    expect([...openDueDates(record, TODAY).keys()].sort()).toEqual(due);
  }
});

it.each([
  ['2028-03-01', TODAY, false],
  ['2028-03-02', TODAY, true],
  ['2029-02-28', '2028-02-29', false],
  ['2029-03-01', '2028-02-29', true],
])('judges %s on %s', (date, today, isRefused) => {
  expect(isTooFarAhead(date, today)).toBe(isRefused);
});
