import { announcementsApi, type Announcement } from '@dos/core/api/businesses/announcements';
import { useApiPages, type PagedQuery } from '@/hooks/api/use-api';

export function useAnnouncements(businessId: string): PagedQuery<Announcement> {
  return useApiPages(announcementsApi.list, { params: { id: businessId }, query: {} });
}
