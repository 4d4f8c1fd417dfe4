import fc from 'fast-check';
import { expect, it } from 'vitest';
import { profileApi } from './api/account/profile';
import { businessesApi } from './api/businesses/listings';
import { dogsApi } from './api/dogs';
import { wholeEntry } from './api/health';
import { walksApi } from './api/walks';
import { cleanName } from './names';

it.each([
  '\u200b',
  '\u3164',
  '\u115f\u1160',
  '\uffa0',
  '\u2800\u2800',
  '\u00ad\u2060\ufeff',
  '\u202e \u202c',
  '\u200d\ufe0f',
  '\u0301\u0301',
  '\u{e0041}\u{e0042}',
  '\ufffc',
  '\u3000\n\u00a0',
])('finds nothing to see in %j', (typed) => {
  expect(cleanName(typed)).toBe('');
});

it.each([
  ['\u202eBella', 'Bella'],
  ['Bel\u2067la\u2069', 'Bella'],
  ['Be\u200bl\u200dl\u200ca\ufe0f', 'Bella'],
  ['Bella\u{e0041}\u3164', 'Bella'],
  ['Бе\u200dлла', 'Белла'],
  ['Bella\r\nAdmin', 'Bella Admin'],
  ['Bella\u2028\tRose', 'Bella Rose'],
  ['Bella\u00a0 \u200b Rose', 'Bella Rose'],
  ['\u001bBella\u0007', 'Bella'],
  [`Be${'\u0301'.repeat(50)}lla`, 'Be\u0301lla'],
  [`Be${'\u0301\u200b\u0316'.repeat(25)}lla`, 'Be\u0301\u0316\u0301lla'],
  [`ก${'\u0e49'.repeat(50)}`, 'ก้'],
])('cleans %j', (typed, name) => {
  expect(cleanName(typed)).toBe(name);
});

it.each([
  "Zoë O'Neill-Ødegård",
  'Nguyễn Thị Hường'.normalize('NFD'),
  'ᾯδή'.normalize('NFD'),
  'علی\u200cرضا',
  'مُحَمَّد',
  'שָׁלוֹם',
  'ශ්\u200dරී',
  'അവന്\u200d',
  'क्\u200cष',
  'ဦးကျော်',
  'ཧྐྵྨླྺྼྻྂ',
  'น้ำผึ้ง',
  '초코',
  '葛\u{e0100}城\u3000太郎',
  '🐕\u200d🦺',
  '❤\ufe0f\u200d🔥',
  '👩🏽\u200d⚕\ufe0f',
  '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
  '🇺🇦 1\ufe0f\u20e3',
])('keeps %s as typed', (typed) => {
  expect(cleanName(typed)).toBe(typed);
});

it('gives the form and the server the same name, though both clean it', () => {
  const unit = fc.constantFrom(...'aع葛🐕 \n\u200b\u200c\u200d\u202e\u0301\u0e49\ufe0f\u3164');
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      expect(cleanName(cleanName(typed))).toBe(cleanName(typed));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it.each([
  ['displayName', profileApi.update.body],
  ['name', dogsApi.create.body],
  ['breedOther', dogsApi.create.body],
  ['title', walksApi.create.body],
  ['areaLabel', walksApi.create.body],
  ['name', businessesApi.create.body],
  ...['title', 'product', 'vet', 'policyNo', 'insurer'].map((field) => [field, wholeEntry]),
])('cleans the field %s (%#)', (field, { shape }) => {
  expect(shape[field].parse('\u202eBella\nRose')).toBe('Bella Rose');
  expect(shape[field].safeParse('\u3164').data || 'nothing').toBe('nothing');
});
