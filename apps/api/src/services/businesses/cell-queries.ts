import type { Category } from '@dos/core/api/businesses/listings';
import { cellAt, cellColumn, cellRow, type Cell } from '@dos/core/places/grid';
import { and, count, eq, gt, sql, type SQL } from 'drizzle-orm';
import { isListedFor, type Business } from '../../access/businesses';
import { onlyRow, opaqueParameter, preparedVariants, type Database } from '../../db/database';
import { businesses } from '../../db/schema/businesses';
import type { CellRun } from './cell-runs';

export const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

export interface ListingScope {
  viewerId: string;
  category: Category | undefined;
  /** In this one cell, only listings past this id count. */
  after: { cell: Cell; id: string };
}

interface Switches {
  hasCategory: boolean;
}

const { placeholder } = sql;

function isInCategory({ hasCategory }: Switches): SQL | undefined {
  return hasCategory ? eq(businesses.category, placeholder('category')) : undefined;
}

const countStatement = preparedVariants('listings_per_cell', (db, switches: Switches, name) => {
  const inRun = db
    .select({ cell: businesses.cell, listings: count().as('listings') })
    .from(businesses)
    .where(and(sql`${businesses.cell} between run.first and run.last`, isInCategory(switches)))
    .groupBy(businesses.cell)
    .as('occupied');
  return db
    .select({
      // One row, because a driver spends far more on a thousand.
      counts: sql<[Cell, number][] | null>`json_agg(array[occupied.cell, occupied.listings])`,
    })
    .from(
      sql`unnest(${placeholder('firsts')}::int[], ${placeholder('lasts')}::int[]) run (first, last)`,
    )
    .crossJoinLateral(inRun)
    .prepare(name);
});

/** Each occupied cell and its count, from the index alone: hidden listings are counted too. */
export async function countListingsPerCell(
  db: Database,
  { category }: ListingScope,
  runs: CellRun[],
): Promise<[Cell, number][]> {
  const rows = await countStatement(db, { hasCategory: category !== undefined }).execute({
    category,
    firsts: runs.map(({ first }) => first),
    lasts: runs.map(({ last }) => last),
  });
  return onlyRow(rows).counts ?? [];
}

const sampleStatement = preparedVariants('listings_nearest', (db, switches: Switches, name) => {
  const side = (isOnSide: SQL, order: SQL): SQL => sql`(
    select cell from ${businesses} where ${and(isOnSide, isInCategory(switches))}
    order by ${order} limit ${opaqueParameter('limit', 'int')})`;
  const runs = ['firsts', 'middles', 'lasts'].map((list) => opaqueParameter(list, 'int[]'));
  return db
    .select({ counts: sql<[Cell, number][] | null>`json_agg(array[cell, listings])` })
    .from(
      sql`(select cell, count(*) listings
        from unnest(${sql.join(runs, sql`, `)}) run (first, middle, last), lateral (
          ${side(sql`cell >= run.middle and cell <= run.last`, sql`cell`)} union all
          ${side(sql`cell >= run.first and cell < run.middle`, sql`cell desc`)}) nearest
        group by cell) occupied`,
    )
    .prepare(name);
});

/** As `countListingsPerCell`, but of each run only `limit` listings on either side of the origin. */
export async function countNearestPerCell(
  db: Database,
  { category }: ListingScope,
  runs: CellRun[],
  { origin, limit }: { origin: Cell; limit: number },
): Promise<[Cell, number][]> {
  const middleOf = ({ first, last }: CellRun): Cell =>
    Math.min(last, Math.max(first, cellAt(cellRow(first), cellColumn(origin))));
  const rows = await sampleStatement(db, { hasCategory: category !== undefined }).execute({
    category,
    firsts: runs.map(({ first }) => first),
    middles: runs.map(middleOf),
    lasts: runs.map(({ last }) => last),
    limit,
  });
  return onlyRow(rows).counts ?? [];
}

const readStatement = preparedVariants('listings_in_cells', (db, switches: Switches, name) => {
  const lastId = sql`case when place.cell = ${placeholder('afterCell')}
    then ${placeholder('afterId')}::uuid else ${BEFORE_EVERY_ID}::uuid end`;
  const inCell = db
    .select()
    .from(businesses)
    .where(
      and(
        eq(businesses.cell, sql`place.cell`),
        gt(businesses.id, lastId),
        isInCategory(switches),
        isListedFor(placeholder('viewerId')),
      ),
    )
    .orderBy(businesses.id)
    .limit(placeholder('limit'))
    .as('listing');
  return db
    .select()
    .from(sql`unnest(${placeholder('cells')}::int[]) with ordinality place (cell, rank)`)
    .crossJoinLateral(inCell)
    .orderBy(sql`place.rank`, inCell.id)
    .limit(placeholder('limit'))
    .prepare(name);
});

/** Reads the cells in the given order, each by id, and stops at `limit` listings. */
export async function readListingsInCells(
  db: Database,
  { viewerId, category, after }: ListingScope,
  cells: Cell[],
  limit: number,
): Promise<Business[]> {
  const rows = await readStatement(db, { hasCategory: category !== undefined }).execute({
    viewerId,
    category,
    afterCell: after.cell,
    afterId: after.id,
    cells,
    limit,
  });
  return rows.map(({ listing }) => listing);
}
