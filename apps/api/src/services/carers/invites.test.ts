import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { addDog, newPhone, ok, startTestServer } from '../../../test/harness';
import { notifications } from '../../db/schema/inbox';

const server = await startTestServer({ env: { PUBLIC_URL: 'https://dogs.example/' } });
afterAll(server.close);

async function ownedDog() {
  const owner = await server.signUp({ name: 'Owner A' });
  const dog = await addDog(owner, { notes: 'Private' });
  const path = `/dogs/${dog.id}/carers`;
  const invite = (phone = newPhone(), fields = {}) => owner.post(path, { phone, ...fields });
  const pending = async () =>
    (await ok(owner.get(path))).items.filter(({ status }) => status === 'pending');
  return { owner, dog, path, invite, pending };
}

const textsTo = (phone) => server.texts.filter(({ to }) => to === phone).map(({ text }) => text);
const invitesOf = async (user) => (await ok(user.get('/me/invites'))).items;
const inboxOf = (user) =>
  server.db.select().from(notifications).where(eq(notifications.userId, user.id));

it('texts a link on the public address, whatever host the request named', async () => {
  const { owner, path } = await ownedDog();
  const phone = newPhone();
  const payload = { phone: phone.replace('+1', '001 ') };
  const headers = { host: 'other.example' };
  const { id } = await ok(owner.request({ method: 'POST', url: path, payload, headers }));

  expect(textsTo(phone)).toEqual([
    expect.stringContaining(` https://dogs.example/app/invites/${id}`),
  ]);
});

it('answers alike with and without an account, and reaches both inboxes once', async () => {
  const { owner, invite } = await ownedDog();
  const [member, phone] = [await server.signUp(), newPhone()];
  const [known, unknown] = [await ok(invite(member.phone)), await ok(invite(phone))];
  expect(known).toEqual({ ...unknown, id: known.id, invitedPhone: member.phone });

  const newcomer = await server.signUp({ phone });
  server.clock.advance({ minutes: 2 });
  await server.signIn(phone);
  expect(await inboxOf(member)).toMatchObject([{ subjectType: 'invite', subjectId: known.id }]);
  expect(await inboxOf(newcomer)).toMatchObject([{ subjectId: unknown.id }]);
  expect(await invitesOf(newcomer)).toEqual([
    {
      id: unknown.id,
      dogName: 'Rex',
      dogPhotoUrl: null,
      owner: { id: owner.id, displayName: 'Owner A', avatarUrl: null },
      expiresAt: unknown.expiresAt,
    },
  ]);
});

it('gives access on acceptance and not before, and tells the owner once', async () => {
  const { owner, dog, invite } = await ownedDog();
  const invitee = await server.signUp();
  const { id } = await ok(invite(invitee.phone));
  expect((await invitee.get(`/dogs/${dog.id}/health`)).status).toBe(404);

  await ok(invitee.post(`/invites/${id}/accept`));
  expect(await ok(invitee.post(`/invites/${id}/accept`))).toMatchObject({ role: 'cocarer' });
  expect((await invitee.get(`/dogs/${dog.id}/health`)).status).toBe(200);
  expect(await inboxOf(owner)).toHaveLength(1);
  expect((await invite(invitee.phone)).body.fields.phone).toBe('They are already a co-carer.');
  expect((await invite(owner.phone)).body.fields.phone).toBe('That is your own number.');
});

it('does nothing for another number that was forwarded the link', async () => {
  const { invite, pending } = await ownedDog();
  const { id } = await ok(invite());
  const other = await server.signUp();

  for (const answer of ['accept', 'decline']) {
    const { status, body } = await other.post(`/invites/${id}/${answer}`);
    const missing = await other.post(`/invites/${randomUUID()}/${answer}`);
    expect([status, body]).toEqual([404, missing.body]);
  }
  expect(await invitesOf(other)).toEqual([]);
  expect(await pending()).toHaveLength(1);
});

it('lets five of six invites sent at once stand', async () => {
  const { invite, pending } = await ownedDog();
  const phones = Array.from({ length: 6 }, newPhone);
  const replies = await Promise.all(phones.map((phone) => invite(phone)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 409]);
  expect(await pending()).toHaveLength(5);
  expect(phones.flatMap(textsTo)).toHaveLength(5);
});

it('makes one invite and one text of a repeat, and says which sent it', async () => {
  const { invite, pending } = await ownedDog();
  const [phone, id] = [newPhone(), randomUUID()];
  const replies = await Promise.all(
    [{ id }, { id }, {}].map((fields) => ok(invite(phone, fields))),
  );

  expect(replies.map((reply) => reply.wasAlreadyInvited).sort()).toEqual([false, true, true]);
  expect([(await pending()).length, textsTo(phone).length]).toEqual([1, 1]);
});

it('expires after 7 days and frees its place', async () => {
  const { invite, pending } = await ownedDog();
  const invitee = await server.signUp();
  const { id } = await ok(invite(invitee.phone));
  for (let count = 0; count < 4; count++) await ok(invite());

  server.clock.advance({ hours: 7 * 24, seconds: -1 });
  expect(await invitesOf(invitee)).toHaveLength(1);
  server.clock.advance({ seconds: 1 });
  expect([await invitesOf(invitee), await pending()]).toEqual([[], []]);
  expect((await invitee.post(`/invites/${id}/accept`)).status).toBe(404);
  expect((await invite(invitee.phone)).status).toBe(200);
});

it.each(['declined', 'revoked', 'blocked'])('cannot be accepted once %s', async (ending) => {
  const { owner, path, invite } = await ownedDog();
  const invitee = await server.signUp();
  const { id } = await ok(invite(invitee.phone));
  if (ending === 'declined') await ok(invitee.post(`/invites/${id}/decline`));
  if (ending === 'revoked') await ok(owner.delete(`${path}/${id}`));
  if (ending === 'blocked') await server.block(invitee, owner);

  expect(await invitesOf(invitee)).toEqual([]);
  expect((await invitee.post(`/invites/${id}/accept`)).status).toBe(404);
});

it('leaves no invite behind when the text cannot be sent', async () => {
  const { invite, pending } = await ownedDog();
  const invitee = await server.signUp();
  const id = randomUUID();
  vi.spyOn(server.context.sms, 'send').mockRejectedValueOnce(new Error('The gateway is down.'));
  vi.spyOn(server.context.log, 'error').mockImplementationOnce(() => {});

  expect((await invite(invitee.phone, { id })).body.code).toBe('sms_failed');
  expect([await pending(), await inboxOf(invitee)]).toEqual([[], []]);
  expect((await invite(invitee.phone, { id })).status).toBe(200);
});
