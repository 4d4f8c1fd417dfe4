import {
  businessesApi,
  type ListingChanges,
  type NewListing,
  type OwnListing,
} from '@dos/core/api/businesses/listings';
import { fieldsNotIn, reversed } from '@dos/core/edits';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

export type ListingInput = { id: string } & ({ fields: NewListing } | { changes: ListingChanges });

function showListing(listing: OwnListing): void {
  cacheReply(businessesApi.read, { params: { id: listing.id } }, listing);
}

/** The app has no number tables, and how a number is typed changes only its first digits. */
function isSameNumber(typed: string, stored: string): boolean {
  return typed.replace(/\D/g, '').endsWith(stored.slice(-7));
}

export const listingSave: SaveKind<ListingInput, OwnListing> = {
  name: 'listing',
  send: ({ id, ...input }) =>
    'fields' in input
      ? request(businessesApi.create, { body: { ...input.fields, id } })
      : request(businessesApi.update, { params: { id }, body: input.changes }),
  async find({ id, ...input }) {
    const listing = (await request(businessesApi.read, { params: { id } })) as OwnListing;
    if ('fields' in input) return listing;
    const { phone, ...changes } = input.changes;
    const hasPhone = phone === undefined || isSameNumber(phone, listing.phone);
    return hasPhone && fieldsNotIn(listing, changes).length === 0 ? listing : null;
  },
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
