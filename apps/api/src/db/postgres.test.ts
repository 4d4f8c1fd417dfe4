import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { newPhone, ok, startTestServer } from '../../test/harness';
import { createStorage, postgresUrl } from '../../test/storage';
import { jobHandlers } from '../jobs/handlers';
import { createLog } from '../log';
import { sendSignal, type Signal } from '../realtime/signals';

/** Relays to the test database, and can drop every connection as a restart would. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isFrozen = false;
  function setFrozen(value: boolean) {
    isFrozen = value;
    sockets.forEach((socket) => (isFrozen ? socket.pause() : socket.resume()));
  }
  const relay = createServer((client) => {
    const upstream = connect(target);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => undefined));
    setFrozen(isFrozen);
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
    freeze: () => setFrozen(true),
    thaw: () => setFrozen(false),
    mend: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  };
}

async function startBehindRelay(options = {}) {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const relay = await startRelay(storage.env.DATABASE_URL);
  onTestFinished(relay.cut);
  const env = { DATABASE_URL: relay.url, LOG_LEVEL: 'silent' };
  const server = await startTestServer({ env, ...options });
  onTestFinished(server.close);
  return { relay, server };
}

it.runIf(postgresUrl)('says that it is unhealthy while the database is frozen', async () => {
  const { relay, server } = await startBehindRelay();
  relay.freeze();
  const { status, body } = await server.guest.get('/healthz').finally(relay.thaw);
  expect([status, body.message]).toEqual([503, 'The database or the disk does not answer.']);
  expect(await ok(server.guest.get('/healthz'))).toEqual({ status: 'ok' });
});

it.runIf(postgresUrl)(
  'answers 503 to all who wait on a frozen database, and recovers',
  async () => {
    const { relay, server } = await startBehindRelay();
    const onReconnect = vi.fn();
    server.context.signals.subscribe({ onSignal: vi.fn(), onReconnect });
    const user = await server.signUp();
    const crowd = () =>
      Promise.all([
        server.guest.post('/auth/code', { phone: newPhone() }),
        ...Array.from({ length: 15 }, () => user.patch('/me', { displayName: 'Sam' })),
      ]);
    // Fills the pool, since only a connection that is already open could wait for ever.
    await crowd();

    relay.freeze();
    const replies = await crowd().finally(relay.thaw);
    expect(new Set(replies.map(({ body }) => body.code))).toEqual(new Set(['unavailable']));

    await vi.waitFor(() => expect(onReconnect).toHaveBeenCalled(), 20_000);
    expect(new Set((await crowd()).map(({ status }) => status))).toEqual(new Set([200]));
  },
);

it.runIf(postgresUrl)('lets a slow statement finish while the database answers', async () => {
  const { server } = await startBehindRelay();
  expect((await server.db.execute(sql`select pg_sleep(7)`)).rows).toHaveLength(1);
});

it.runIf(postgresUrl)('outlives a database that stops while jobs succeed and fail', async () => {
  let logged = '';
  const log = createLog('error', { write: (line) => void (logged += line) });
  const { relay, server } = await startBehindRelay({ holdsJobs: false, log });
  let stop;
  const stopped = new Promise<void>((resolve) => (stop = resolve));
  const runs = [
    vi.spyOn(jobHandlers['build-export'], 'run').mockReturnValue(stopped),
    vi
      .spyOn(jobHandlers['deliver-announcement'], 'run')
      .mockImplementation(() => stopped.then(() => Promise.reject(new Error('No database')))),
  ];
  onTestFinished(() => runs.forEach((run) => run.mockRestore()));
  for (const name of ['build-export', 'deliver-announcement'] as const) {
    await server.context.jobs.enqueue(server.db, name, {} as never);
  }
  await vi.waitFor(() => runs.forEach((run) => expect(run).toHaveBeenCalled()), 20_000);

  relay.cut();
  stop();
  // Vitest also fails the run for a rejection that nobody handles.
  await vi.waitFor(
    () => expect(logged.match(/outcome could not be recorded/g)?.length).toBeGreaterThanOrEqual(2),
    20_000,
  );
  await relay.mend();
  await ok(server.guest.get('/healthz'));
});

it.runIf(postgresUrl)('answers 503 in an outage, then recovers, signals included', async () => {
  const { relay, server } = await startBehindRelay();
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
  const signal: Signal = { kind: 'sessions-ended', userIds: [user.id] };
  await sendSignal(server.db, signal);
  await expect.poll(() => subscriber.onSignal).toHaveBeenCalledWith(signal);
});
