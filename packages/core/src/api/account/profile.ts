import { z } from 'zod';
import { baseShape } from '../../edits';
import { limits } from '../../limits';
import { requiredLine } from '../../text';
import { latitude, longitude, uploadedPhotoUrl } from '../common';
import { endpoint } from '../endpoint';
import { NOTIFICATION_TOPICS } from '../inbox';

/** The signed-in user's own record. No one else receives it. */
export const account = z.object({
  id: z.string(),
  phone: z.string(),
  /** Empty until profile setup. */
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  approxLat: z.number().nullable(),
  approxLng: z.number().nullable(),
  /** The nearest town. The server derives it from the position, so the two never disagree. */
  areaName: z.string().nullable(),
  /** Where Nearby looks instead of home, if anywhere. */
  visiting: z
    .object({ approxLat: z.number(), approxLng: z.number(), areaName: z.string() })
    .nullable()
    .default(null),
  locationOffset: z.object({ lat: z.number(), lng: z.number() }),
  mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)),
  /** Be told, once a day at most, when dogs join near home. */
  wantsNewDogs: z.boolean().default(false),
  createdAt: z.string(),
});
export type Account = z.output<typeof account>;

export const displayName = requiredLine(limits.name, 'Enter the name that other owners will see.');

const accountChanges = z
  .object({
    ...baseShape,
    displayName,
    avatarUrl: uploadedPhotoUrl.nullable(),
    approxLat: latitude,
    approxLng: longitude,
    mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)).max(NOTIFICATION_TOPICS.length),
    wantsNewDogs: z.boolean(),
  })
  .partial()
  .refine(({ approxLat, approxLng }) => (approxLat === undefined) === (approxLng === undefined), {
    path: ['approxLat'],
    error: 'Send approxLat and approxLng together.',
  });
export type AccountChanges = z.output<typeof accountChanges>;

export const profileApi = {
  read: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read your account',
    access: 'session',
    response: account,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, avatar, area or notification settings',
    access: 'session',
    body: accountChanges,
    response: account,
  }),
};
