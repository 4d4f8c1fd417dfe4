import { z } from 'zod';
import { id, idParams, page, person, typedPhone } from './common';
import { dogsApi } from './dogs';
import { endpoint } from './endpoint';
import { expectedState } from './expected-state';

const activeCarer = z.object({
  id: z.string(),
  role: z.enum(['owner', 'cocarer']),
  status: z.literal('active'),
  person,
});
export type ActiveCarer = z.output<typeof activeCarer>;

/** Only the owner, who typed the number, gets these. They never say whether it has an account. */
const invitedCarer = z.object({
  id: z.string(),
  role: z.literal('cocarer'),
  status: z.literal('pending'),
  invitedPhone: z.string(),
  expiresAt: z.string(),
});
export type InvitedCarer = z.output<typeof invitedCarer>;

const inviteOutcome = invitedCarer.extend({
  /** The number already had this invite, so no text went this time. */
  wasAlreadyInvited: z.boolean(),
});
export type InviteOutcome = z.output<typeof inviteOutcome>;

const carer = z.discriminatedUnion('status', [activeCarer, invitedCarer]);
export type Carer = z.output<typeof carer>;

/** All that the invited number learns before accepting. */
const invite = z.object({
  id: z.string(),
  dogName: z.string(),
  dogPhotoUrl: z.string().nullable(),
  owner: person,
  expiresAt: z.string(),
});
export type Invite = z.output<typeof invite>;

export const newInvite = z.object({ id: id.optional(), phone: typedPhone });
export type NewInvite = z.output<typeof newInvite>;

const byId = { access: 'session', params: idParams } as const;

export const carersApi = {
  list: endpoint({
    ...byId,
    method: 'GET',
    path: '/dogs/:id/carers',
    summary: "List a dog's owner and co-carers and, for the owner, its pending invites",
    response: page(carer),
  }),
  invite: endpoint({
    ...byId,
    method: 'POST',
    path: '/dogs/:id/carers',
    summary: 'Invite a phone number to be a co-carer',
    body: newInvite,
    response: inviteOutcome,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/dogs/:id/carers/:carerId',
    summary: 'Revoke an invite or remove a co-carer, or leave as one',
    access: 'session',
    params: idParams.extend({ carerId: id }),
    query: expectedState('pending', 'active'),
  }),
  transfer: endpoint({
    ...byId,
    method: 'POST',
    path: '/dogs/:id/transfer',
    summary: 'Make a co-carer the owner, and stay on as a co-carer',
    body: z.object({ carerId: id }),
    response: dogsApi.update.response,
  }),
};

export const invitesApi = {
  mine: endpoint({
    method: 'GET',
    path: '/me/invites',
    summary: 'List the pending invites to your number',
    access: 'session',
    response: page(invite),
  }),
  accept: endpoint({
    ...byId,
    method: 'POST',
    path: '/invites/:id/accept',
    summary: 'Become a co-carer',
    response: dogsApi.update.response,
  }),
  decline: endpoint({
    ...byId,
    method: 'POST',
    path: '/invites/:id/decline',
    summary: 'Decline an invite',
  }),
};
