import { businessesApi } from '@dos/core/api/businesses/listings';
import {
  answersEarlier,
  reviewsApi,
  type NewReply,
  type Review,
  type ReviewFields,
} from '@dos/core/api/businesses/reviews';
import type { Page } from '@dos/core/api/common';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { editCachedPages, editCachedReplies } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

function showInLists(saved: Review): void {
  editCachedPages(reviewsApi.list, (reviews) =>
    reviews.map((review) => (review.id === saved.id ? saved : review)),
  );
}

export const reviewSave: SaveKind<{ params: { id: string }; body: ReviewFields }, Review> = {
  name: 'review',
  send: (input) => request(reviewsApi.write, input),
  async find({ params, body: { stars, text } }) {
    const listing = await request(businessesApi.read, { params });
    const review = 'myReview' in listing ? listing.myReview : null;
    return review?.stars === stars && review.text === text ? review : null;
  },
  onSaved: (myReview) => {
    showInLists(myReview);
    editCachedReplies(businessesApi.read, (listing) =>
      listing.id === myReview.businessId ? { ...listing, myReview } : listing,
    );
  },
  title: () => t('saving.titles.review'),
  reopen: ({ id }) => navigationRef.navigate('Review', { businessId: id }),
};

function holds(review: Review, sent: NewReply): boolean {
  if (review.reply === null) return sent.reply === '';
  return review.reply === sent.reply && review.isReplyOutdated === answersEarlier(sent, review);
}

export const replySave: SaveKind<{ businessId: string; id: string } & NewReply, Review> = {
  name: 'reply',
  send: ({ id, reply, answers }) =>
    request(reviewsApi.reply, { params: { id }, body: { reply, answers } }),
  async find({ businessId, id, ...sent }) {
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<Review> = await request(reviewsApi.list, {
        params: { id: businessId },
        query: { cursor },
      });
      const review = page.items.find((item) => item.id === id);
      if (review) return holds(review, sent) ? review : null;
      cursor = page.nextCursor;
    }
    return null;
  },
  onSaved: showInLists,
  title: () => t('saving.titles.reply'),
  reopen: ({ input: { businessId } }) => navigationRef.navigate('Listing', { businessId }),
};
