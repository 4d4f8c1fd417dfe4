import { CLOSE_CODES } from '@dos/core/api/socket';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ok, startTestServer } from '../../test/harness';
import { connect } from '../../test/socket';
import { postgresUrl, createStorage } from '../../test/storage';

async function friendsOnTwoServers() {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const options = { env: { DATABASE_URL: storage.env.DATABASE_URL } };
  const [first, second] = [await startTestServer(options), await startTestServer(options)];
  onTestFinished(first.close);
  onTestFinished(second.close);
  const [a, b] = [await first.signUp(), await first.signUp()];
  const { conversationId } = await first.befriend(a, b);
  return {
    first,
    b,
    conversationId,
    socketA: await connect(first, a),
    socketB: await connect(second, b),
  };
}

describe.runIf(postgresUrl)('with two servers', () => {
  it('carries a message too long for a payload, its receipt and a sign-out between them', async () => {
    const { b, conversationId, socketA, socketB } = await friendsOnTwoServers();
    const { text } = socketA.say(conversationId, '🐕'.repeat(2000));
    expect((await socketB.next('message:new')).message.text).toBe(text);
    socketB.send({ type: 'message:read', conversationId });
    expect((await socketA.next('message:read')).upToSeq).toBe(1);

    await ok(b.post('/auth/sign-out'));
    expect(await socketB.closed).toBe(CLOSE_CODES.unauthenticated);
  });

  it('makes clients catch up after their server stopped hearing signals', async () => {
    const { first, socketA, socketB } = await friendsOnTwoServers();
    await first.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    expect([await socketA.closed, await socketB.closed]).toEqual(
      Array(2).fill(CLOSE_CODES.reconnect),
    );
  });
});
