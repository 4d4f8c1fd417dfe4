import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../test/harness';
import { connect } from '../../test/socket';
import { saveTickets } from '../db/schema/saving';
import { forgetOldTickets, withTicket } from './saving';

const server = await startTestServer();
afterAll(server.close);

const close = async (user, ticket) => (await ok(user.post(`/saves/${ticket}/close`))).status;

async function owner() {
  const user = await server.signUp();
  const url = `/dogs/${(await addDog(user)).id}`;
  const ticket = randomUUID();
  const edit = (payload, id = ticket) =>
    user.request({ method: 'PATCH', url, payload, headers: { 'save-ticket': id } });
  return { user, url, ticket, edit };
}

it('says that a write was saved, whatever the record holds by now', async () => {
  const { user, url, ticket, edit } = await owner();
  await ok(edit({ notes: 'Mine' }));
  await ok(user.patch(url, { notes: 'Later' }));
  expect([await close(user, ticket), await close(user, ticket)]).toEqual(['saved', 'saved']);
});

it('refuses a write that arrives after its ticket was closed, even days later', async () => {
  const { user, url, ticket, edit } = await owner();
  expect(await close(user, ticket)).toBe('missed');
  server.clock.advance({ days: 3 });
  await forgetOldTickets(server.context);

  expect((await edit({ notes: 'Late' })).body.code).toBe('conflict');
  expect((await ok(user.get(url))).notes).not.toBe('Late');
  expect(await close(user, ticket)).toBe('missed');
});

it('does not count a refused write, the same edit without the ticket, or another account’s', async () => {
  const { user, url, ticket, edit } = await owner();
  expect((await edit({ notes: 'Mine', base: { notes: 'Never so' } })).status).toBe(409);
  await ok(user.patch(url, { notes: 'Mine' }));
  await ok((await owner()).edit({ notes: 'Mine' }, ticket));
  expect(await close(user, ticket)).toBe('missed');
});

it('lets a refused write be tried again, and names a ticket that is no UUID', async () => {
  const { user, ticket, edit } = await owner();
  expect((await edit({ notes: 'Mine' }, 'one')).body.fields).toHaveProperty('save-ticket');
  await edit({ notes: 'Mine', base: { notes: 'Never so' } });
  await ok(edit({ notes: 'Mine' }));
  expect(await close(user, ticket)).toBe('saved');
});

it('gives no result while the write runs, until it must have been cut off', async () => {
  const { user, ticket } = await owner();
  await withTicket(server.context, user.id, ticket, async () => {
    expect(await close(user, ticket)).toBe('running');
    server.clock.advance({ minutes: 6 });
    expect(await close(user, ticket)).toBe('missed');
  });
});

it('does the same for a message', async () => {
  const [user, friend] = [await server.signUp(), await server.signUp()];
  const { conversationId } = await server.befriend(user, friend);
  const socket = await connect(server, user);
  const [sent, late] = [randomUUID(), randomUUID()];
  await close(user, late);
  socket.say(conversationId, 'On time', { ticket: sent });
  socket.say(conversationId, 'Late', { ticket: late });
  await socket.next('error');

  expect(await close(user, sent)).toBe('saved');
  const { items } = await ok(friend.get(`/conversations/${conversationId}/messages`));
  expect(items.map(({ text }) => text)).toEqual(['On time']);
});

it('forgets tickets after 30 days', async () => {
  await close(await server.signUp(), randomUUID());
  server.clock.advance({ days: 31 });
  await forgetOldTickets(server.context);
  expect(await server.db.select().from(saveTickets)).toEqual([]);
});
