import {
  businessesApi,
  type Category,
  type Listing,
  type OwnListing,
} from '@dos/core/api/businesses/listings';
import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '@/hooks/api/loadable';
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiQuery,
  type PagedQuery,
} from '@/hooks/api/use-api';
import { useIfStillShown } from '@/hooks/ui/use-if-still-shown';
import { cachedItems } from '@/lib/api/cache';
import { dropFromLists } from '@/lib/api/cached-records';
import { isRefusal } from '@/lib/api/failures';
import { confirm } from '@/lib/device/confirm/confirm';

const LISTING_LISTS = [businessesApi.search, businessesApi.mine];

export function useListingSearch(category: Category | undefined): PagedQuery<Listing> {
  return useApiPages(businessesApi.search, { query: { category, limit: limits.pageSize } });
}

export function useMyListings(): PagedQuery<OwnListing> {
  return useApiPages(businessesApi.mine, { query: {} });
}

/** With what only this user sees of it, such as their own review. */
export function useFullListing(id: string): ApiQuery<typeof businessesApi.read> {
  return useApiQuery(businessesApi.read, { params: { id } });
}

/** Opens at once, and offline, from any list that holds it. */
export function useListing(id: string): Loadable<Listing> {
  const { data, error, refetch } = useFullListing(id);
  if (data || isRefusal(error, 'not_found')) return { data, error, refetch };
  const listed = LISTING_LISTS.flatMap<Listing>(cachedItems).find((listing) => listing.id === id);
  return { data: listed, error, refetch };
}

/** As `useListing`, but a link to someone else's is refused. */
export function useOwnListing(id: string): Loadable<Listing> {
  const { t } = useTranslation();
  const query = useListing(id);
  if (query.data?.isMine !== false) return query;
  return {
    ...query,
    data: undefined,
    error: new Refusal('forbidden', t('businesses.console.notYours')),
  };
}

/** Asks first. */
export function useListingDeletion({ id, name }: Listing, onDeleted: () => void): () => void {
  const { t } = useTranslation();
  const leaveScreen = useIfStillShown(onDeleted);
  const deletion = useApiMutation(businessesApi.remove, {
    onSuccess: () => {
      leaveScreen();
      dropFromLists(id);
    },
  });
  return async () => {
    const isSure = await confirm({
      title: t('businesses.console.deleteTitle', { name }),
      message: t('businesses.console.deleteHint'),
      confirmLabel: t('common.delete'),
    });
    if (isSure) deletion.mutate({ params: { id } });
  };
}

export function useStatistics(id: string): ApiQuery<typeof businessesApi.statistics> {
  return useApiQuery(businessesApi.statistics, { params: { id } }, { staleTime: 0 });
}
