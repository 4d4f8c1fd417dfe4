import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startPostgres } from '../../../scripts/throwaway-postgres';
import { DOG } from '../test/harness';
import { serveInProcess } from '../test/process';
import { connect } from '../test/socket';
import { createStorage, postgresUrl } from '../test/storage';

/** Two server processes on a PostgreSQL of their own, with a friend signed in to each. */
async function startCluster(settings = {}) {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const env = { ...storage.env, DATABASE_URL: postgres.url, ...settings };
  const [first, second] = await Promise.all([serveInProcess(env), serveInProcess(env)]);

  const a = { token: await first.signIn('+447700900001') };
  const b = { token: await second.signIn('+447700900002') };
  for (const { token } of [a, b]) {
    await first.call(
      'PATCH',
      '/me',
      { displayName: 'Owner', approxLat: 51.5, approxLng: 0 },
      token,
    );
  }
  const dog = (await second.call('POST', '/dogs', DOG, b.token)).body;
  const request = (await first.call('POST', '/friendships', { viaDogId: dog.id }, a.token)).body;
  const { conversationId } = (
    await second.call('POST', `/friendships/${request.id}/accept`, undefined, b.token)
  ).body;
  return { postgres, env, first, second, a, b, dog, conversationId };
}

describe.runIf(postgresUrl)('two servers on one PostgreSQL', { timeout: 180_000 }, () => {
  it("show each other's changes in Nearby on the very next request", async () => {
    const { first, second, a, b, dog } = await startCluster();
    const names = async () =>
      (await first.call('GET', '/nearby/dogs', undefined, a.token)).body.items.map(
        ({ name }) => name,
      );
    for (let round = 0; round < 10; round++) {
      const changes = { name: `Rex ${round}`, isHidden: round % 3 === 2 };
      await second.call('PATCH', `/dogs/${dog.id}`, changes, b.token);
      expect(await names()).toEqual(changes.isHidden ? [] : [changes.name]);
    }
  });

  it('tell a phone on one of a change made through the other', async () => {
    const { first, second, b, dog } = await startCluster();
    const socket = await connect(first, b);
    await second.call('PATCH', `/dogs/${dog.id}`, { notes: 'Edited' }, b.token);
    expect(await socket.next('changed')).toEqual({ type: 'changed', subject: 'dog', id: dog.id });
  });

  it('hold each kind of cap between them, under parallel requests', async () => {
    const { first, second, a, dog } = await startCluster({
      RATE_LIMITS: 'on',
      SMS_DAILY_LIMIT: '200',
    });
    async function countAccepted(times, path, bodyOf) {
      const replies = await Promise.all(
        Array.from({ length: times }, (_, turn) =>
          (turn % 2 ? first : second).call('POST', path, bodyOf(turn), a.token),
        ),
      );
      const refused = replies.filter(({ status }) => status >= 300);
      for (const { body } of refused) expect(body.code).toMatch(/^(limit_reached|rate_limited)$/);
      return times - refused.length;
    }

    expect(await countAccepted(30, '/dogs', () => DOG)).toBe(20);
    const report = { targetType: 'dog', targetId: dog.id, reason: 'Spam' };
    expect(await countAccepted(40, '/reports', () => report)).toBe(30);
    // An address has ten of these texts, and signing in took two.
    const phoneOf = (turn) => ({ phone: `+4477009001${10 + turn}` });
    expect(await countAccepted(16, '/auth/code', phoneOf)).toBe(8);
  });

  it('lose no acknowledged message when one is killed mid-conversation', async () => {
    const { first, second, a, b, conversationId } = await startCluster();
    const [sender, listener] = [await connect(first, a), await connect(second, b)];

    const sent = Array.from({ length: 20 }, (_, index) =>
      sender.say(conversationId, `No. ${index}`),
    );
    for (let count = 0; count < 5; count++) await sender.next('message:new');
    await first.kill('SIGKILL');
    await sender.closed;
    const idsOn = ({ frames }) => frames.flatMap(({ message }) => message?.id ?? []);
    await vi.waitFor(
      () => expect(idsOn(listener)).toEqual(expect.arrayContaining(idsOn(sender))),
      20_000,
    );

    // The phone cannot know what became of the rest, so it sends them all again.
    const again = await connect(second, a);
    for (const frame of sent) again.send(frame);
    await vi.waitFor(async () => {
      const { body } = await second.call(
        'GET',
        `/conversations/${conversationId}/messages?limit=50`,
        undefined,
        b.token,
      );
      expect(body.items.map(({ id }) => id).reverse()).toEqual(sent.map(({ id }) => id));
    }, 20_000);
  });

  it('recover by themselves after PostgreSQL restarts, live events included', async () => {
    const { postgres, first, second, a, b, conversationId } = await startCluster();
    const before = [await connect(first, a), await connect(second, b)];

    await postgres.restart();
    expect(await Promise.all(before.map(({ closed }) => closed))).toEqual([1012, 1012]);

    const [sender, listener] = [await connect(first, a), await connect(second, b)];
    sender.say(conversationId, 'Still there?');
    expect((await listener.next('message:new')).message.text).toBe('Still there?');
  });

  it('finish a job that kill -9 cut off', async () => {
    const { postgres, env, first, second, a } = await startCluster();
    await second.kill('SIGTERM');
    const db = new pg.Client(postgres.url);
    await db.connect();
    onTestFinished(() => db.end());

    // The export reads this table, so the lock holds the job in mid-run.
    await db.query('begin; lock table favourites');
    await first.call('POST', '/me/export', undefined, a.token);
    await vi.waitUntil(
      async () => (await db.query('select from pg_locks where not granted')).rowCount,
      20_000,
    );
    await first.kill('SIGKILL');
    await db.query('rollback');
    // Brings forward the minute after which a silent job counts as cut off.
    await db.query(
      "update pgboss.job set started_on = started_on - expire_in where state = 'active'",
    );

    const restarted = await serveInProcess(env);
    await vi.waitFor(
      async () =>
        expect((await restarted.call('GET', '/me/export', undefined, a.token)).body.status).toBe(
          'ready',
        ),
      { timeout: 90_000, interval: 500 },
    );
  });
});
