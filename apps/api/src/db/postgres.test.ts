import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ok, startTestServer } from '../../test/harness';
import { createStorage, postgresUrl } from '../../test/storage';
import { sendSignal } from '../realtime/signals';

/** Relays to the test database, and can drop every connection as a restart would. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const relay = createServer((client) => {
    const upstream = connect(target);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => undefined));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    cut() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
    mend: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  };
}

it.runIf(postgresUrl)('answers 503 in an outage, then recovers, signals included', async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const relay = await startRelay(storage.env.DATABASE_URL);
  onTestFinished(relay.cut);
  const server = await startTestServer({ env: { DATABASE_URL: relay.url, LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const subscriber = { onSignal: vi.fn(), onReconnect: vi.fn() };
  server.context.signals.subscribe(subscriber);
  const user = await server.signUp();

  relay.cut();
  const replies = await Promise.all([
    server.guest.post('/auth/code', { phone: user.phone }),
    server.guest.get('/healthz'),
    user.get('/me'),
  ]);
  expect(replies.map(({ body }) => body.code)).toEqual(Array(3).fill('unavailable'));

  await relay.mend();
  await vi.waitFor(() => expect(subscriber.onReconnect).toHaveBeenCalledOnce(), 10_000);
  await ok(user.patch('/me', { displayName: 'Back' }));
  await sendSignal(server.db, { kind: 'sessions-ended', userIds: [user.id] });
  await vi.waitFor(() => expect(subscriber.onSignal).toHaveBeenCalledOnce());
});
