import type { Position } from '@dos/core/places/grid';
import { add, type Duration } from 'date-fns';
import sharp from 'sharp';
import { onlyRow } from '../src/db/database';
import { carers } from '../src/db/schema/carers';
import { conversations } from '../src/db/schema/chat';
import { friendships } from '../src/db/schema/friends';
import { blocks } from '../src/db/schema/safety';
import { startServer, type ServerOverrides } from '../src/server';
import { readSettings, type Settings } from '../src/settings';
import { createClient, ok, type Client } from './client';
import { createStorage } from './storage';

export { ok };

export const BERLIN = { lat: 52.52, lng: 13.4 };

export interface TestUser extends Client {
  id: string;
  phone: string;
  token: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface TestServerOptions extends ServerOverrides {
  env?: Record<string, string>;
  settings?: Partial<Settings>;
}

/** Stands still until a test moves it. */
function createTestClock() {
  let now = new Date();
  return {
    now: () => now,
    set: (instant: Date | string) => void (now = new Date(instant)),
    advance: (duration: Duration) => void (now = add(now, duration)),
  };
}

let numbersIssued = 0;

/** A new number from a range that is reserved for fiction. */
export function newPhone() {
  const serial = numbersIssued++;
  return `+1${201 + Math.floor(serial / 100)}55501${String(serial % 100).padStart(2, '0')}`;
}

/**
 * A listening server on a fresh database. Start one for each test file:
 *
 *     const server = await startTestServer();
 *     afterAll(server.close);
 */
export async function startTestServer({ env, settings, ...overrides }: TestServerOptions = {}) {
  const storage = await createStorage();
  const clock = createTestClock();
  const texts: { to: string; text: string }[] = [];
  const defaults = { PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' };
  const server = await startServer(
    { ...readSettings({ ...defaults, ...storage.env, ...env }), ...settings },
    {
      clock,
      sms: { send: async (to, text) => void texts.push({ to, text }) },
      holdsJobs: true,
      ...overrides,
    },
  );
  const { app, context } = server;
  const { db } = context;
  const guest = createClient(app);

  const codeSentTo = (phone: string) =>
    texts.findLast(({ to }) => to === phone)?.text.match(/\d{6}/)?.[0];

  async function signIn(phone: string): Promise<TestUser> {
    const sent = await ok(guest.post('/auth/code', { phone }));
    const code = codeSentTo(sent.phone);
    const { token, user } = await ok(guest.post('/auth/verify', { phone, code }));
    return { ...createClient(app, token), id: user.id, phone: user.phone, token };
  }

  return {
    url: server.url,
    app,
    context,
    db,
    clock,
    texts,
    /** Makes requests without a session. */
    guest,
    codeSentTo,
    signIn,

    /** A user who has finished profile setup. `at: null` leaves them without an area. */
    async signUp({ name = 'Alex', at = BERLIN as Position | null, phone = newPhone() } = {}) {
      const user = await signIn(phone);
      await ok(user.patch('/me', { displayName: name, approxLat: at?.lat, approxLng: at?.lng }));
      return user;
    },

    async befriend(a: TestUser, b: TestUser) {
      const [firstUserId, secondUserId] = [a.id, b.id].sort();
      const now = clock.now();
      const { id: conversationId } = onlyRow(
        await db
          .insert(conversations)
          .values({ firstUserId, secondUserId, createdAt: now })
          .returning(),
      );
      const { id: friendshipId } = onlyRow(
        await db
          .insert(friendships)
          .values({
            fromUserId: a.id,
            toUserId: b.id,
            status: 'accepted',
            conversationId,
            updatedAt: now,
          })
          .returning(),
      );
      return { friendshipId, conversationId };
    },

    async block(blocker: TestUser, blocked: TestUser) {
      await db
        .insert(blocks)
        .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.now() });
    },

    async addCoCarer(dogId: string, { id: userId, phone: invitedPhone }: TestUser) {
      await db
        .insert(carers)
        .values({ dogId, userId, invitedPhone, status: 'active', invitedAt: clock.now() });
    },

    /** Jobs wait in their queue until a test runs them. */
    runJobs: () => server.jobQueue.runDue(context),
    close: () => server.close().finally(storage.remove),
  };
}

export const DOG = {
  name: 'Rex',
  breed: 'beagle',
  birthDate: '2020-07-22',
  sex: 'male',
  size: 'M',
};

/** An answer to each optional question, with dates that no test outlives. */
export const DOG_DETAILS = {
  ...{ sex: 'female', secondBreed: 'pug', isNeutered: false },
  ...{ inSeasonUntil: '2199-02-01', meetsDogsFrom: '2199-03-01' },
  ...{ walkTimes: ['weekday-early', 'weekend-evening'], pace: 'brisk' },
};

export function addDog(owner: Client, fields: object = {}) {
  return ok(owner.post('/dogs', { ...DOG, ...fields }));
}

export function plainImage(width = 64, height = 48, background = 'tan') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns the new photo's URL. */
export async function uploadPhoto(user: Client): Promise<string> {
  return (await ok(user.upload(await plainImage().jpeg().toBuffer()))).url;
}
