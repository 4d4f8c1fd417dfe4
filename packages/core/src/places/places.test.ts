import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { KM_PER_DEGREE, cellDistance, cellsWithin, distanceBand, greatCircleKm } from './distance';
import {
  GRID_ROWS,
  approximate,
  cellAt,
  cellCentre,
  cellColumn,
  cellOf,
  cellRow,
  drawOffset,
} from './grid';

const seeded = { seed: 2027, numRuns: 2000 };
// fc.double crowds round zero, so whole numbers are scaled to cover the globe evenly.
const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
const position = fc.record({ lat: between(-85, 85), lng: between(-180, 180) });
const offset = fc
  .tuple(between(0, 1), between(0, 1))
  .map((draws) => drawOffset(() => draws.shift()));
const bandBetween = (a, b) => distanceBand(cellDistance(cellOf(a), cellOf(b)));

describe('the approximate position', () => {
  it('is under 300 m from the centre of the same cell', () => {
    fc.assert(
      fc.property(position, offset, (exact, shift) => {
        const stored = approximate(exact, shift);
        expect(cellOf(stored)).toBe(cellOf(exact));
        expect(greatCircleKm(stored, cellCentre(cellOf(exact)))).toBeLessThan(0.3);
      }),
      seeded,
    );
  });

  it('does not change when moving within a cell, or when applied again', () => {
    const nudge = between(-0.004, 0.004);
    fc.assert(
      fc.property(position, offset, nudge, nudge, (exact, shift, north, east) => {
        const centre = cellCentre(cellOf(exact));
        fc.pre(Math.abs(centre.lat + north) <= 85);
        const stored = approximate(exact, shift);
        const moved = { lat: centre.lat + north, lng: centre.lng + east };
        expect(approximate(moved, shift)).toEqual(stored);
        expect(approximate(stored, shift)).toEqual(stored);
      }),
      seeded,
    );
  });

  it('wraps at the date line and refuses the poles', () => {
    expect(cellOf({ lat: 0, lng: 180 })).toBe(cellOf({ lat: 0, lng: -180 }));
    expect(bandBetween({ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 })).toBe(3);
    expect(() => cellOf({ lat: 85.01, lng: 0 })).toThrow(/85/);
  });
});

describe('the distance band', () => {
  it('is 1 for any two points within 500 m', () => {
    fc.assert(
      fc.property(position, between(0, 0.5), between(0, 7), (from, km, bearing) => {
        const kmPerDegreeEast = KM_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);
        const to = {
          lat: from.lat + (km * Math.cos(bearing)) / KM_PER_DEGREE,
          lng: from.lng + (km * Math.sin(bearing)) / kmPerDegreeEast,
        };
        fc.pre(Math.abs(to.lat) <= 85 && greatCircleKm(from, to) <= 0.5);
        expect(bandBetween(from, to)).toBe(1);
      }),
      seeded,
    );
  });

  it('rounds up between cell centres', () => {
    expect(bandBetween({ lat: 51.5, lng: 0 }, { lat: 51.52, lng: 0 })).toBe(3);
    expect(bandBetween({ lat: 51.5, lng: -0.13 }, { lat: 48.86, lng: 2.35 })).toBe(343);
  });
});

describe('cellsWithin', () => {
  it('finds what a search of the whole neighbourhood finds, nearest first', () => {
    fc.assert(
      fc.property(position, fc.constantFrom(1, 3, 5, 10), (from, radiusKm) => {
        const origin = cellOf(from);
        const expected = [];
        for (let row = cellRow(origin) - 12; row <= cellRow(origin) + 12; row++) {
          for (let step = -120; step <= 120 && row >= 0 && row < GRID_ROWS; step++) {
            const cell = cellAt(row, cellColumn(origin) + step);
            const distance = cellDistance(origin, cell);
            if (distanceBand(distance) <= radiusKm) expected.push({ cell, distance });
          }
        }
        expected.sort((a, b) => a.distance - b.distance || a.cell - b.cell);
        expect(cellsWithin(origin, radiusKm)).toEqual(expected);
      }),
      { ...seeded, numRuns: 100 },
    );
  });
});
