import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createClient } from '../../../test/client';
import { addDog, newPhone, ok, startTestServer } from '../../../test/harness';
import { countText, sendText } from './texts';

let gatewayStatus: number | 'silent' = 200;
const received: { authorization?: string; body: any }[] = [];
const gateway = createServer(async (request, response) => {
  received.push({ authorization: request.headers.authorization, body: await json(request) });
  if (gatewayStatus !== 'silent') response.writeHead(gatewayStatus).end();
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');

const server = await startTestServer({
  sms: undefined,
  env: {
    SMS_GATEWAY_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/send`,
    SMS_GATEWAY_TOKEN: 'gateway-token',
    RATE_LIMITS: 'on',
    TRUST_PROXY: '10.0.0.0/8',
    LOG_LEVEL: 'silent',
  },
});
afterAll(() => server.close().finally(() => gateway.close().closeAllConnections()));

beforeEach(() => {
  gatewayStatus = 200;
  server.clock.advance({ days: 2 });
});

function ask(phone: string, remoteAddress = '192.0.2.1', headers = {}) {
  return server.guest.request({
    method: 'POST',
    url: '/auth/code',
    payload: { phone },
    remoteAddress,
    headers,
  });
}

async function countSent(times: number, send: (turn: number) => Promise<unknown>) {
  const before = received.length;
  await Promise.allSettled(Array.from({ length: times }, (_, turn) => send(turn)));
  return received.length - before;
}

it('posts the text to the gateway with its token', async () => {
  const phone = newPhone();
  await ok(ask(phone));
  expect(received.at(-1)).toEqual({
    authorization: 'Bearer gateway-token',
    body: { to: phone, text: expect.stringMatching(/^\d{6} is your/) },
  });
});

it("reports a gateway's failure, which starts no wait and counts towards no cap", async () => {
  const phone = newPhone();
  gatewayStatus = 500;
  for (let attempt = 0; attempt < 12; attempt++) {
    expect(await ask(phone)).toMatchObject({ status: 502, body: { code: 'sms_failed' } });
  }
  gatewayStatus = 200;
  await ok(ask(phone));
});

const lastCode = () => received.at(-1).body.text.slice(0, 6);
const verify = (phone, code) => server.guest.post('/auth/verify', { phone, code });

function withDailyLimit(limit: number) {
  const { settings } = server.context;
  const usual = settings.smsDailyLimit;
  settings.smsDailyLimit = limit;
  onTestFinished(() => void (settings.smsDailyLimit = usual));
}

function withSilentGateway() {
  gatewayStatus = 'silent';
  const waits: AbortController[] = [];
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
    waits.push(new AbortController());
    return waits.at(-1).signal;
  });
  onTestFinished(() => timeout.mockRestore());
  /** Times out `count` texts, once the gateway has them. */
  return async (count = 1) => {
    const before = received.length;
    await vi.waitUntil(() => received.length >= before + count, { timeout: 20_000 });
    for (const wait of waits) wait.abort(new DOMException('Timed out', 'TimeoutError'));
  };
}

it("lets no one address use up a number's codes, and the last one sent still works", async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 10; sent++) {
    await ok(ask(phone));
    server.clock.advance({ minutes: 1 });
  }
  expect(await ask(phone)).toMatchObject({
    status: 429,
    body: {
      message: 'One network can ask for 10 codes a day for this number. Try again in 24 hours.',
      retryAfterSeconds: 24 * 3600 - 600,
    },
  });
  await ok(verify(phone, lastCode()));
  await ok(ask(phone, '192.0.2.2'));
  await ok(verify(phone, lastCode()));
});

it('caps the codes to a number from all addresses together', async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 30; sent++) {
    await ok(ask(phone, `192.0.2.${100 + sent}`));
    server.clock.advance({ minutes: 1 });
  }
  expect((await ask(phone)).body.message).toMatch(/^A number can be sent 30 codes a day/);
});

it('signs in more than 60 people from one address', async () => {
  expect(await countSent(70, () => ask(newPhone(), '192.0.2.6'))).toBe(70);
});

it("gives an address a twentieth of the day's texts, whatever it claims to forward", async () => {
  withDailyLimit(200);
  const forged = (turn: number) => ({ 'x-forwarded-for': `198.51.100.${turn}` });
  expect(await countSent(13, (turn) => ask(newPhone(), '192.0.2.7', forged(turn)))).toBe(10);
  expect((await ask(newPhone(), '10.0.0.1', { 'x-forwarded-for': '192.0.2.7' })).status).toBe(429);
  await ok(ask(newPhone(), '10.0.0.1', { 'x-forwarded-for': '192.0.2.8' }));
});

/** Numbers with an account, on a new day with ten texts. */
async function membersOnShortDay(count: number) {
  const members = Array.from({ length: count }, newPhone);
  for (const phone of members) await ok(ask(phone)).then(() => ok(verify(phone, lastCode())));
  server.clock.advance({ days: 1 });
  withDailyLimit(10);
  return members;
}

const textsTo = (phones: string[]) =>
  received.filter(({ body }) => phones.includes(body.to)).length;

it("keeps part of the day's texts for numbers that have an account, and sends no more", async () => {
  const members = await membersOnShortDay(5);
  const failures = vi.spyOn(server.context.log, 'error');
  onTestFinished(() => failures.mockRestore());
  const before = received.length;

  expect(await countSent(12, (turn) => ask(newPhone(), `198.51.100.${turn}`))).toBe(7);
  await Promise.all(members.map((phone, turn) => ask(phone, `203.0.113.${turn}`)));
  await vi.waitFor(() => {
    expect([textsTo(members) - members.length, failures.mock.calls.length]).toEqual([3, 2]);
  }, 20_000);
  expect(received.length - before).toBe(10);
  await ok(verify(received.at(-1).body.to, lastCode()));
});

it.each([200, 500, 'silent'] as const)(
  'shows nobody whether a number has an account while texts are short, and the gateway is %s',
  async (status) => {
    const [early, member] = await membersOnShortDay(2);
    // Who took the first texts makes no difference to when they run short.
    await ok(ask(early));
    expect(await countSent(9, (turn) => ask(newPhone(), `198.51.100.${turn}`))).toBe(6);
    gatewayStatus = status;
    const seenFor = async (phone, address) =>
      [
        await ask(phone, address),
        await ask(phone, address),
        await verify(phone, '000000'),
        await ask(newPhone(), address),
      ].map(({ status, body }) => ({ status, ...body }));

    const seen = await seenFor(member, '203.0.113.1');
    await vi.waitUntil(() => textsTo([member]) === 2, 20_000);
    expect(await seenFor(newPhone(), '203.0.113.2')).toEqual(seen);
    expect(seen[0]).toMatchObject({
      status: 429,
      mayStillArrive: true,
      message: expect.stringMatching(/already have an account.*try again in 1 day\.$/),
    });
  },
);

it('caps invites by sender, address and number, and the number can still sign in', async () => {
  const { context, db } = server;
  async function invite(to: string, senderId: string, address = '192.0.2.9') {
    const text = { to, senderId, text: 'Invite', address };
    await sendText(context, await db.transaction((tx) => countText(tx, context, text)));
  }
  const phone = newPhone();
  expect(await countSent(32, () => invite(newPhone(), 'one sender'))).toBe(30);
  expect(await countSent(12, (turn) => invite(phone, `sender ${turn}`))).toBe(10);
  expect(await countSent(12, (turn) => invite(phone, 'other', `198.51.100.${turn}`))).toBe(10);
  await ok(ask(phone));
});

it('counts the texts that a slow gateway holds, before and after they time out', async () => {
  withDailyLimit(100);
  const timeOut = withSilentGateway();
  const [sent] = await Promise.all([countSent(9, () => ask(newPhone())), timeOut(5)]);
  expect(sent).toBe(5);
  expect((await ask(newPhone())).status).toBe(429);
});

it.each([0, 1, 2])('keeps code %i of three working when the later two time out', async (used) => {
  const phone = newPhone();
  await ok(ask(phone));
  const codes = [lastCode()];
  server.clock.advance({ minutes: 1 });
  const timeOut = withSilentGateway();
  for (let turn = 0; turn < 2; turn++) {
    const [reply] = await Promise.all([ask(phone), timeOut()]);
    expect(reply).toMatchObject({ status: 502, body: { mayStillArrive: true } });
    codes.push(lastCode());
  }
  await ok(verify(phone, codes[used]));
  expect((await verify(phone, codes[(used + 1) % 3])).body.code).toBe('code_expired');
});

it('keeps an invite whose text timed out', async () => {
  const phone = newPhone();
  await ok(ask(phone));
  const owner = createClient(server.app, (await ok(verify(phone, lastCode()))).token);
  const path = `/dogs/${(await addDog(owner)).id}/carers`;
  const timeOut = withSilentGateway();
  const [reply] = await Promise.all([owner.post(path, { phone: newPhone() }), timeOut()]);
  expect(reply.body.mayStillArrive).toBe(true);
  expect((await ok(owner.get(path))).items).toMatchObject([{}, { status: 'pending' }]);
});
