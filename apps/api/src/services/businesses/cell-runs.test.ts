import { cellsWithin } from '@dos/core/places/distance';
import { cellOf } from '@dos/core/places/grid';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cellRunsAround } from './cell-runs';

it('covers every cell within the radius, anywhere', () => {
  const degrees = (most: number) =>
    fc.integer({ min: -most * 100, max: most * 100 }).map((n) => n / 100);
  const origins = fc
    .record({ lat: degrees(85), lng: fc.oneof(degrees(180), fc.constant(179.99)) })
    .map(cellOf);
  fc.assert(
    fc.property(origins, fc.constantFrom(1, 2, 3, 5, 12.4), (origin, km) => {
      const runs = cellRunsAround(origin, km);
      const isCovered = (cell) => runs.some(({ first, last }) => first <= cell && cell <= last);
      expect(cellsWithin(origin, km).filter(({ cell }) => !isCovered(cell))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
