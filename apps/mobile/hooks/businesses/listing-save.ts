import {
  businessesApi,
  type ListingChanges,
  type NewListing,
  type OwnListing,
} from '@dos/core/api/businesses/listings';
import { reversed } from '@dos/core/edits';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

export type ListingInput = { id: string } & ({ fields: NewListing } | { changes: ListingChanges });

function showListing(listing: OwnListing): void {
  cacheReply(businessesApi.read, { params: { id: listing.id } }, listing);
}

export const listingSave: SaveKind<ListingInput, OwnListing> = {
  name: 'listing',
  send: ({ id, ...input }, ticket) =>
    'fields' in input
      ? request(businessesApi.create, { body: { ...input.fields, id } }, ticket)
      : request(businessesApi.update, { params: { id }, body: input.changes }, ticket),
  read: async ({ id }) => (await request(businessesApi.read, { params: { id } })) as OwnListing,
  undo: ({ id, ...input }) =>
    'fields' in input
      ? request(businessesApi.remove, { params: { id } })
      : request(businessesApi.update, { params: { id }, body: reversed(input.changes) }),
  onSaved: showListing,
  onConflict: showListing,
  title: () => t('saving.titles.listing'),
  reopen: ({ id, input }) =>
    navigationRef.navigate('ListingEditor', 'fields' in input ? undefined : { businessId: id }),
};
