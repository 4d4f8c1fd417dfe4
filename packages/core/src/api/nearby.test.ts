import { expect, it } from 'vitest';
import { nearbyApi } from './nearby';

const { query } = nearbyApi.dogs;

it('takes several values repeated or joined by commas, and fills in defaults', () => {
  expect(query.parse({ size: ['S', 'M,L'], breed: 'beagle', cell: '5,6' })).toEqual({
    radiusKm: 3,
    sort: 'nearest',
    breed: ['beagle'],
    size: ['S', 'M', 'L'],
    ageBand: [],
    temperament: [],
    anyTag: [],
    avoidTag: [],
    walkTime: [],
    cell: [5, 6],
    limit: 20,
  });
});

it('names the limit that a query breaks', () => {
  expect(query.safeParse({ radiusKm: '2' }).error.issues[0].message).toMatch(/1, 3, 5 or 10/);
  expect(query.safeParse({ limit: '51' }).error.issues[0].message).toMatch(/50/);
});
