import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi, type OwnReview, type Review } from '@dos/core/api/businesses/reviews';
import {
  useApiMutation,
  useApiPages,
  type ApiMutation,
  type PagedQuery,
} from '@/hooks/api/use-api';
import { editCachedReplies, refresh } from '@/lib/api/cache';
import { dropFromLists } from '@/lib/api/cached-records';

/** Fetching them again also fetches the listing, so that its rating agrees with them. */
export function useReviews(businessId: string): PagedQuery<Review> {
  const reviews = useApiPages(reviewsApi.list, { params: { id: businessId }, query: {} });
  return {
    ...reviews,
    refetch: () => {
      void refresh(businessesApi.read);
      return reviews.refetch();
    },
  };
}

export function useMyReviews(): PagedQuery<OwnReview> {
  return useApiPages(reviewsApi.mine, { query: {} });
}

export function useReviewDeletion(): ApiMutation<typeof reviewsApi.remove> {
  return useApiMutation(reviewsApi.remove, {
    onSuccess: (_reply, { params: { id } }) => {
      dropFromLists(id);
      editCachedReplies(businessesApi.read, (listing) =>
        'myReview' in listing && listing.myReview?.id === id
          ? { ...listing, myReview: null }
          : listing,
      );
    },
  });
}
