import { z } from 'zod';
import { limits } from '../limits';
import { requiredLine } from '../text';
import {
  friendshipLink,
  id,
  idParams,
  latitude,
  longitude,
  page,
  pageQuery,
  person,
} from './common';
import { endpoint } from './endpoint';
import { expectedState } from './expected-state';

const attendance = z.enum(['invited', 'going', 'left']);

/** A walk in every list, and as anyone who has not joined it sees it. The position is approximate. */
const walkPreview = z.object({
  id: z.string(),
  organizerId: z.string(),
  organizer: person,
  title: z.string(),
  startAt: z.string(),
  durationMin: z.int(),
  isOpen: z.boolean(),
  status: z.enum(['planned', 'cancelled', 'done']),
  areaLat: z.number(),
  areaLng: z.number(),
  /** The nearest town. */
  areaName: z.string(),
  /** Null while the viewer has no area. */
  distanceKm: z.int().nullable(),
  goingCount: z.int(),
  myStatus: attendance.nullable(),
});
export type WalkPreview = z.output<typeof walkPreview>;

const walkParticipant = z.object({
  userId: z.string(),
  person,
  status: attendance,
  dogIds: z.array(z.string()),
  dogs: z.array(z.object({ id: z.string(), name: z.string(), photoUrl: z.string().nullable() })),
  friendship: friendshipLink.nullable(),
});
export type WalkParticipant = z.output<typeof walkParticipant>;

/** A walk as those who are going see it. The position is the point that the organiser chose. */
const joinedWalk = walkPreview.extend({
  areaLabel: z.string(),
  participants: z.array(walkParticipant),
});
export type JoinedWalk = z.output<typeof joinedWalk>;

const walk = z.union([joinedWalk, walkPreview]);
export type Walk = JoinedWalk | WalkPreview;

export function hasJoined(seen: Walk): seen is JoinedWalk {
  return 'participants' in seen;
}

function idList(max: number, message: string): z.ZodDefault<z.ZodArray<typeof id>> {
  return z
    .array(id)
    .max(max, message)
    .overwrite((ids) => [...new Set(ids)])
    .default([]);
}

const DURATION_RULE = `A walk lasts from ${limits.walkMinMinutes} to ${limits.walkMaxMinutes} minutes.`;
const dogIds = idList(limits.dogsPerAccount, `Bring ${limits.dogsPerAccount} dogs at most.`);

export const newWalk = z.object({
  id: id.optional(),
  title: requiredLine(limits.title, 'Give the walk a title.'),
  startAt: z.iso
    .datetime({ offset: true, error: 'Give a date and a time, with its time zone.' })
    .refine((instant) => instant < '2200', 'Check the year.'),
  durationMin: z
    .int(DURATION_RULE)
    .min(limits.walkMinMinutes, DURATION_RULE)
    .max(limits.walkMaxMinutes, DURATION_RULE),
  areaLat: latitude,
  areaLng: longitude,
  areaLabel: requiredLine(limits.title, 'Say where exactly to meet.'),
  isOpen: z.boolean(),
  inviteeIds: idList(limits.walkInvitees, `Invite ${limits.walkInvitees} friends at most.`),
  dogIds,
});
export type NewWalk = z.output<typeof newWalk>;

/** Why a walk cannot start then, if it cannot. */
export function startProblem(startAt: Date, now: Date): string | null {
  return startAt > now ? null : 'Choose a time in the future.';
}

export const WALK_PERIODS = ['upcoming', 'past'] as const;
export type WalkPeriod = (typeof WALK_PERIODS)[number];

const action = { method: 'POST', access: 'session', params: idParams } as const;

export const walksApi = {
  mine: endpoint({
    method: 'GET',
    path: '/walks',
    summary: 'List your upcoming walks and invitations, or your past walks',
    access: 'session',
    query: pageQuery.extend({ period: z.enum(WALK_PERIODS).default('upcoming') }),
    response: page(walkPreview),
  }),
  nearby: endpoint({
    method: 'GET',
    path: '/nearby/walks',
    summary: `List open walks within ${limits.openWalkKm} km of your area, soonest first`,
    access: 'session',
    query: pageQuery,
    response: page(walkPreview),
  }),
  create: endpoint({
    method: 'POST',
    path: '/walks',
    summary: 'Plan a walk and invite friends',
    access: 'session',
    body: newWalk,
    response: walk,
  }),
  read: endpoint({
    method: 'GET',
    path: '/walks/:id',
    summary: 'Read a walk. Its meeting point and participants come once you have joined',
    access: 'session',
    params: idParams,
    response: walk,
  }),
  join: endpoint({
    ...action,
    path: '/walks/:id/join',
    summary: 'Join a walk, or change the dogs that you bring',
    query: expectedState('outside', 'invited', 'going', 'left'),
    body: z.object({ dogIds }).nullish(),
    response: walk,
  }),
  leave: endpoint({
    ...action,
    path: '/walks/:id/leave',
    summary: 'Leave a walk, or decline its invitation',
    query: expectedState('invited', 'going'),
  }),
  removeParticipant: endpoint({
    method: 'DELETE',
    path: '/walks/:id/participants/:userId',
    summary: 'Take someone off your walk. They cannot join it again',
    access: 'session',
    params: idParams.extend({ userId: id }),
  }),
  cancel: endpoint({
    ...action,
    path: '/walks/:id/cancel',
    summary: 'Cancel your walk and tell everyone in it',
    response: walk,
  }),
};
