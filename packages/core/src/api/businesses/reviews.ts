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
  /** The reply answers the review as it was before an edit. */
  isReplyOutdated: z.boolean().default(false),
  createdAt: z.string(),
});
export type Review = z.output<typeof review>;

const ownReview = review.extend({
  businessName: z.string(),
  /** False while its author cannot open the listing. */
  isListed: z.boolean(),
});
export type OwnReview = z.output<typeof ownReview>;

export const reviewFields = z.object({
  stars: z.literal(STARS, 'Choose from 1 to 5 stars.'),
  text: text(limits.review).default(''),
});
export type ReviewFields = z.output<typeof reviewFields>;

export const replyFields = z.object({ reply: text(limits.review) });

const newReply = replyFields.extend({
  /** The review as the business read it. If it has changed since, the reply is outdated. */
  answers: review.pick({ stars: true, text: true }).optional(),
});
export type NewReply = z.output<typeof newReply>;

/** Whether a reply was written to other words or stars than the review now has. */
export function answersEarlier({ answers }: NewReply, { stars, text: words }: Review): boolean {
  return answers !== undefined && (answers.stars !== stars || answers.text !== words);
}

export const reviewsApi = {
  mine: endpoint({
    method: 'GET',
    path: '/me/reviews',
    summary: 'List the reviews that you wrote, newest first',
    access: 'session',
    query: pageQuery,
    response: page(ownReview),
  }),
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
  remove: endpoint({
    method: 'DELETE',
    path: '/reviews/:id',
    summary: 'Delete your review and its reply, even if you can no longer see the listing',
    access: 'session',
    params: idParams,
  }),
  reply: endpoint({
    method: 'PUT',
    path: '/reviews/:id/reply',
    summary: 'Answer a review of your listing. An empty reply removes the answer',
    access: 'session',
    params: idParams,
    body: newReply,
    response: review,
  }),
};
