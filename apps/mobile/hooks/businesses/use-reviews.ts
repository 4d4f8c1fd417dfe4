import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi, type Review } from '@dos/core/api/businesses/reviews';
import { useApiPages, type PagedQuery } from '@/hooks/api/use-api';
import { refresh } from '@/lib/api/cache';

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
