import type { Cell } from '@dos/core/places/grid';
import { sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { opaqueParameter } from '../../../db/database';
import type { Matcher } from './filters';
import { STRIP_CELLS } from './rows';
import type { Source } from './source';
import { Strip, packedStrip, stripOf } from './strip';

const MAX_BYTES = 46_000_000;
/** What keeping a strip costs beyond its own bytes. */
const OVERHEAD_BYTES = 300;
const EMPTY = new Strip(0, '');

type Strips = Map<number, Strip>;

const WIDTH = sql.raw(String(STRIP_CELLS));

/** Each strip that has dogs as its number, its count and its bytes, with commas between strips. */
const occupiedStrips = (rows: SQL): SQL<string | null> => sql`(
  select string_agg(concat_ws(' ', number, count, packed), ',')
  from unnest(${opaqueParameter('numbers', 'int[]')}) number, lateral (
    select count(*), ${packedStrip} as packed from (
      select * from ${rows} listed
      where cell >= number * ${WIDTH} and cell < (number + 1) * ${WIDTH} order by cell, id) dogs
  ) strip
  where count > 0)`;

function unpack(text: string | null): Strips {
  const strips: Strips = new Map();
  for (const entry of text?.split(',') ?? []) {
    const [number, count, packed = ''] = entry.split(' ');
    strips.set(Number(number), new Strip(Number(count), packed));
  }
  return strips;
}

/** The strips that are in use, by number. */
export class StripCache {
  private readonly kept = new LRUCache<number, Strip>({
    maxSize: MAX_BYTES,
    sizeCalculation: (strip) => strip.byteLength + OVERHEAD_BYTES,
  });
  /** A load that was under way when its strip changed may be out of date, so it is not kept. */
  private readonly loading = new Map<number, Promise<Strips>>();
  private readonly readStrips: (parameters: { numbers: number[] }) => Promise<string | null>;

  constructor(source: Source) {
    this.readStrips = source.prepare('nearby_strips', occupiedStrips);
  }

  forget(numbers: number[]): void {
    for (const number of numbers) {
      this.kept.delete(number);
      this.loading.delete(number);
    }
  }

  clear(): void {
    this.kept.clear();
    this.loading.clear();
  }

  /**
   * Visits the cells that may have a match, in order, until `isDone` says so. The first strip that
   * is missing is loaded with all the others that may yet be needed.
   */
  async walk(
    cells: Cell[],
    matcher: Matcher,
    visit: (strip: Strip, cell: Cell) => void,
    isDone: () => boolean = () => false,
  ): Promise<void> {
    let held: Strips = new Map();
    for (let place = 0; place < cells.length && !isDone(); place++) {
      const cell = cells[place] as Cell;
      const number = stripOf(cell);
      let strip = held.get(number) ?? this.kept.get(number);
      if (strip) held.set(number, strip);
      else {
        held = await this.read(new Set(cells.slice(place).map(stripOf)));
        strip = held.get(number) as Strip;
      }
      if (strip.mayHaveMatch(cell, matcher)) visit(strip, cell);
    }
  }

  private async read(numbers: Set<number>): Promise<Strips> {
    const missing = [...numbers].filter(
      (number) => !this.kept.has(number) && !this.loading.has(number),
    );
    if (missing.length > 0) this.startLoading(missing);
    const entries = [...numbers].map(async (number) => {
      const strip = this.kept.get(number) ?? (await this.loading.get(number))?.get(number);
      return [number, strip ?? EMPTY] as const;
    });
    return new Map(await Promise.all(entries));
  }

  private startLoading(numbers: number[]): void {
    const stillWanted = (): number[] =>
      numbers.filter((number) => this.loading.get(number) === load);
    const load: Promise<Strips> = this.readStrips({ numbers })
      .then((text) => {
        const strips = unpack(text);
        for (const number of stillWanted()) this.kept.set(number, strips.get(number) ?? EMPTY);
        return strips;
      })
      .finally(() => stillWanted().forEach((number) => this.loading.delete(number)));
    for (const number of numbers) this.loading.set(number, load);
  }
}
