import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/harness';
import { connect } from '../../test/socket';
import { createWorld, describedOperations } from '../../test/world';
import { ALERT_CAPS, CAPS } from '../services/safety/caps/table';

const server = await startTestServer();
afterAll(server.close);

const writes = [...(await describedOperations(server)).keys()].filter(
  (operation) => !operation.startsWith('GET'),
);

/** Operations that tell others with no cap, and why nobody can repeat them. */
const ONCE_ONLY = { 'DELETE /me': 'The account is gone, and with it its friends and walks.' };

const ROLES = ['owner', 'coCarer', 'friend', 'stranger'];

/** Counts what reaches other people while `act` runs: inbox items and texts. */
async function reachOf(actor, act) {
  const { rows: before } = await server.db.execute(sql`select id from notifications`);
  const textsBefore = server.texts.length;
  await act();
  await server.runJobs();
  const { rows } = await server.db.execute(sql`
    select from notifications
    where user_id <> ${actor.id} and id <> all(${sql.param(before.map(({ id }) => id))}::uuid[])`);
  return rows.length + server.texts.length - textsBefore;
}

/** Runs it as if every allowance over a period had been used up. */
async function withCapsSpent(work) {
  const { settings } = server.context;
  const rates = [...Object.values(CAPS), ...Object.values(ALERT_CAPS)].filter(
    (cap) => 'hours' in cap,
  );
  const usual = rates.map(({ max }) => max);
  for (const cap of rates) cap.max = 0;
  settings.hasRateLimits = true;
  try {
    return await work();
  } finally {
    rates.forEach((cap, index) => (cap.max = usual[index]));
    settings.hasRateLimits = false;
  }
}

async function reachOfEveryRole(world, operation) {
  let reach = 0;
  for (const role of ROLES) {
    const actor = world.users[role];
    reach += await reachOf(actor, () => actor.request(world.requestFor(operation)));
  }
  return reach;
}

it.each(writes)('%s reaches nobody once the caps are spent', async (operation) => {
  const world = await createWorld(server);
  const reach = await withCapsSpent(() => reachOfEveryRole(world, operation));
  expect(reach > 0, 'Give it a cap in services/safety/caps/table.ts').toBe(operation in ONCE_ONLY);
});

it.each(['POST /friendships', 'POST /walks/{id}/join', 'POST /businesses/{id}/announcements'])(
  '%s is seen to reach someone while there is room',
  async (operation) => {
    expect(await reachOfEveryRole(await createWorld(server), operation)).toBeGreaterThan(0);
  },
);

it('a message reaches nobody once the caps are spent', async () => {
  const [user, friend] = [await server.signUp(), await server.signUp()];
  const { conversationId } = await server.befriend(user, friend);
  const socket = await connect(server, user);
  const say = () => (socket.say(conversationId, 'Hello'), socket.next('error'));
  expect(await withCapsSpent(() => reachOf(user, say))).toBe(0);
});
