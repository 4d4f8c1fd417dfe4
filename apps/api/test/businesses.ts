import { KM_PER_DEGREE } from '@dos/core/places/distance';
import type { Position } from '@dos/core/places/grid';
import { ok, type Client } from './client';

export const LISTING = {
  name: 'Paws & Suds',
  category: 'groomer',
  address: 'Torstraße 1, Berlin',
  phone: '+44 20 7946 0000',
  hours: 'Mon–Fri 9–17',
  description: 'Baths and trims.',
};

export function addListing(owner: Client, fields: object = {}) {
  return ok(owner.post('/businesses', { ...LISTING, ...fields }));
}

export function reportSubscription(owner: Client, businessId: string, subscriptionStatus: string) {
  return owner.put(`/businesses/${businessId}/subscription`, { subscriptionStatus });
}

export function northOf({ lat, lng }: Position, km: number) {
  return { lat: lat + km / KM_PER_DEGREE, lng };
}
