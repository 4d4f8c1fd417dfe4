import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../../../test/harness';
import { nearbyTables } from './rebuild';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;

async function expectIndexToMatchDogs() {
  const stored = await db.execute(
    sql`select id, owner_id, cell, split_part(card, E'\t', 2)::json->>'breed' as breed
      from nearby.dogs order by id`,
  );
  const listed = await db.execute(sql`
    select dogs.id, owner_id, cell, breed from dogs join users on users.id = dogs.owner_id
    where not is_hidden order by dogs.id`);
  expect(listed.rows).not.toEqual([]);
  expect(stored.rows).toEqual(listed.rows);
}

it('stays exact while owners swap places and change their dogs, all at once', async () => {
  const owners = await Promise.all(Array.from({ length: 6 }, () => server.signUp()));
  for (let round = 0; round < 6; round++) {
    await Promise.all(
      owners.flatMap((owner, index) => [
        ok(owner.patch('/me', { approxLat: 50 + ((index + round) % 2), approxLng: 8 })),
        addDog(owner).then(({ id }) =>
          ok(owner.patch(`/dogs/${id}`, { breed: 'mixed', isHidden: round === index })),
        ),
        addDog(owner, { breed: 'mixed' }).then(({ id }) => ok(owner.delete(`/dogs/${id}`))),
      ]),
    );
    await expectIndexToMatchDogs();
  }
});

it('is rebuilt from the dogs when its definition has changed', async () => {
  await addDog(await server.signUp());
  await db.execute(sql`delete from nearby.dogs`);
  await db.execute(sql`comment on schema nearby is 'an older definition'`);
  await db.transaction(nearbyTables.attach);
  await expectIndexToMatchDogs();
});
