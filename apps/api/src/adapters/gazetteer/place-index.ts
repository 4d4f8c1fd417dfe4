import type { Place } from '@dos/core/api/places';
import type { Position } from '@dos/core/places/grid';
import { countryName, parseArea, territoryKeys, type Area } from './areas';
import { COORDINATE_SCALE, COUNTY_MARK, EXTENT_LENGTH, type PlaceTables } from './build-tables';
import { bucketOf } from './name-keys';

export interface NameMatch {
  id: number;
  /** False for a name in another language, a former name or a nickname. */
  isMainName: boolean;
}

/** The box around a county's towns, in degrees, and how many people live in them. */
export interface County {
  countryCode: string;
  south: number;
  north: number;
  west: number;
  east: number;
  population: number;
}

const TAB = 0x09;
const MAIN_NAME_MARK = '='.charCodeAt(0);
const LONGEST_ID = 5;
/** The data leaves many villages' populations at 0. */
const SMALLEST_POPULATION = 500;

/** Reads places from the tables by id, name or latitude. */
export class PlaceIndex {
  private territories: Set<string> | undefined;

  constructor(private readonly tables: PlaceTables) {}

  name(id: number): string {
    const { names, nameEnds } = this.tables;
    return names.toString('utf8', nameEnds[id - 1] ?? 0, nameEnds[id]);
  }

  position(id: number): Position {
    const { lat, lng } = this.tables;
    return { lat: (lat[id] ?? 0) / COORDINATE_SCALE, lng: (lng[id] ?? 0) / COORDINATE_SCALE };
  }

  population(id: number): number {
    return Math.max(SMALLEST_POPULATION, this.tables.population[id] ?? 0);
  }

  area(id: number): Area {
    return parseArea(this.tables.areas[this.tables.areaIds[id] ?? 0] ?? '');
  }

  place(id: number): Place {
    const { region, countryCode } = this.area(id);
    return { name: this.name(id), region, country: countryName(countryCode), ...this.position(id) };
  }

  /** Places with exactly this key, largest first. */
  named(key: string): Generator<NameMatch> {
    return this.entries(bucketOf(key), `\n${key}\t`);
  }

  /** Places with a key that starts with these two or more characters, largest first. */
  startingWith(prefix: string): Generator<NameMatch> {
    return this.entries(bucketOf(prefix), `\n${prefix}`);
  }

  countiesNamed(key: string): County[] {
    const { areas, areaExtents } = this.tables;
    return [...this.entries(bucketOf(key), `\n${COUNTY_MARK}${key}\t`)].map(({ id }) => {
      const at = (offset: number): number => areaExtents[id * EXTENT_LENGTH + offset] ?? 0;
      return {
        countryCode: parseArea(areas[id] ?? '').countryCode,
        south: at(0) / COORDINATE_SCALE,
        north: at(1) / COORDINATE_SCALE,
        west: at(2) / COORDINATE_SCALE,
        east: at(3) / COORDINATE_SCALE,
        population: at(4),
      };
    });
  }

  /** Whether some country or region goes by this key. */
  isTerritory(key: string): boolean {
    if (!this.territories) {
      const regions = this.tables.areas.map((area) => area.slice(0, area.lastIndexOf('\t')));
      this.territories = new Set([...new Set(regions)].map(parseArea).flatMap(territoryKeys));
    }
    return this.territories.has(key);
  }

  /** Visits the places between two latitudes, largest first. */
  eachBetween(south: number, north: number, visit: (id: number) => void): void {
    const { lat } = this.tables;
    const lowest = south * COORDINATE_SCALE;
    const highest = north * COORDINATE_SCALE;
    for (let id = 0; id < lat.length; id++) {
      const value = lat[id] ?? 0;
      if (value >= lowest && value <= highest) visit(id);
    }
  }

  private *entries(bucketNumber: number, start: string): Generator<NameMatch> {
    const bucket = this.tables.buckets[bucketNumber];
    if (!bucket) return;
    const needle = Buffer.from(start);
    for (let at = bucket.indexOf(needle); at >= 0; at = bucket.indexOf(needle, at + 1)) {
      const mark = bucket.indexOf(TAB, at) + 1;
      const id = parseInt(bucket.toString('latin1', mark + 1, mark + 1 + LONGEST_ID), 36);
      yield { id, isMainName: bucket[mark] === MAIN_NAME_MARK };
    }
  }
}
