import {
  announcementsApi,
  type Announcement,
  type NewAnnouncement,
} from '@dos/core/api/businesses/announcements';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { editCachedPages } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

type Input = { params: { id: string }; body: NewAnnouncement };

export const announcementSave: SaveKind<Input, Announcement> = {
  name: 'announcement',
  send: (input, ticket) => request(announcementsApi.send, input, ticket),
  async read({ params, body }) {
    const { items } = await request(announcementsApi.list, { params, query: {} });
    return items.find(({ id }) => id === body.id) ?? null;
  },
  onSaved: (sent, { input: { params } }) =>
    editCachedPages(
      announcementsApi.list,
      (items, page) => (page === 0 ? [sent, ...items.filter(({ id }) => id !== sent.id)] : items),
      { params },
    ),
  title: () => t('saving.titles.announcement'),
  reopen: ({ input }) => navigationRef.navigate('Announcements', { businessId: input.params.id }),
};
