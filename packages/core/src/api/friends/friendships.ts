import { z } from 'zod';
import { REQUEST_REASONS } from '../../friends/reasons';
import { friendshipLink, id, idParams, page, pageQuery, person } from '../common';
import { neighbourDog } from '../dogs';
import { endpoint } from '../endpoint';
import { expectedState } from '../expected-state';

export type FriendshipLink = z.output<typeof friendshipLink>;

const reason = z.enum(REQUEST_REASONS);

/** A dog that the viewer may no longer see is null. */
const friendship = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  viaDogId: z.string().nullable(),
  viaDogName: z.string().nullable(),
  fromDogId: z.string().nullable().default(null),
  fromDogName: z.string().nullable().default(null),
  reason: reason.nullable().default(null),
  /** Of the two dogs named, the other user's. */
  theirDog: neighbourDog.nullable().default(null),
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled']),
  conversationId: z.string().nullable(),
  /** The other user. */
  person,
});
export type Friendship = z.output<typeof friendship>;

const introduction = z.object({
  id: id.optional(),
  /** One of the sender's own listed dogs. */
  fromDogId: id.optional(),
  reason: reason.optional(),
});

const newRequest = z.union(
  [introduction.extend({ viaDogId: id }), introduction.extend({ viaWalkId: id, toUserId: id })],
  `Send viaDogId, or viaWalkId with toUserId. A reason is one of: ${REQUEST_REASONS.join(', ')}.`,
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
