import { announcementsApi, type Announcement } from '@dos/core/api/businesses/announcements';
import {
  useApiMutation,
  useApiPages,
  type ApiMutation,
  type PagedQuery,
} from '@/hooks/api/use-api';
import { editCachedPages } from '@/lib/api/cache';

export function useAnnouncements(businessId: string): PagedQuery<Announcement> {
  return useApiPages(announcementsApi.list, { params: { id: businessId }, query: {} });
}

export function useAnnouncing(
  onError: (error: Error) => void,
): ApiMutation<typeof announcementsApi.send> {
  return useApiMutation(announcementsApi.send, {
    onSuccess: (sent, { params }) =>
      editCachedPages(
        announcementsApi.list,
        (items, page) => (page === 0 ? [sent, ...items.filter(({ id }) => id !== sent.id)] : items),
        { params },
      ),
    onError,
  });
}
