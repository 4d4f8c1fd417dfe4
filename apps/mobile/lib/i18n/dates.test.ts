import { focusManager } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { formatDay, formatMoment, formatTime, toClockTime } from './dates';

const evening = new Date(2020, 6, 22, 18, 30);
const pastMidnight = new Date(2020, 6, 22, 0, 5);

function changeSettings(languageTag, uses24hourClock) {
  focusManager.setFocused(false);
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  focusManager.setFocused(true);
}

it.each([
  ['en-GB', '22 July 2020'],
  ['en-US', 'July 22, 2020'],
  ['de-DE', '22. Juli 2020'],
  ['ja-JP', '2020年7月22日'],
  ['th-TH', '22 กรกฎาคม 2020'],
])('writes a day as %s does', (languageTag, day) => {
  changeSettings(languageTag, true);
  expect(formatDay('2020-07-22')).toBe(day);
});

it.each([
  ['en-US', true, /^18:30 00:05$/],
  ['en-US', false, /^6:30\sPM 12:05\sAM$/],
  ['en-GB', false, /^6:30\spm 12:05\sam$/],
])('follows the clock switch over the locale: %s, 24 hours %s', (languageTag, is24, times) => {
  changeSettings(languageTag, is24);
  expect(`${formatTime(evening)} ${formatTime(pastMidnight)}`).toMatch(times);
  expect([evening, pastMidnight].map(toClockTime)).toEqual(['18:30', '00:05']);
});

it('gives the year of a moment only when it is another', () => {
  changeSettings('en-US', true);
  jest.useFakeTimers({ now: evening });
  const moments = [evening, new Date(2021, 0, 4, 10)].map(formatMoment);
  jest.useRealTimers();
  expect(moments).toEqual(['Wed, Jul 22, 18:30', 'Mon, Jan 4, 2021, 10:00']);
});
