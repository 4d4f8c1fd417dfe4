import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/harness';
import { MEETING } from '../../test/walks';
import { createWorld, describedOperations } from '../../test/world';

const ROLES = ['signedOut', 'stranger', 'blocked', 'friend', 'coCarer', 'owner'];

/** The status that each role gets, in the order above, and the operations that answer so. */
const TABLE = {
  'ok ok ok ok ok ok': ['GET /healthz'],
  'ok 429 429 429 429 429': ['POST /auth/code'],
  '400 400 400 400 400 400': ['POST /auth/verify'],
  // Without a file.
  '401 400 400 400 400 400': ['POST /media'],

  // About the caller's own account, or about what every user may see.
  '401 ok ok ok ok ok': [
    ...[
      '/me',
      '/me/dogs',
      '/me/invites',
      '/me/unread',
      '/me/businesses',
      '/me/reviews',
      '/me/export',
      '/me/deletion',
    ].map((path) => `GET ${path}`),
    ...['/nearby/dogs', '/nearby/counts', '/nearby/cells', '/nearby/walks', '/favourites'].map(
      (path) => `GET ${path}`,
    ),
    ...['/friendships', '/blocks', '/conversations', '/notifications', '/walks', '/businesses'].map(
      (path) => `GET ${path}`,
    ),
    ...['/places', '/places/map', '/places/nearest', '/places/tiles/{zoom}/{x}/{y}'].map(
      (path) => `GET ${path}`,
    ),
    'POST /geocode',
    'POST /saves/{id}/close',
    'POST /auth/sign-out',
    ...['POST /auth/sign-out-others', 'GET /me/closed-chats', 'GET /me/limits'],
    'PATCH /me',
    'DELETE /me',
    'POST /me/export',
    'PUT /me/device',
    'POST /dogs',
    'POST /walks',
    'POST /businesses',
    'PUT /blocks/{userId}',
    'DELETE /blocks/{userId}',
    'DELETE /favourites/{dogId}',
    ...['GET /passes', 'DELETE /passes/{dogId}', 'PUT /me/visiting', 'DELETE /me/visiting'],
    'POST /notifications/read',
  ],
  '401 ok 404 ok ok ok': [
    'GET /dogs/{id}',
    'GET /people/{id}',
    'PUT /favourites/{dogId}',
    'PUT /passes/{dogId}',
    'POST /reports',
    'POST /walks/{id}/join',
    'GET /businesses/{id}',
    'GET /businesses/{id}/reviews',
    'POST /businesses/{id}/taps',
  ],
  '401 ok 404 ok ok 400': ['POST /friendships'],
  '401 ok 404 ok ok 403': ['PUT /businesses/{id}/review'],

  // Its author is none of these.
  '401 404 404 404 404 404': ['DELETE /reviews/{id}'],

  // Carers only.
  '401 404 404 404 ok ok': [
    'PATCH /dogs/{id}',
    'GET /dogs/{id}/health',
    'POST /dogs/{id}/health',
    'PATCH /dogs/{id}/health/{entryId}',
    'DELETE /dogs/{id}/health/{entryId}',
    'GET /dogs/{id}/carers',
  ],
  '401 404 404 404 403 ok': [
    'DELETE /dogs/{id}',
    'POST /dogs/{id}/carers',
    'DELETE /dogs/{id}/carers/{carerId}',
    'POST /dogs/{id}/transfer',
  ],

  // The friend is the one invited to the dog and to the closed walk.
  '401 404 404 ok 404 404': [
    'POST /invites/{id}/accept',
    'POST /invites/{id}/decline',
    'GET /people/{id}/acquaintance',
  ],
  '401 404 404 ok 404 ok': [
    'GET /conversations/{id}',
    'GET /conversations/{id}/messages',
    'POST /friendships/{id}/cancel',
    'GET /walks/{id}',
  ],
  '401 404 404 ok 404 409': ['POST /walks/{id}/leave'],
  '401 404 404 403 404 ok': ['POST /walks/{id}/cancel', 'DELETE /walks/{id}/participants/{userId}'],

  // The owner only.
  '401 404 404 404 404 ok': ['POST /friendships/{id}/accept', 'POST /friendships/{id}/decline'],
  '401 403 404 403 403 ok': [
    'PATCH /businesses/{id}',
    'DELETE /businesses/{id}',
    'GET /businesses/{id}/statistics',
    'GET /businesses/{id}/subscription',
    'PUT /businesses/{id}/subscription',
    'GET /businesses/{id}/announcements',
    'POST /businesses/{id}/announcements',
    'PUT /reviews/{id}/reply',
  ],
};

const rows = Object.entries(TABLE).flatMap(([statuses, operations]) =>
  operations.map((operation) => [operation, statuses]),
);

const server = await startTestServer();
afterAll(server.close);
const worldForReading = await createWorld(server);

/** What must never be in a reply to this role. */
function secretsFrom(role, { owner }) {
  const never = (secret, ...except) => (['owner', ...except].includes(role) ? [] : [secret]);
  return [
    ...never(owner.phone),
    ...never('Private ailment', 'coCarer'),
    ...never('Private words', 'friend'),
    ...(role === 'blocked' ? [owner.id] : []),
  ];
}

it('has a row for every operation', async () => {
  const operations = [...(await describedOperations(server)).keys()];
  expect(rows.map(([operation]) => operation).sort()).toEqual(operations.sort());
});

it.each(rows)('%s answers %s', async (operation, expected) => {
  const isRead = operation.startsWith('GET');
  let world = isRead ? worldForReading : await createWorld(server);
  const statuses = [];
  for (const role of ROLES) {
    const { status, bytes } = await world.users[role].request(world.requestFor(operation));
    statuses.push(status < 300 ? 'ok' : status);
    const meetingPoint = isRead && role !== 'owner' ? Object.values(MEETING).map(String) : [];
    for (const secret of [...secretsFrom(role, world.users), ...meetingPoint]) {
      expect(String(bytes), role).not.toContain(secret);
    }
    // These leave nothing for the next role to act on.
    const isSpent = status < 300 && /^DELETE .*health|friendships.*cancel|invites/.test(operation);
    if (isSpent) world = await createWorld(server);
  }
  expect(statuses.join(' ')).toBe(expected);
});
