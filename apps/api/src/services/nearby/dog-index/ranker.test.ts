import { randomUUID } from 'node:crypto';
import { fitHints, fitRank } from '@dos/core/dogs/fit';
import { REASONS, SAFETY_CAUTIONS, TASTE_CAUTIONS } from '@dos/core/dogs/fit-rules';
import { PACES, WALK_TIMES } from '@dos/core/dogs/routine';
import { TEMPERAMENTS } from '@dos/core/dogs/temperament';
import { SEXES, SIZES } from '@dos/core/dogs/traits';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { DOG, startTestServer } from '../../../../test/harness';
import { dogs } from '../../../db/schema/dogs';
import { Ranker } from './ranker';
import { AT } from './record';
import { copyOn } from './view';

const server = await startTestServer();
afterAll(server.close);

const DAYS = ['2028-02-29', '2028-03-01'];
const someDay = fc.constantFrom(...Array(8).fill(null), ...DAYS);
const anyDog = fc.record({
  temperament: fc.shuffledSubarray([...TEMPERAMENTS], { maxLength: 6 }),
  sex: fc.constantFrom(...SEXES),
  size: fc.constantFrom(...SIZES),
  birthDate: fc.constantFrom('2027-10-01', '2027-03-01', '2025-03-01', '2020-03-01', '2016-01-01'),
  isNeutered: fc.constantFrom(null, true, false),
  inSeasonUntil: someDay,
  meetsDogsFrom: someDay,
  walkTimes: fc.shuffledSubarray([...WALK_TIMES], { maxLength: 3 }),
  pace: fc.constantFrom(null, ...PACES),
});

it('ranks every pairing as the card does, under every rule', async () => {
  const owner = await server.signUp();
  const pack = fc.sample(anyDog, { seed: 1, numRuns: 150 }).map((dog) => ({
    ...{ ...DOG, id: randomUUID(), ownerId: owner.id, createdAt: server.clock.now() },
    ...dog,
  }));
  await server.db.insert(dogs).values(pack);
  const [strip] = (await copyOn(server.db).strips.reader.dogs(pack.map(({ id }) => id))).values();
  const inOrder = pack.map((_, index) => pack.find(({ id }) => id === strip.idAt(AT.id, index)));

  const heard = new Set();
  const households = fc.sample(fc.array(anyDog, { maxLength: 3 }), { seed: 2, numRuns: 100 });
  for (const [turn, ownDogs] of households.entries()) {
    const today = DAYS[turn % 2];
    const fits = inOrder.map((dog) => fitHints(dog, ownDogs, today));
    const ranker = new Ranker(ownDogs, today);
    const ranks = inOrder.map((_, index) => ranker.scoreAt(strip, index));
    expect(ranks).toEqual(fits.map(fitRank));
    for (const ceiling of new Set(ranks)) {
      const first = ranks.findIndex((rank) => rank === ceiling);
      expect(ranker.next(strip, 0, strip.count, ceiling, ceiling + 1)).toBe(first);
    }
    expect(ranker.best).toBeLessThanOrEqual(Math.min(...ranks));
    for (const fit of fits.flat()) [...fit.cautions, ...fit.reasons].forEach(heard.add, heard);
  }
  const rules = [...SAFETY_CAUTIONS, ...TASTE_CAUTIONS, ...REASONS];
  expect(heard).toEqual(new Set(rules.map(({ hint }) => hint)));
});
