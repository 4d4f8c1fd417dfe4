import { sql, type SQL } from 'drizzle-orm';
import { opaqueParameter } from '../../../db/database';
import { STRIP_CELLS } from './rows';
import type { Source } from './source';
import { Strip, packedStrip } from './strip';

/** By number. One without dogs may be left out. */
export type Strips = Map<number, Strip>;

const WIDTH = sql.raw(String(STRIP_CELLS));

/** Each strip that has dogs as its number, its count and its bytes, with commas between strips. */
const packed = (numbers: SQL, rows: SQL): SQL<string | null> => sql`(
  select string_agg(concat_ws(' ', number, count, packed), ',')
  from unnest(${numbers}) number, lateral (
    select count(*), ${packedStrip} as packed from (
      select record, revision, name from ${rows} listed
      where cell >= number * ${WIDTH} and cell < (number + 1) * ${WIDTH} order by cell, id) dogs
  ) strip
  where count > 0)`;

const wholeStrips = (rows: SQL): SQL<string | null> =>
  packed(opaqueParameter('numbers', 'int[]'), rows);

/** "offset 0" makes it one lookup for each dog, whatever the statistics say. */
const stripsOfDogs = (rows: SQL): SQL<string | null> => sql`(
  with chosen as materialized (
    select listed.* from unnest(${opaqueParameter('ids', 'uuid[]')}) asked (id), lateral (
      select id, cell, record, revision, name from ${rows} listed where id = asked.id offset 0
    ) listed)
  select ${packed(sql`array(select distinct cell / ${WIDTH} from chosen)`, sql`chosen`)})`;

export type Census = [number: number, dogs: number][];

const census = (rows: SQL): SQL<Census> => sql`to_json(array(
  select json_build_array(cell / ${WIDTH}, count(*)) from ${rows} listed
  group by cell / ${WIDTH} order by count(*) desc))`;

function unpack(text: string | null): Strips {
  const strips: Strips = new Map();
  for (const entry of text?.split(',') ?? []) {
    const [number, count, records = '', names = ''] = entry.split(' ');
    strips.set(Number(number), Strip.unpack(Number(count), records, names));
  }
  return strips;
}

export class StripReader {
  readonly strips: (numbers: number[]) => Promise<Strips>;
  /** Strips that hold only these dogs, as far as they are listed. */
  readonly dogs: (ids: string[]) => Promise<Strips>;
  /** Every strip that has dogs, fullest first. */
  readonly census: () => Promise<Census>;

  constructor(source: Source) {
    const readStrips = source.prepare('nearby_strips', wholeStrips);
    const readDogs = source.prepare('nearby_dogs', stripsOfDogs);
    const readCensus = source.prepare('nearby_census', census);
    this.strips = (numbers) => readStrips({ numbers }).then(unpack);
    this.dogs = (ids) => readDogs({ ids }).then(unpack);
    this.census = () => readCensus({});
  }
}
