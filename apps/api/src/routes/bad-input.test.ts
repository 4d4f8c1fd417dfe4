import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/harness';
import { createWorld, describedOperations } from '../../test/world';

const server = await startTestServer();
afterAll(server.close);
const operations = await describedOperations(server);

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const awkwardScalar = fc.constantFrom(
  ...['', ' ', '\0', 'a\ud800', '%', "'", '{"}', '__proto__', 'x'.repeat(5000), '🐕'.repeat(40)],
  ...[
    '0000-01-01',
    '2023-02-29',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    '/media/00000000-0000-0000-0000-000000000000/x/full.webp',
  ],
  ...[null, true, -1, 0, 0.5, 85, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324],
);
const awkward = fc.oneof(
  { weight: 4, arbitrary: awkwardScalar },
  fc.array(awkwardScalar, { maxLength: 3 }),
  fc.array(awkwardScalar, { maxLength: 3 }).map(cursorOf),
  fc.jsonValue({ maxDepth: 2 }),
);
const inUrl = (value) =>
  encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString(),
  );

/** The valid request with one thing broken: a body field, the whole body, a query value or an id. */
function brokenRequests(valid, { parameters = [], requestBody }) {
  const schema = requestBody?.content['application/json'].schema ?? {};
  const fields = [schema, ...(schema.anyOf ?? [])].flatMap(({ properties = {} }) =>
    Object.keys(properties),
  );
  const withBody = (body) => ({
    ...valid,
    headers: { 'content-type': 'application/json' },
    payload: JSON.stringify(body),
  });
  const withUrl = (url) => ({ ...valid, url });
  const breakers = [
    withBody,
    ...fields.map((field) => (value) => withBody({ ...valid.payload, [field]: value })),
    ...parameters.map(
      ({ name, in: place }) =>
        (value) =>
          place === 'query'
            ? withUrl(`${valid.url.split('?')[0]}?${name}=${inUrl(value)}`)
            : withUrl(valid.url.replace(/[\da-f-]{36}|\d+$/, inUrl(value))),
    ),
  ];
  return {
    count: breakers.length,
    arbitrary: fc
      .tuple(fc.constantFrom(...breakers), awkward)
      .map(([toRequest, value]) => toRequest(value)),
  };
}

it.each([...operations.keys()])('%s never answers bad input with a 500', async (operation) => {
  const world = await createWorld(server);
  // An owner may not review their own listing, or ask their own dog to be friends.
  const caller = /\/review$|POST \/friendships$/.test(operation)
    ? world.users.stranger
    : world.users.owner;
  const { count, arbitrary } = brokenRequests(
    world.requestFor(operation),
    operations.get(operation),
  );
  await fc.assert(
    fc.asyncProperty(arbitrary, async (request) => {
      const { status, body } = await caller.request(request);
      expect(status).toBeLessThan(500);
      if (status >= 400)
        expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    }),
    { seed: 2027, numRuns: count * 25, endOnFailure: true },
  );
});
