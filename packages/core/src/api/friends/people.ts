import { z } from 'zod';
import { friendshipLink, idParams, person } from '../common';
import { neighbourDog } from '../dogs';
import { endpoint } from '../endpoint';

const personPage = person.extend({
  /** Those that they own and let others see. */
  dogs: z.array(neighbourDog),
  friendship: friendshipLink.nullable(),
});
export type PersonPage = z.output<typeof personPage>;

const acquaintance = z.object({
  /** The dogs that the friend request named, on either side, as far as you may see them. */
  introducedDogIds: z.array(z.string()),
  /** Both of you went on a walk that is over. */
  hasWalkedTogether: z.boolean(),
});
export type Acquaintance = z.output<typeof acquaintance>;

export const peopleApi = {
  read: endpoint({
    method: 'GET',
    path: '/people/:id',
    summary: "Read a person's name, avatar and listed dogs",
    access: 'session',
    params: idParams,
    response: personPage,
  }),
  acquaintance: endpoint({
    method: 'GET',
    path: '/people/:id/acquaintance',
    summary: 'Read how you know a friend, to plan a meeting',
    access: 'session',
    params: idParams,
    response: acquaintance,
  }),
};
