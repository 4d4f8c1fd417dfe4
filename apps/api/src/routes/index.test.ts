import { randomUUID } from 'node:crypto';
import type { RouteOptions } from 'fastify';
import { afterAll, expect, it } from 'vitest';
import { ok, startTestServer } from '../../test/harness';
import { createHttpApp } from '../http/app';
import { allRoutes } from '.';

/** Every route that answers without a session. Think before adding to it. */
const OPEN_ROUTES = [
  'DELETE /app/cache',
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /healthz',
  'GET /media/:id/:thumbhash/:size.webp',
  'GET /openapi.json',
  'GET /ws',
  'POST /auth/code',
  'POST /auth/verify',
];

const server = await startTestServer();
afterAll(server.close);

async function registeredRoutes() {
  const routes: RouteOptions[] = [];
  const app = await createHttpApp(server.context, []);
  app.addHook('onRoute', (route) => void routes.push(route));
  for (const register of allRoutes)
    await app.register(async (scope) => register(scope, server.context));
  await app.close();
  return routes.filter(({ method }) => method !== 'HEAD');
}

const routes = await registeredRoutes();
const nameOf = ({ method, url }: RouteOptions) => `${method} ${url}`;

it('opens only the listed routes', () => {
  const open = routes.filter(({ config }) => config?.access === 'public');
  expect(open.map(nameOf).sort()).toEqual(OPEN_ROUTES.toSorted());
});

it('refuses every other route without a good session', async () => {
  const closed = routes.filter((route) => !OPEN_ROUTES.includes(nameOf(route)));
  expect(closed.length).toBeGreaterThan(10);
  for (const route of closed) {
    const url = route.url.replace(/:\w+/g, randomUUID());
    for (const headers of [{}, { authorization: 'Bearer made-up' }]) {
      const { status } = await server.guest.request({
        method: route.method as 'GET',
        url,
        headers,
      });
      expect(status, nameOf(route)).toBe(401);
    }
  }
});

it('describes every JSON route in /openapi.json', async () => {
  const { paths } = await ok(server.guest.get('/openapi.json'));
  for (const route of routes.filter(({ schema }) => !schema?.hide)) {
    const operation =
      paths[route.url.replace(/:(\w+)/g, '{$1}')][String(route.method).toLowerCase()];
    expect(operation.summary, nameOf(route)).toBeTruthy();
  }
  expect(paths['/dogs'].post.requestBody.content['application/json'].schema.required).toContain(
    'name',
  );
});
