import { z } from 'zod';
import { id, idParams, page, pageQuery, person } from './common';
import { endpoint } from './endpoint';
import { expectedState } from './expected-state';

/** A live friendship or request as one of its two users sees it. */
export const friendshipLink = z.object({
  id: z.string(),
  state: z.enum(['requested', 'incoming', 'friends']),
  conversationId: z.string().nullable(),
});
export type FriendshipLink = z.output<typeof friendshipLink>;

const friendship = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  viaDogId: z.string().nullable(),
  viaDogName: z.string().nullable(),
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled']),
  conversationId: z.string().nullable(),
  /** The other user. */
  person,
});
export type Friendship = z.output<typeof friendship>;

const newRequest = z.union(
  [
    z.object({ id: id.optional(), viaDogId: id }),
    z.object({ id: id.optional(), viaWalkId: id, toUserId: id }),
  ],
  'Send viaDogId, or viaWalkId with toUserId.',
);
export type NewFriendRequest = z.output<typeof newRequest>;

const friendshipsQuery = pageQuery.extend({ state: friendshipLink.shape.state.optional() });
export type FriendshipsQuery = z.output<typeof friendshipsQuery>;

const decision = {
  method: 'POST',
  access: 'session',
  params: idParams,
  response: friendship,
} as const;

export const friendsApi = {
  list: endpoint({
    method: 'GET',
    path: '/friendships',
    summary: 'List your friends and pending requests',
    access: 'session',
    query: friendshipsQuery,
    response: page(friendship),
  }),
  request: endpoint({
    method: 'POST',
    path: '/friendships',
    summary: "Ask a dog's owner, or someone on a walk with you, to be friends",
    access: 'session',
    body: newRequest,
    response: friendship,
  }),
  accept: endpoint({ ...decision, path: '/friendships/:id/accept', summary: 'Accept a request' }),
  decline: endpoint({
    ...decision,
    path: '/friendships/:id/decline',
    summary: 'Decline a request',
  }),
  cancel: endpoint({
    ...decision,
    path: '/friendships/:id/cancel',
    summary: 'Withdraw your request, or end a friendship',
    query: expectedState('pending', 'accepted'),
  }),
};

/** Null once the request or friendship has ended. */
export function linkOf({
  id,
  status,
  toUserId,
  person,
  conversationId,
}: Friendship): FriendshipLink | null {
  if (status === 'accepted') return { id, state: 'friends', conversationId };
  if (status !== 'pending') return null;
  return { id, state: toUserId === person.id ? 'requested' : 'incoming', conversationId };
}
