import { businessesApi } from '@dos/core/api/businesses/listings';
import {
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
  send: (input, ticket) => request(reviewsApi.write, input, ticket),
  async read({ params }) {
    const listing = await request(businessesApi.read, { params });
    return 'myReview' in listing ? listing.myReview : null;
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

export const replySave: SaveKind<{ businessId: string; id: string } & NewReply, Review> = {
  name: 'reply',
  send: ({ id, reply, answers }, ticket) =>
    request(reviewsApi.reply, { params: { id }, body: { reply, answers } }, ticket),
  async read({ businessId, id }) {
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<Review> = await request(reviewsApi.list, {
        params: { id: businessId },
        query: { cursor },
      });
      const review = page.items.find((item) => item.id === id);
      if (review) return review;
      cursor = page.nextCursor;
    }
    return null;
  },
  onSaved: showInLists,
  title: () => t('saving.titles.reply'),
  reopen: ({ input: { businessId } }) => navigationRef.navigate('Listing', { businessId }),
};
