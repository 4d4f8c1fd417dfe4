import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../../test/harness';
import { jobHandlers } from '../../jobs/handlers';

const server = await startTestServer();
afterAll(server.close);

const runJob = () => jobHandlers['tell-of-new-dogs'].run(server.context, {});
const setWanted = (user, wantsNewDogs) => ok(user.patch('/me', { wantsNewDogs }));

async function newsFor(user) {
  await runJob();
  const { items } = await ok(user.get('/notifications'));
  return items.filter(({ topic }) => topic === 'nearby').map(({ body }) => body);
}

async function joinAt(at, fields?) {
  server.clock.advance({ minutes: 1 });
  const owner = await server.signUp({ at });
  return { owner, dog: await addDog(owner, fields) };
}

const ONE = 'A dog has joined within 10 km of your area.';

it('says nothing until asked, and then only of dogs that join later', async () => {
  const town = { lat: 48.1, lng: 11.5 };
  const user = await server.signUp({ at: town });
  expect((await ok(user.get('/me'))).wantsNewDogs).toBe(false);
  await joinAt(town);
  expect(await newsFor(user)).toEqual([]);

  expect((await setWanted(user, true)).wantsNewDogs).toBe(true);
  expect(await newsFor(user)).toEqual([]);
  await joinAt({ ...town, lat: 48.18 });
  await setWanted(user, true);
  expect(await newsFor(user)).toEqual([ONE]);

  await setWanted(user, false);
  server.clock.advance({ days: 2 });
  await joinAt(town);
  expect(await newsFor(user)).toEqual([ONE]);
});

it('sends one item in 24 hours, however the job and the switch are repeated', async () => {
  const town = { lat: 50.1, lng: 8.7 };
  const user = await server.signUp({ at: town });
  await setWanted(user, true);
  await joinAt(town);
  await Promise.all([runJob(), runJob()]);
  await setWanted(user, false);
  await setWanted(user, true);
  await joinAt(town);
  await joinAt(town);
  server.clock.advance({ hours: 23 });
  expect(await newsFor(user)).toEqual([ONE]);

  server.clock.advance({ hours: 1 });
  const both = ['2 dogs have joined within 10 km of your area.', ONE];
  expect(await newsFor(user)).toEqual(both);
  server.clock.advance({ days: 2 });
  expect(await newsFor(user)).toEqual(both);
});

it('counts only dogs that Nearby would show at home', async () => {
  const [town, visited] = [
    { lat: 53.5, lng: 10 },
    { lat: 53.61, lng: 10 },
  ];
  const user = await server.signUp({ at: town });
  await setWanted(user, true);
  await ok(user.put('/me/visiting', { approxLat: visited.lat, approxLng: visited.lng }));
  await joinAt(visited);
  await addDog(user);
  await joinAt(town, { isHidden: true });
  await server.block((await joinAt(town)).owner, user);
  await server.addCoCarer((await joinAt(town)).dog.id, user);
  await ok(user.put(`/passes/${(await joinAt(town)).dog.id}`));
  expect(await newsFor(user)).toEqual([]);

  await joinAt(town);
  expect(await newsFor(user)).toEqual([ONE]);
});
