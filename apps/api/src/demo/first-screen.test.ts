import { utcToday } from '@dos/core/calendar';
import { fitHints, fitRank, summariseFit } from '@dos/core/dogs/fit';
import { isReadyToMeet } from '@dos/core/dogs/readiness';
import { afterAll, expect, it } from 'vitest';
import { ok, startTestServer } from '../../test/harness';
import { settleTown } from './households';
import { SEEDERS } from './seeders';

/** The compact view shows this many on a tall phone. */
const FIRST_SCREEN = 6;

const server = await startTestServer();
afterAll(server.close);
const today = utcToday(server.clock.now());

const [centre] = await server.context.gazetteer.search('Lyon');
const town = await settleTown(server.context, centre, async () => []);
for (const seed of SEEDERS) await seed(server.context, town);
const residents = [town.you, ...town.neighbours];

/** Checks that the owner's list is best first, and returns what its first cards say. */
async function firstScreen({ phone }, query = '') {
  server.clock.advance({ minutes: 1 });
  const owner = await server.signIn(phone);
  const dogs = (await ok(owner.get('/me/dogs'))).items;
  const { items } = await ok(owner.get(`/nearby/dogs?sort=match&limit=50&today=${today}&${query}`));
  const fits = items.map((dog) => fitHints(dog, dogs, today));
  const ranks = fits.map(fitRank);
  expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
  return fits.slice(0, FIRST_SCREEN).map(summariseFit);
}

it('opens on well-suited dogs for each owner whose number the demo prints', async () => {
  const printed = residents.filter(({ phone }) => town.signIns.some((one) => one.phone === phone));
  expect(printed.length).toBeGreaterThanOrEqual(2);
  for (const resident of printed) {
    const cards = await firstScreen(resident);
    expect(cards.map(({ cautions }) => cautions)).toEqual(Array(FIRST_SCREEN).fill([]));
    expect(cards.filter(({ reasons }) => reasons.length < 2)).toEqual([]);
  }
});

it('has a screen without cautions in town for every dog that is ready to meet others', async () => {
  const cautioned = [];
  for (const resident of residents) {
    if (!resident.dogs.every((dog) => isReadyToMeet(dog, today))) continue;
    const cards = await firstScreen(resident, 'radiusKm=10');
    expect(cards).toHaveLength(FIRST_SCREEN);
    if (cards.some(({ cautions }) => cautions.length > 0)) cautioned.push(resident.dogs[0].name);
  }
  expect(cautioned).toEqual([]);
});
