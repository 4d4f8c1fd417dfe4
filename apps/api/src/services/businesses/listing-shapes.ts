import type { Listing, OwnListing } from '@dos/core/api/businesses/listings';
import { spacedPhone } from '@dos/core/phone';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import { subscriptionAt, type Business } from '../../access/businesses';
import type { Viewer } from '../../access/viewer';

type Audience = Pick<Viewer, 'id' | 'cell'>;

export function toListing(viewer: Audience, business: Business): Listing {
  const { id, name, category, address, lat, lng, phone, hours, description, photoUrls } = business;
  const { ratingSum, ratingCount, cell, ownerId } = business;
  return {
    id,
    name,
    category,
    address,
    lat,
    lng,
    phone,
    phoneLabel: spacedPhone(phone),
    hours,
    description,
    photoUrls,
    ratingAvg: ratingCount === 0 ? 0 : ratingSum / ratingCount,
    ratingCount,
    distanceKm: viewer.cell === null ? null : distanceBand(cellDistance(viewer.cell, cell)),
    isMine: ownerId === viewer.id,
  };
}

export function toOwnListing(owner: Audience, business: Business, now: Date): OwnListing {
  return { ...toListing(owner, business), ownerId: owner.id, ...subscriptionAt(business, now) };
}
