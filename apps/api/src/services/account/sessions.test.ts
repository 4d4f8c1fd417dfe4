import { CLOSE_CODES } from '@dos/core/api/socket';
import { afterAll, expect, it } from 'vitest';
import { ok, startTestServer } from '../../../test/harness';
import { connect, openSocket } from '../../../test/socket';
import { sessions } from '../../db/schema/account/sign-in';
import { endIdleSessions } from './sessions';

const server = await startTestServer();
afterAll(server.close);

const statusOf = async (phone) => (await phone.get('/me')).status;

it("signs out the account's other devices, and closes their sockets alone", async () => {
  const [lost, stranger] = [await server.signUp(), await server.signUp()];
  const kept = await server.signIn(lost.phone);
  const [lostSocket, keptSocket] = [await connect(server, lost), await connect(server, kept)];
  await ok(kept.post('/auth/sign-out-others'));

  expect(await lostSocket.closed).toBe(CLOSE_CODES.unauthenticated);
  keptSocket.send({ type: 'ping' });
  await keptSocket.next('pong');
  expect(await Promise.all([lost, kept, stranger].map(statusOf))).toEqual([401, 200, 200]);
});

it('ends a session after 180 days without use, by request, socket or job', async () => {
  const used = await server.signUp();
  const [idle, idleOnSocket] = [await server.signIn(used.phone), await server.signIn(used.phone)];
  await server.signIn(used.phone);
  server.clock.advance({ hours: 179 * 24 });
  expect(await statusOf(used)).toBe(200);
  server.clock.advance({ hours: 24 });

  expect(await statusOf(idle)).toBe(401);
  const socket = await openSocket(server);
  socket.send({ type: 'auth', token: idleOnSocket.token });
  expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
  await endIdleSessions(server.context);
  expect(await server.db.select().from(sessions)).toMatchObject([{ userId: used.id }]);
  expect(await statusOf(used)).toBe(200);
});
