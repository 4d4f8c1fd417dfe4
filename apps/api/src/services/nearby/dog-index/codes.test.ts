import { BREEDS } from '@dos/core/breeds/catalogue';
import { TOPICS } from '@dos/core/dogs/fit-rules';
import { PACES, WALK_TIMES } from '@dos/core/dogs/routine';
import { TEMPERAMENTS } from '@dos/core/dogs/temperament';
import { SEXES, SIZES } from '@dos/core/dogs/traits';
import { expect, it } from 'vitest';
import { BREED_SLOTS, SLOT_BITS, TRAITS, breedCode } from './codes';
import { KINDS, KIND_BYTES } from './kinds';

it('gives every breed a code of its own', () => {
  expect(new Set(BREEDS.map(({ id }) => breedCode(id))).size).toBe(BREEDS.length);
  expect(BREED_SLOTS).toBeLessThanOrEqual(2 ** SLOT_BITS);
});

it('gives every tag, sex, size, walk time and pace a bit of its own', () => {
  expect(TRAITS).toEqual(
    expect.arrayContaining([...TEMPERAMENTS, ...SEXES, ...SIZES, ...WALK_TIMES, ...PACES]),
  );
  expect(new Set(TRAITS).size).toBe(TRAITS.length);
  expect(TRAITS.length).toBeLessThanOrEqual(64);
});

it('keeps the bits that databases already hold', () => {
  const released =
    `has-photo male female S M L XL calm easygoing energetic playful chase wrestle fetch
    swim sniff gentle-play rather-watch friendly selective prefers-calm-dogs prefers-small-dogs
    good-with-puppies prefers-own-company loves-people shy good-with-children prefers-adults
    say-hello ask-first needs-space on-lead-only off-lead in-training`.split(/\s+/);
  expect(TRAITS.slice(0, released.length)).toEqual(released);
});

it("has room in one word for a pairing's three kinds of hint on every topic", () => {
  expect(3 * TOPICS.length).toBeLessThan(32);
});

it('has a bit for every kind of dog that the rules of fit name', () => {
  expect(KINDS.length).toBeLessThanOrEqual(8 * KIND_BYTES);
});
