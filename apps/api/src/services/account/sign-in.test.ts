import { addMinutes } from 'date-fns';
import { afterAll, describe, expect, it } from 'vitest';
import { newPhone, ok, startTestServer } from '../../../test/harness';
import { sessions, signIns } from '../../db/schema/account/sign-in';

const server = await startTestServer();
afterAll(server.close);
const { clock, guest } = server;

const ask = (phone: string) => guest.post('/auth/code', { phone });

async function startSigningIn() {
  const phone = newPhone();
  await ok(ask(phone));
  const enter = (code = server.codeSentTo(phone)) => guest.post('/auth/verify', { phone, code });
  const guess = () => enter(server.codeSentTo(phone) === '000000' ? '000001' : '000000');
  return { phone, enter, guess };
}

describe('numbers', () => {
  it('makes one account of a number however it is typed', async () => {
    const first = await server.signIn('+49 0176 12345678');
    for (const typed of ['+4917612345678', '0049 (176) 123-456-78']) {
      expect((await server.signIn(typed)).id).toBe(first.id);
    }
  });

  it("keeps an Italian number's zero", async () => {
    expect((await server.signIn('+39 02 1234 5678')).phone).toBe('+390212345678');
  });

  it('asks for the country code when there is none', async () => {
    const { status, body } = await ask('0176 12345678');
    expect([status, body.fields.phone]).toEqual([400, expect.stringMatching(/country code/)]);
  });
});

describe('codes', () => {
  it('starts an empty profile, and neither stores nor returns the code, number or token', async () => {
    const phone = newPhone();
    expect(await ok(ask(phone))).toEqual({ phone, resendAfterSeconds: 60 });
    const code = server.codeSentTo(phone);
    const pending = JSON.stringify(await server.db.select().from(signIns));
    expect(pending).not.toMatch(new RegExp(`${code}|${phone.slice(1)}`));

    const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    const { token, user } = await ok(guest.post('/auth/verify', { phone, code: pasted }));
    expect(user).toMatchObject({ phone, displayName: '', approxLat: null });
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });

  it('works once, even when entered twice at once', async () => {
    const { enter } = await startSigningIn();
    const replies = await Promise.all([enter(), enter()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('lasts ten minutes', async () => {
    const [prompt, late] = [await startSigningIn(), await startSigningIn()];
    clock.advance({ minutes: 9, seconds: 59 });
    await ok(prompt.enter());
    clock.advance({ seconds: 1 });
    expect((await late.enter()).body).toMatchObject({ code: 'code_expired', attemptsLeft: 5 });
  });

  it('refuses a resend for 60 s, and sends one text for parallel requests', async () => {
    const { phone } = await startSigningIn();
    clock.advance({ seconds: 59 });
    expect((await ask(phone)).body).toMatchObject({
      code: 'resend_too_soon',
      retryAfterSeconds: 1,
    });
    clock.advance({ seconds: 1 });
    await Promise.all([ask(phone), ask(phone), ask(phone)]);
    expect(server.texts.filter(({ to }) => to === phone)).toHaveLength(2);
  });
});

describe('wrong codes', () => {
  it('counts down across a resend, then locks the number for 15 minutes', async () => {
    const { phone, enter, guess } = await startSigningIn();
    for (const attemptsLeft of [4, 3, 2]) {
      expect(await guess()).toMatchObject({ status: 400, body: { attemptsLeft } });
    }
    clock.advance({ seconds: 60 });
    await ok(ask(phone));
    expect((await guess()).body.attemptsLeft).toBe(1);

    const locked = {
      status: 429,
      body: { lockedUntil: addMinutes(clock.now(), 15).toISOString() },
    };
    expect(await guess()).toMatchObject(locked);
    expect(await enter()).toMatchObject(locked);
    clock.advance({ minutes: 14 });
    expect(await ask(phone)).toMatchObject(locked);

    clock.advance({ minutes: 1 });
    await ok(ask(phone));
    expect((await guess()).body.attemptsLeft).toBe(4);
    await ok(enter());
  });

  it('counts twenty at once as five', async () => {
    const { enter, guess } = await startSigningIn();
    const replies = await Promise.all(Array.from({ length: 20 }, guess));
    expect(replies.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect(replies.filter(({ body }) => body.code === 'locked')).toHaveLength(16);
    expect((await enter()).status).toBe(429);
  });
});

it('signs out one session and leaves the others', async () => {
  const phone = newPhone();
  const [here, elsewhere] = [await server.signIn(phone), await server.signIn(phone)];
  await ok(here.post('/auth/sign-out'));
  expect((await here.get('/me')).status).toBe(401);
  await ok(elsewhere.get('/me'));
});

it('forgets unfinished sign-ins after two days', async () => {
  await startSigningIn();
  clock.advance({ days: 2, hours: 2 });
  await startSigningIn();
  await server.context.jobs.enqueue(server.db, 'forget-sign-ins', {});
  await server.runJobs();
  expect(await server.db.$count(signIns)).toBe(1);
});
