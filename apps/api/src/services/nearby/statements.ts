import { sql, type SQL } from 'drizzle-orm';
import { ANY_BREED, traitBits } from '../../db/nearby-index';
import type { Circle } from './circle';
import {
  isNotKeptOut,
  keptOutIds,
  opaqueParameter,
  parameter,
  passesFilters,
  type FilterShape,
} from './filters';

// `offset 0` keeps a subquery from being merged, which fixes the order of the index lookups.

const spans = sql`unnest(
  ${opaqueParameter('firsts', 'int[]')}, ${opaqueParameter('lasts', 'int[]')}, ${opaqueParameter('shifts', 'int[]')}
) span (first, last, shift)`;

const breeds = opaqueParameter('breeds', 'text[]');

export function circleValues({ spans, ranksLiteral }: Circle): Record<string, unknown> {
  return {
    firsts: `{${spans.map(({ first }) => first).join()}}`,
    lasts: `{${spans.map(({ last }) => last).join()}}`,
    shifts: `{${spans.map(({ shift }) => shift).join()}}`,
    ranks: ranksLiteral,
  };
}

/** The breeds asked for, as the table `wanted`. */
function wantedBreeds({ byBreed }: FilterShape): SQL {
  return sql`${byBreed ? sql`unnest(${breeds})` : sql.raw(`(values ('${ANY_BREED}'))`)} wanted (breed)`;
}

function isOfBreed({ byBreed }: FilterShape, breed: SQL): SQL {
  return byBreed ? sql`entry.breed = ${breed}` : sql`true`;
}

const occupiedInSpan = sql`
  select cell, count from nearby.cells
  where breed = wanted.breed and cell between span.first and span.last offset 0`;

/** A page's `id` and `rank`. It visits the occupied cells nearest first, and stops when full. */
export function pageOfEntries(shape: FilterShape): SQL {
  const rank = sql`(${parameter('ranks', 'int[]')})[occupied.cell + span.shift]`;
  const afterRank = parameter('afterRank', 'int');
  const limit = opaqueParameter('limit', 'int');
  return sql`
    select entry.id, near.rank
    from (
      select * from (
        select occupied.cell, wanted.breed, ${rank} as rank
        from ${wantedBreeds(shape)}, ${spans}, lateral (${occupiedInSpan}) occupied offset 0) ranked
      where rank >= ${afterRank} order by rank
    ) near, lateral (
      select entry.id from nearby.dogs entry
      where entry.cell = near.cell and ${isOfBreed(shape, sql`near.breed`)}
        and entry.id > case when near.rank = ${afterRank}
          then ${parameter('afterId', 'uuid')} else '00000000-0000-0000-0000-000000000000' end
        and ${passesFilters(shape)} and ${isNotKeptOut}
      order by entry.id limit ${limit}
    ) entry
    order by near.rank, entry.id limit ${limit}`;
}

/** The cover of one matching dog in `counted.cell`. */
function someCover(shape: FilterShape): SQL {
  return sql`(
    select dog.photo_urls[1] from dogs dog where dog.id = (
      select entry.id from ${wantedBreeds(shape)}, lateral (
        select entry.id from nearby.dogs entry
        where entry.cell = counted.cell and ${isOfBreed(shape, sql`wanted.breed`)}
          and entry.traits & ${sql.raw(String(traitBits(['has-photo'])))} <> 0
          and ${passesFilters(shape)} and ${isNotKeptOut}
        order by entry.id limit 1) entry
      limit 1))`;
}

/**
 * Each `cell` with matching dogs, their `count` and, if asked for, a `cover`. It counts for everyone,
 * from the stored counts where the filters allow, then takes off the few kept from this viewer.
 */
export function cellCounts(shape: FilterShape, withCovers: boolean): SQL {
  const scannedInSpan = sql`
    select entry.cell, count(*) from nearby.dogs entry
    where entry.cell between span.first and span.last
      and ${isOfBreed(shape, sql`wanted.breed`)} and ${passesFilters(shape)}
    group by entry.cell`;
  const countedInSpan = shape.byTraits || shape.byAge ? scannedInSpan : occupiedInSpan;
  return sql`
    select cell, count, ${withCovers ? someCover(shape) : sql`null`} as cover
    from (
      select cell, sum(count)::int as count from (
        select cell, count from ${wantedBreeds(shape)}, ${spans}, lateral (${countedInSpan}) occupied
        union all
        select entry.cell, -1
        from (select * from nearby.dogs where id = any(array(${keptOutIds})) offset 0) entry
        where ${isOfBreed(shape, sql`any(${breeds})`)} and ${passesFilters(shape)}
      ) counts
      group by cell having sum(count) > 0
    ) counted`;
}
