import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dogFields } from '../api/dogs';
import { TEMPERAMENTS, mostImportantFirst, toggleTemperament } from './temperament';

it('drops the tags that a new one contradicts', () => {
  expect(toggleTemperament(['calm', 'say-hello', 'fetch'], 'needs-space')).toEqual([
    'calm',
    'fetch',
    'needs-space',
  ]);
});

it('never reaches a set that the API refuses, whatever is tapped', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...TEMPERAMENTS), { maxLength: 60 }), (taps) => {
      const tags = taps.reduce(toggleTemperament, []);
      expect(dogFields.shape.temperament.safeParse(tags).success).toBe(true);
    }),
    { seed: 3 },
  );
  expect(dogFields.shape.temperament.safeParse(['calm', 'energetic']).success).toBe(false);
});

it('puts how to approach the dog before everything else', () => {
  expect(mostImportantFirst(['fetch', 'calm', 'off-lead', 'friendly', 'needs-space'])).toEqual([
    'needs-space',
    'off-lead',
    'friendly',
    'calm',
    'fetch',
  ]);
});
