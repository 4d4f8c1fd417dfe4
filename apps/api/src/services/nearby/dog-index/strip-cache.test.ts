import { cellAt, cellCentre, cellOf } from '@dos/core/places/grid';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { DOG, startTestServer } from '../../../../test/harness';
import { dogs } from '../../../db/schema/dogs';
import { dayOf } from './days';
import { kindsIn } from './kinds';
import { STRIP_CELLS } from './rows';
import { stripOf } from './strip';
import { copyOn } from './view';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;

it('patches a crowded strip into what a fresh read gives', async () => {
  const places = [0, 1, 31].map((step) => cellCentre(cellAt(12_000, 100 * STRIP_CELLS + step)));
  const owners = await Promise.all(places.map((at) => server.signUp({ at })));
  const fields = fc.record({
    ownerId: fc.constantFrom(...owners.map(({ id }) => id)),
    name: fc.constantFrom('O', 'Zoë', 'Bartholomew'),
    breed: fc.constantFrom('pug', 'beagle', 'mixed'),
    size: fc.constantFrom('S', 'XL'),
    temperament: fc.subarray(['calm', 'wrestle', 'reactive']),
    isHidden: fc.constantFrom(false, false, false, false, true),
  });
  const drawn = fc.sample(fields, { seed: 1, numRuns: 340 });
  const createdAt = server.clock.now();
  const pack = await db
    .insert(dogs)
    .values(drawn.splice(40).map((dog) => ({ ...DOG, ...dog, createdAt })))
    .returning();

  const { strips, readViewers } = copyOn(db);
  const number = stripOf(cellOf(places[0]));
  const days = ['2028-03-01', '2040-03-01'].map(dayOf);
  const withKinds = (read) => [read.get(number), days.map((day) => kindsIn(read.get(number), day))];
  while (drawn.length > 0) {
    for (const changes of drawn.splice(0, 5)) {
      await db.update(dogs).set(changes).where(eq(dogs.id, pack.pop().id));
    }
    await readViewers([]);
    const [kept, fresh] = [await strips.read([number]), await strips.reader.strips([number])];
    expect(withKinds(kept)).toEqual(withKinds(fresh));
  }
});
