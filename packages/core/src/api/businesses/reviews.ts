import { z } from 'zod';
import { limits } from '../../limits';
import { text } from '../../text';
import { idParams, page, pageQuery, person } from '../common';
import { endpoint } from '../endpoint';

export const STARS = [1, 2, 3, 4, 5] as const;
export type Stars = (typeof STARS)[number];

export const review = z.object({
  id: z.string(),
  businessId: z.string(),
  authorId: z.string(),
  author: person,
  stars: z.literal(STARS),
  text: z.string(),
  reply: z.string().nullable(),
  createdAt: z.string(),
});
export type Review = z.output<typeof review>;

export const reviewFields = z.object({
  stars: z.literal(STARS, 'Choose from 1 to 5 stars.'),
  text: text(limits.review).default(''),
});
export type ReviewFields = z.output<typeof reviewFields>;

export const replyFields = z.object({ reply: text(limits.review) });

export const reviewsApi = {
  list: endpoint({
    method: 'GET',
    path: '/businesses/:id/reviews',
    summary: "List a listing's reviews, newest first",
    access: 'session',
    params: idParams,
    query: pageQuery,
    response: page(review),
  }),
  write: endpoint({
    method: 'PUT',
    path: '/businesses/:id/review',
    summary: 'Write your review of a listing, or replace it',
    access: 'session',
    params: idParams,
    body: reviewFields,
    response: review,
  }),
  reply: endpoint({
    method: 'PUT',
    path: '/reviews/:id/reply',
    summary: 'Answer a review of your listing. An empty reply removes the answer',
    access: 'session',
    params: idParams,
    body: replyFields,
    response: review,
  }),
};
