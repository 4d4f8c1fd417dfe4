import { expect, it } from 'vitest';
import { readPhone } from './phone';

it.each([
  ['+49 0176 12345678', '+4917612345678'],
  ['+49 (0)176 / 123 456-78', '+4917612345678'],
  ['0049 176 12345678', '+4917612345678'],
  ['(+44) 7700 900123', '+447700900123'],
  ['\u202a+1 (202) 555\u20110142\u202c', '+12025550142'],
  ['＋４４ ７７００ ９００１２３', '+447700900123'],
  ['+39 02 1234 5678', '+390212345678'],
])('reads %s', (typed, e164) => {
  expect(readPhone(typed)).toEqual({ e164 });
});

it.each([
  ['0176 12345678', /country code/],
  ['+44 77', /Check the digits/],
  ['+44 7700 900123 call me', /Check the digits/],
])('explains what is wrong with %s', (typed, problem) => {
  expect(readPhone(typed).problem).toMatch(problem);
});
