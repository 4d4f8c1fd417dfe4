import { sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { addDog, ok, startTestServer } from '../../test/harness';
import { createLog } from '../log';
import { handle, type Routes } from './handle';
import { REQUESTS_PER_WINDOW } from './request-limits';

const probeRoutes: Routes = (app, { db }) => {
  const probe = { method: 'GET', summary: 'A probe', access: 'public' } as const;
  const response = z.object({ name: z.string() });
  handle(app, { ...probe, path: '/careless', response }, () => ({ name: 'Sam', phone: '+1' }));
  handle(app, { ...probe, path: '/broken' }, () => db.execute(sql`select ${'private words'}::int`));
  handle(app, { ...probe, path: '/scarce' }, () => undefined, { rateLimit: { max: 1 } });
  app.get('/undeclared', () => 'secret');
};

let logged = '';
const server = await startTestServer({
  env: { LOG_LEVEL: 'debug', RATE_LIMITS: 'on' },
  log: createLog('debug', { write: (line) => void (logged += line) }),
  extraRoutes: [probeRoutes],
});
afterAll(server.close);
const { guest } = server;

const asJson = { method: 'POST', headers: { 'content-type': 'application/json' } } as const;

it('sends only the fields that the response schema names', async () => {
  expect(await ok(guest.get('/careless'))).toEqual({ name: 'Sam' });
});

it('closes a route that declares nothing', async () => {
  expect((await guest.get('/undeclared')).status).toBe(401);
});

it.each([
  ['{"phone":', 400, /not valid JSON/],
  ['[]', 400, /object/],
  [JSON.stringify({ phone: 'x'.repeat(70_000) }), 413, /64 KB/],
])('explains a bad body (%#)', async (payload, status, message) => {
  const reply = await guest.request({ ...asJson, url: '/auth/code', payload });
  expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(message)]);
});

it('accepts an empty body that is labelled as JSON', async () => {
  const user = await server.signUp();
  expect((await user.request({ ...asJson, url: '/auth/sign-out' })).status).toBe(204);
});

it('answers unknown and malformed addresses in the usual shape', async () => {
  expect((await guest.get('/nowhere')).body.code).toBe('not_found');
  expect((await guest.get('/dogs/%E0%A4%A')).body.code).toBe('invalid');
});

it('says when to come back after too many requests', async () => {
  await ok(guest.get('/scarce'));
  const { status, body, headers } = await guest.get('/scarce');
  expect([status, body.code]).toEqual([429, 'rate_limited']);
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

it('counts signed-in requests by account, and the rest by address', async () => {
  const [busy, neighbour] = [await server.signUp(), await server.signUp()];
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_000 });
  onTestFinished(() => void vi.useRealTimers());
  const statusOf = async (client, url, remoteAddress = '192.0.2.1') =>
    (await client.request({ url, remoteAddress })).status;
  const statusesOf = async (count, client, url) =>
    new Set(await Promise.all(Array.from({ length: count }, () => statusOf(client, url))));

  const allowed = await Promise.all([
    statusesOf(REQUESTS_PER_WINDOW.account, busy, '/undeclared'),
    statusesOf(REQUESTS_PER_WINDOW.address, guest, '/me'),
  ]);
  expect(allowed).toEqual([new Set([200]), new Set([401])]);
  expect(await statusOf(busy, '/me', '192.0.2.2')).toBe(429);
  expect(await statusOf(guest, '/nowhere')).toBe(429);
  expect(await statusOf(neighbour, '/me')).toBe(200);
  expect(await statusOf(guest, '/healthz')).toBe(200);
  expect(await statusOf(guest, '/careless', '192.0.2.2')).toBe(200);

  vi.setSystemTime(Date.now() + 10_000);
  expect(await statusOf(busy, '/me')).toBe(200);
});

it("keeps replies and refusals out of the phone's HTTP cache", async () => {
  for (const reply of [await (await server.signUp()).get('/me'), await guest.get('/me')]) {
    expect(reply.headers['cache-control']).toBe('no-store');
  }
});

it("lets the dev server's pages call it, and no other site's", async () => {
  const preflight = async (origin: string) => {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    return (await guest.request({ method: 'OPTIONS', url: '/me', headers })).headers;
  };
  expect(await preflight('http://localhost:8081')).toMatchObject({
    'access-control-allow-origin': 'http://localhost:8081',
    'access-control-allow-methods': expect.stringContaining('PATCH'),
  });
  expect(await preflight('https://elsewhere.example')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

it('logs requests and failures without numbers, tokens, positions, queries or text', async () => {
  const user = await server.signUp({ at: { lat: 41.3874, lng: 2.1686 } });
  await addDog(user, { notes: 'private words' });
  await user.get('/nearby/dogs?breed=beagle');
  await user.get('/nowhere?q=beagle');
  expect((await guest.get('/broken')).body.code).toBe('internal');

  expect(logged).toContain('"route":"/nearby/dogs"');
  expect(logged).toContain('"code":"22P02"');
  for (const secret of [user.phone.slice(1), user.token, '41.3', 'beagle', 'private words']) {
    expect(logged).not.toContain(secret);
  }
});

it.each([
  '/nearby/dogs?radiusKm=&breed=&size=&sex=&cursor=&limit=',
  '/conversations?cursor=',
  '/businesses?category=',
  '/places?q=',
])('reads an empty query value as absent in %s', async (url) => {
  const user = await server.signUp();
  expect((await user.get(url)).status).toBe(200);
});
