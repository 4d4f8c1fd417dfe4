import { expect, it } from 'vitest';
import { openQuestions } from './questions';

const UNSAID = { temperament: [], walkTimes: [], isNeutered: null, pace: null };

it.each([
  [{}, ['energy', 'walkTimes', 'dogs', 'isNeutered', 'pace']],
  [{ temperament: ['fetch', 'calm'], isNeutered: false }, ['walkTimes', 'dogs', 'pace']],
  [
    { temperament: ['reactive'], walkTimes: ['weekend-early'], pace: 'run' },
    ['energy', 'isNeutered'],
  ],
])('after %j asks %j', (answers, questions) => {
  expect(openQuestions({ ...UNSAID, ...answers })).toEqual(questions);
});
