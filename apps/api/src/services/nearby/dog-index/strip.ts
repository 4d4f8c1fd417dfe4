import type { Cell } from '@dos/core/places/grid';
import { sql } from 'drizzle-orm';
import { BREED_SLOTS, slotOfBreedCode } from './codes';
import type { Matcher } from './filters';
import { STRIP_CELLS } from './rows';

/** Each column holds one value for every dog in turn. */
const COLUMNS = {
  places: { width: 2, value: sql`int2send((cell % ${sql.raw(String(STRIP_CELLS))})::smallint)` },
  /** Arrives as codes, and is kept as slots. */
  breeds: { width: 4, value: sql`int4send(breed)` },
  traits: { width: 8, value: sql`int8send(traits)` },
  birthDays: { width: 4, value: sql`int4send(birth_date - '1970-01-01'::date)` },
  revisions: { width: 8, value: sql`float8send(revision)` },
  dogIds: { width: 16, value: sql`uuid_send(id)` },
  ownerIds: { width: 16, value: sql`uuid_send(owner_id)` },
};

/** The bytes that one dog takes in the columns before this one, or in all of them. */
function widthBefore(name?: keyof typeof COLUMNS): number {
  const columns = Object.values(COLUMNS);
  const before = name ? columns.slice(0, columns.indexOf(COLUMNS[name])) : columns;
  return before.reduce((sum, { width }) => sum + width, 0);
}

const PLACES = widthBefore('places');
const BREEDS = widthBefore('breeds');
const TRAITS = widthBefore('traits');
const BIRTH_DAYS = widthBefore('birthDays');
const REVISIONS = widthBefore('revisions');
export const DOG_IDS = widthBefore('dogIds');
export const OWNER_IDS = widthBefore('ownerIds');
const DOG_BYTES = widthBefore();

/** `DOG_IDS` or `OWNER_IDS`. */
export type IdColumn = number;

/** The index of each cell's first dog, and one for the end, come before the columns. */
const DIRECTORY_BYTES = 4 * (STRIP_CELLS + 1);
/** With this many dogs, it pays to know which cells have which breeds. */
const CROWD = 200;

/** Aggregates a strip's rows, taken in order of cell and id, column by column. */
export const packedStrip = sql`encode(${sql.join(
  Object.values(COLUMNS).map(({ value }) => sql`string_agg(${value}, '')`),
  sql` || `,
)}, 'base64')`;

export const stripOf = (cell: Cell): number => Math.floor(cell / STRIP_CELLS);

/** Tells most ids apart without spelling them out. */
export const idPrefix = (id: string): number => Number.parseInt(id.slice(0, 7), 16);

/** One dog, as the place where its values are. */
export interface DogInStrip {
  strip: Strip;
  index: number;
}

/** The listed dogs in a strip of cells, packed so that a city takes a few megabytes. */
export class Strip {
  private readonly view: DataView;
  /** By breed slot: a bit for each of the 32 cells that has one. */
  private readonly cellsWithBreed: Int32Array | null;

  constructor(
    private readonly count: number,
    packed: string,
  ) {
    this.view = new DataView(new ArrayBuffer(DIRECTORY_BYTES + count * DOG_BYTES));
    Buffer.from(this.view.buffer).write(packed, DIRECTORY_BYTES, 'base64');
    for (let place = 0, index = 0; place <= STRIP_CELLS; place++) {
      while (index < count && this.placeAt(index) < place) index++;
      this.view.setInt32(4 * place, index);
    }
    for (let at = this.column(BREEDS), end = at + 4 * count; at < end; at += 4) {
      this.view.setInt32(at, slotOfBreedCode(this.view.getInt32(at)));
    }
    this.cellsWithBreed = count < CROWD ? null : this.mapBreeds();
  }

  private mapBreeds(): Int32Array {
    const cells = new Int32Array(BREED_SLOTS);
    for (let index = 0; index < this.count; index++) {
      const slot = this.view.getInt32(this.column(BREEDS) + 4 * index);
      cells[slot] = (cells[slot] ?? 0) | (1 << this.placeAt(index));
    }
    return cells;
  }

  get byteLength(): number {
    return this.view.byteLength + (this.cellsWithBreed?.byteLength ?? 0);
  }

  /** A cell's dogs have the indexes from its start up to its end, in order of id. */
  startOf(cell: Cell): number {
    return this.view.getInt32(4 * (cell % STRIP_CELLS));
  }

  endOf(cell: Cell): number {
    return this.view.getInt32(4 * (cell % STRIP_CELLS) + 4);
  }

  /** False rules the cell out without a look at its dogs. */
  mayHaveMatch(cell: Cell, { breeds }: Matcher): boolean {
    const { cellsWithBreed } = this;
    if (!cellsWithBreed || breeds.length === 0) return this.startOf(cell) < this.endOf(cell);
    for (const slot of breeds) {
      if ((cellsWithBreed[slot] ?? 0) & (1 << (cell % STRIP_CELLS))) return true;
    }
    return false;
  }

  private column(bytesBefore: number): number {
    return DIRECTORY_BYTES + bytesBefore * this.count;
  }

  /** Which of the strip's cells the dog is in. */
  private placeAt(index: number): number {
    return this.view.getUint16(this.column(PLACES) + 2 * index);
  }

  revisionAt(index: number): number {
    return this.view.getFloat64(this.column(REVISIONS) + 8 * index);
  }

  idPrefixAt(ids: IdColumn, index: number): number {
    return this.view.getUint32(this.column(ids) + 16 * index) >>> 4;
  }

  /** The id without its dashes, which PostgreSQL reads as well. */
  hexAt(ids: IdColumn, index: number): string {
    return Buffer.from(this.view.buffer, this.column(ids) + 16 * index, 16).toString('hex');
  }

  idAt(ids: IdColumn, index: number): string {
    const hex = this.hexAt(ids, index);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  /** The index of the cell's first dog whose id sorts after this one. */
  indexAfter(cell: Cell, id: string): number {
    let [low, high] = [this.startOf(cell), this.endOf(cell)];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.idAt(DOG_IDS, middle) <= id) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The index of the first match from `from` on, or `end` if there is none before it. */
  nextMatch(matcher: Matcher, from: number, end: number): number {
    if (matcher.allowsAll) return from;
    const { view } = this;
    const { breedTable } = matcher;
    const breeds = this.column(BREEDS);
    const traits = this.column(TRAITS);
    const birthDays = this.column(BIRTH_DAYS);
    for (let index = from; index < end; index++) {
      if (
        breedTable[view.getInt32(breeds + 4 * index)] === 1 &&
        matcher.allowsTraits(
          view.getInt32(traits + 8 * index),
          view.getInt32(traits + 8 * index + 4),
        ) &&
        matcher.allowsBirthDay(view.getInt32(birthDays + 4 * index))
      ) {
        return index;
      }
    }
    return end;
  }
}
