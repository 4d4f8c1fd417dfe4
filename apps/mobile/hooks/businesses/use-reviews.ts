import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi, type Review } from '@dos/core/api/businesses/reviews';
import {
  useApiMutation,
  useApiPages,
  type ApiMutation,
  type PagedQuery,
} from '@/hooks/api/use-api';
import { editCachedPages, editCachedReplies, refresh } from '@/lib/api/cache';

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

function showInLists(saved: Review): void {
  editCachedPages(reviewsApi.list, (reviews) =>
    reviews.map((review) => (review.id === saved.id ? saved : review)),
  );
}

export function useReviewWriting(
  onError: (error: Error) => void,
): ApiMutation<typeof reviewsApi.write> {
  return useApiMutation(reviewsApi.write, {
    onSuccess: (myReview) => {
      showInLists(myReview);
      editCachedReplies(businessesApi.read, (listing) =>
        listing.id === myReview.businessId ? { ...listing, myReview } : listing,
      );
    },
    onError,
  });
}

export function useReplying(onError: (error: Error) => void): ApiMutation<typeof reviewsApi.reply> {
  return useApiMutation(reviewsApi.reply, { onSuccess: showInLists, onError });
}
