import type { DogFilters } from '@dos/core/api/nearby';
import { fromCalendarDate, toCalendarDate, type CalendarDate } from '@dos/core/calendar';
import { AGE_BANDS, AGE_BAND_YEARS, SIZES } from '@dos/core/dogs/traits';
import { addDays } from 'date-fns/addDays';
import { subYears } from 'date-fns/subYears';
import { and, sql, type SQL } from 'drizzle-orm';
import { dogsKeptFromNearby } from '../../access/dogs';
import { traitBits } from '../../db/nearby-index';

/** Which filters are in use. Each combination is a statement of its own, with its own plan. */
export interface FilterShape {
  byBreed: boolean;
  byTraits: boolean;
  byAge: boolean;
}

export function shapeOf({ breed, size, sex, temperament, ageBand }: DogFilters): FilterShape {
  return {
    byBreed: breed.length > 0,
    byTraits: size.length > 0 || sex !== undefined || temperament.length > 0,
    byAge: ageBand.length > 0,
  };
}

export function parameter(name: string, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

/**
 * For limits and lists, which would sway the planner. Unable to see them, PostgreSQL settles on one
 * plan instead of planning each request afresh, which takes longer than running it.
 */
export function opaqueParameter(name: string, type: string): SQL {
  return sql`(select ${parameter(name, type)})::${sql.raw(type)}`;
}

export const viewerId = parameter('viewerId', 'uuid');

// These conditions are on a row of `nearby.dogs` called `entry`.

export const keptOutIds = dogsKeptFromNearby(viewerId);
export const isNotKeptOut = sql`entry.id not in (${keptOutIds})`;

/** Every filter but the breed, which picks the index instead. */
export function passesFilters({ byTraits, byAge }: FilterShape): SQL {
  const hasTraits = sql`entry.traits & ${parameter('examined', 'bigint')} = ${parameter('required', 'bigint')}`;
  const band = sql`width_bucket(entry.birth_date, ${parameter('bandStarts', 'date[]')})`;
  const isInBand = sql`${band} = any(${opaqueParameter('bands', 'int[]')})`;
  return and(byTraits ? hasTraits : undefined, byAge ? isInBand : undefined) ?? sql`true`;
}

const OLDEST_FIRST = AGE_BANDS.toReversed();

/** The earliest birth date in each band but the oldest. */
function bandStarts(today: CalendarDate): CalendarDate[] {
  return OLDEST_FIRST.flatMap((band) => AGE_BAND_YEARS[band].below ?? []).map((years) =>
    toCalendarDate(addDays(subYears(fromCalendarDate(today), years), 1)),
  );
}

/** The values of the parameters above, and `breeds`. */
export function filterValues(filters: DogFilters, now: Date): Record<string, unknown> {
  const { breed, size, sex, temperament, ageBand, today } = filters;
  const required = traitBits(sex ? [sex, ...temperament] : temperament);
  const otherSizes = size.length > 0 ? SIZES.filter((other) => !size.includes(other)) : [];
  return {
    breeds: [...new Set(breed)],
    required,
    examined: required | traitBits(otherSizes),
    bands: ageBand.map((band) => OLDEST_FIRST.indexOf(band)),
    bandStarts: ageBand.length > 0 && bandStarts(today ?? now.toISOString().slice(0, 10)),
  };
}
