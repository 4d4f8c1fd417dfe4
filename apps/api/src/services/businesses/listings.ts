import { randomUUID } from 'node:crypto';
import {
  businessesApi,
  type ListingChanges,
  type NewListing,
  type OwnListing,
  type VisitedListing,
} from '@dos/core/api/businesses/listings';
import type { Page, PageQuery } from '@dos/core/api/common';
import { fieldRefusal } from '@dos/core/api/errors';
import type { Fields } from '@dos/core/edits';
import { readPhone } from '@dos/core/phone';
import { cellOf, wrapLongitude, type Position } from '@dos/core/places/grid';
import { and, eq } from 'drizzle-orm';
import { requireListing, requireOwnListing, type Business } from '../../access/businesses';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { onlyRow, type Database } from '../../db/database';
import { mapPage, pastTimeCursor, toPage } from '../../db/paging';
import { businesses } from '../../db/schema/businesses';
import { requireMergeable } from '../conflicts';
import { mergePhotos, plainPhotoUrls, setPhotos } from '../photos/attachments';
import { locateAddress } from '../places/places';
import { spend } from '../safety/caps/caps';
import { announcementsSentTo } from './announcements';
import { toListing, toOwnListing } from './listing-shapes';
import { findOwnReview } from './reviews';

type Place = Pick<Business, 'lat' | 'lng' | 'cell'>;

function phoneNumber(typed: string): string {
  const reading = readPhone(typed);
  if ('problem' in reading) throw fieldRefusal('phone', reading.problem);
  return reading.e164;
}

/** A client may give the number that it began from as it showed it. */
function withStoredPhone(base: Fields | undefined): Fields | undefined {
  const reading = typeof base?.phone === 'string' ? readPhone(base.phone) : {};
  return 'e164' in reading ? { ...base, phone: reading.e164 } : base;
}

function placeAt({ lat, lng }: Position): Place {
  return { lat, lng: Math.abs(lng) > 180 ? wrapLongitude(lng) : lng, cell: cellOf({ lat, lng }) };
}

function pinnedPlace({ lat, lng }: Partial<Position>): Place | undefined {
  if (lat !== undefined && lng !== undefined) return placeAt({ lat, lng });
  if (lat !== lng) throw fieldRefusal('lat', 'Send lat and lng together.');
  return undefined;
}

async function withPhotos(
  tx: Database,
  business: Business,
  urls: string[] | undefined,
): Promise<Business> {
  if (!urls) return business;
  const photoUrls = await setPhotos(
    tx,
    business.ownerId,
    { type: 'business', id: business.id },
    urls,
  );
  return { ...business, photoUrls };
}

export async function listMyListings(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnListing>> {
  const rows = await db
    .select()
    .from(businesses)
    .where(
      and(
        eq(businesses.ownerId, viewer.id),
        pastTimeCursor(cursor, [businesses.createdAt, businesses.id], 'asc'),
      ),
    )
    .orderBy(businesses.createdAt, businesses.id)
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => toOwnListing(viewer, row, clock.now()));
}

export async function readListing(
  { db, clock }: Context,
  viewer: Viewer,
  businessId: string,
): Promise<OwnListing | VisitedListing> {
  const business = await requireListing(db, viewer.id, businessId);
  if (business.ownerId === viewer.id) return toOwnListing(viewer, business, clock.now());
  return {
    ...toListing(viewer, business),
    myReview: await findOwnReview(db, viewer, businessId),
    announcements: await announcementsSentTo(db, viewer.id, businessId),
  };
}

/** A repeat applies its fields to the same listing, since the user may have edited before retrying. */
export async function createListing(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), photoUrls, lat, lng, hours = '', description = '', ...typed }: NewListing,
): Promise<OwnListing> {
  const phone = phoneNumber(typed.phone);
  const place =
    pinnedPlace({ lat, lng }) ?? placeAt(await locateAddress(context, viewer, typed.address));
  const fields = { ...typed, phone, hours, description, ...place };
  const now = context.clock.now();

  return context.db.transaction(async (tx) => {
    const isRepeat = await isRepeatedCreate(
      tx,
      businesses.id,
      id,
      eq(businesses.ownerId, viewer.id),
    );
    if (!isRepeat) await spend(tx, context, ['listings', viewer.id]);
    const saved = await (isRepeat
      ? tx.update(businesses).set(fields).where(eq(businesses.id, id)).returning()
      : tx
          .insert(businesses)
          .values({ ...fields, id, ownerId: viewer.id, createdAt: now })
          .returning());
    return toOwnListing(viewer, await withPhotos(tx, onlyRow(saved), photoUrls), now);
  });
}

/** The pin stays where it is unless a new one is sent or the address changes. */
export async function updateListing(
  context: Context,
  viewer: Viewer,
  businessId: string,
  { photoUrls, basePhotoUrls, lat, lng, ...typed }: ListingChanges,
): Promise<OwnListing> {
  const { address: formerAddress } = await requireOwnListing(context.db, viewer.id, businessId);
  const { address = formerAddress } = typed;
  const phone = typed.phone && phoneNumber(typed.phone);
  const pin = pinnedPlace({ lat, lng });
  const now = context.clock.now();
  const place =
    pin ??
    (address === formerAddress ? null : placeAt(await locateAddress(context, viewer, address)));

  return context.db.transaction(async (tx) => {
    const current = await requireOwnListing(tx, viewer.id, businessId, { forUpdate: true });
    const changes = requireMergeable(businessesApi.update, toOwnListing(viewer, current, now), {
      ...typed,
      base: withStoredPhone(typed.base),
      phone,
      ...pin,
    });
    const urls =
      photoUrls &&
      mergePhotos(
        plainPhotoUrls(basePhotoUrls ?? current.photoUrls),
        plainPhotoUrls(photoUrls),
        current.photoUrls,
      );
    const saved = await tx
      .update(businesses)
      .set({ ...changes, phone: phone ?? current.phone, ...place })
      .where(eq(businesses.id, businessId))
      .returning();
    return toOwnListing(viewer, await withPhotos(tx, onlyRow(saved), urls), now);
  });
}

export function deleteListing({ db }: Context, viewer: Viewer, businessId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await requireOwnListing(tx, viewer.id, businessId);
    await tx.delete(businesses).where(eq(businesses.id, businessId));
  });
}
