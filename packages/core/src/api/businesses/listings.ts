import { z } from 'zod';
import { baseShape } from '../../edits';
import { limits } from '../../limits';
import { requiredLine, requiredText, text } from '../../text';
import {
  id,
  idParams,
  latitude,
  longitude,
  page,
  pageQuery,
  typedPhone,
  uploadedPhotoUrls,
} from '../common';
import { endpoint } from '../endpoint';
import { announcement } from './announcements';
import { subscription } from './billing';
import { review } from './reviews';

export const CATEGORIES = ['groomer', 'vet', 'boarding', 'trainer', 'walker'] as const;
export type Category = (typeof CATEGORIES)[number];

const category = z.enum(CATEGORIES, 'Choose a category.');

/** It never names the owner: the address may be their home, and their dogs carry their id. */
const listing = z.object({
  id: z.string(),
  name: z.string(),
  category,
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** E.164. */
  phone: z.string(),
  /** The same number, spaced for reading. */
  phoneLabel: z.string(),
  hours: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  /** 0 while there are no reviews. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** Null while the viewer has no area. */
  distanceKm: z.int().nullable(),
  isMine: z.boolean(),
});
export type Listing = z.output<typeof listing>;

const ownListing = listing.extend({ ownerId: z.string(), ...subscription.shape });
export type OwnListing = z.output<typeof ownListing>;

const visitedListing = listing.extend({
  myReview: review.nullable(),
  /** Those that are in the viewer's inbox, newest first. */
  announcements: z.array(announcement.omit({ radiusKm: true })).default([]),
});
export type VisitedListing = z.output<typeof visitedListing>;

export const listingFields = z.object({
  name: requiredLine(limits.title, 'Enter the name of your business.'),
  category,
  address: requiredText(limits.address, 'Enter an address.'),
  phone: typedPhone,
  hours: text(limits.hours),
  description: text(limits.description),
});

/** `lat` and `lng` are a pin that the owner placed. Without them, the address is geocoded. */
const givenFields = listingFields
  .extend({ photoUrls: uploadedPhotoUrls, lat: latitude, lng: longitude })
  .partial();

const listingChanges = givenFields.extend({
  ...baseShape,
  /** The photos that the editor started from. With it, another phone's photo changes are merged. */
  basePhotoUrls: uploadedPhotoUrls.optional(),
});
export type ListingChanges = z.output<typeof listingChanges>;

const newListing = givenFields
  .required({ name: true, category: true, address: true, phone: true })
  .extend({ id: id.optional() });
export type NewListing = z.output<typeof newListing>;

const listingSearch = pageQuery.extend({ category: category.optional() });
export type ListingSearch = z.output<typeof listingSearch>;

const listingTap = z.enum(['view', 'call']);
export type ListingTap = z.output<typeof listingTap>;

const dayCounts = z.object({
  day: z.string(),
  views: z.int(),
  callTaps: z.int(),
  announcementReach: z.int(),
});
export type DayCounts = z.output<typeof dayCounts>;

const oneListing = { path: '/businesses/:id', access: 'session', params: idParams } as const;

export const businessesApi = {
  search: endpoint({
    method: 'GET',
    path: '/businesses',
    summary: `List services within ${limits.serviceKm} km of your area, nearest first`,
    access: 'session',
    query: listingSearch,
    response: page(listing),
  }),
  mine: endpoint({
    method: 'GET',
    path: '/me/businesses',
    summary: 'List your listings, oldest first',
    access: 'session',
    query: pageQuery,
    response: page(ownListing),
  }),
  create: endpoint({
    method: 'POST',
    path: '/businesses',
    summary: 'Create a listing',
    access: 'session',
    body: newListing,
    response: ownListing,
  }),
  read: endpoint({
    ...oneListing,
    method: 'GET',
    summary: 'Read a listing',
    response: z.union([ownListing, visitedListing]),
  }),
  update: endpoint({
    ...oneListing,
    method: 'PATCH',
    summary: 'Change the given fields of your listing',
    body: listingChanges,
    response: ownListing,
  }),
  remove: endpoint({
    ...oneListing,
    method: 'DELETE',
    summary: 'Delete your listing, with its reviews and subscription',
  }),
  countTap: endpoint({
    method: 'POST',
    path: '/businesses/:id/taps',
    summary: "Add a view or a call to a listing's statistics, without saying whose",
    access: 'session',
    params: idParams,
    body: z.object({ kind: listingTap }),
  }),
  statistics: endpoint({
    method: 'GET',
    path: '/businesses/:id/statistics',
    summary: `Read your listing's counts for the last ${limits.statisticsDays} days. Needs a subscription`,
    access: 'session',
    params: idParams,
    response: page(dayCounts),
  }),
};
