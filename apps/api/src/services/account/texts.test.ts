import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { newPhone, ok, startTestServer } from '../../../test/harness';
import { sendText } from './texts';

let gatewayStatus = 200;
const received: { authorization?: string; body: any }[] = [];
const gateway = createServer(async (request, response) => {
  received.push({ authorization: request.headers.authorization, body: await json(request) });
  response.writeHead(gatewayStatus).end();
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
afterAll(() => server.close().finally(() => gateway.close()));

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
  for (let attempt = 0; attempt < 10; attempt++) {
    expect(await ask(phone)).toMatchObject({ status: 502, body: { code: 'sms_failed' } });
  }
  gatewayStatus = 200;
  await ok(ask(phone));
});

it('caps the codes to a number, and the last one sent still works', async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 8; sent++) {
    await ok(ask(phone));
    server.clock.advance({ minutes: 1 });
  }
  expect((await ask(phone)).body.code).toBe('rate_limited');
  await ok(
    server.guest.post('/auth/verify', { phone, code: received.at(-1).body.text.slice(0, 6) }),
  );
});

it('caps an address, whatever it claims to forward', async () => {
  const forged = (turn: number) => ({ 'x-forwarded-for': `198.51.100.${turn}` });
  expect(await countSent(63, (turn) => ask(newPhone(), '192.0.2.7', forged(turn)))).toBe(60);
  expect((await ask(newPhone(), '10.0.0.1', { 'x-forwarded-for': '192.0.2.7' })).status).toBe(429);
  await ok(ask(newPhone(), '10.0.0.1', { 'x-forwarded-for': '192.0.2.8' }));
});

it('caps invites by sender and by number, and the number can still sign in', async () => {
  const invite = (to: string, senderId: string) =>
    sendText(server.context, { to, senderId, text: 'Invite', address: '192.0.2.9' });
  const phone = newPhone();
  expect(await countSent(32, () => invite(newPhone(), 'one sender'))).toBe(30);
  expect(await countSent(12, (turn) => invite(phone, `sender ${turn}`))).toBe(10);
  await ok(ask(phone));
});
