import { expect, it } from 'vitest';
import { searchWords } from './folding';

it.each([
  ["  Coton de Tuléar, St. John's Straße", 'coton de tulear st johns strasse'],
  ['Ｌｏｎｄｏｎ', 'london'],
  ['Lei\u00adces\u200bter', 'leicester'],
  ['Møre, Łódź, Kadıköy', 'more lodz kadikoy'],
])('searches for %j as %j', (typed, words) => {
  expect(searchWords(typed)).toEqual(words.split(' '));
});
