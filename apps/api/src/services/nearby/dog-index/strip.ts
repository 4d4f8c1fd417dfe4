import { foldName } from '@dos/core/nearby/names';
import type { Cell } from '@dos/core/places/grid';
import { sql } from 'drizzle-orm';
import { BREED_SLOTS, MIXED_SLOT, SLOT_BITS, slotOfBreedCode, traitMask } from './codes';
import type { IdList } from './id-list';
import { AT, RECORD_WORDS, recordWithRevision } from './record';
import { STRIP_CELLS } from './rows';

/** With this many dogs, it pays to know which cells have which breeds. */
const CROWD = 200;
const SLOT_MASK = 2 ** SLOT_BITS - 1;
const MIX = traitMask(['mix']);
/** No text in PostgreSQL holds it. */
const END_OF_NAME = '\0';
const idBytes = Buffer.alloc(16);

/** Aggregates a strip's rows, taken in order of cell and id: the records, a space, and the names. */
export const packedStrip = sql`encode(string_agg(${recordWithRevision}, ''), 'base64') || ' '
  || encode(string_agg(convert_to(name, 'UTF8'), decode('00', 'hex')), 'base64')`;

export const stripOf = (cell: Cell): number => Math.floor(cell / STRIP_CELLS);

/** One dog, as the place where its values are. */
export interface DogInStrip {
  strip: Strip;
  index: number;
}

/** Dogs that follow each other in a strip. */
export type Run = [strip: Strip, from: number, to: number];

/** The first index that passes a test which all later ones pass too, or else `end`. */
function firstWhere(start: number, end: number, passes: (index: number) => boolean): number {
  let [low, high] = [start, end];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * The listed dogs in a strip of cells, packed so that a city takes a few megabytes. It never
 * changes, so a search can hold it while the dogs do.
 */
export class Strip {
  /** The records, and then what is worked out from them. */
  private readonly words: Int32Array;
  /** Where in `words` each cell has the index of its first dog. */
  private readonly cellStarts: number;
  /** Where each dog has the start of its name. */
  private readonly nameStarts: number;
  /** Where each dog has the slots of its breed, its second breed and, for a mix, "mixed". */
  private readonly breeds: number;
  /** A bit for each of the 32 cells that has a dog. */
  private readonly occupiedCells: number = 0;
  /** The same, by breed slot. */
  private readonly cellsWithBreed: Int32Array | null;

  private constructor(
    readonly count: number,
    /** Folded for search, each followed by `END_OF_NAME`. */
    private readonly names: string,
    /** Writes the records, the names' starts and the breeds. */
    fill: (strip: Strip) => void,
  ) {
    this.cellStarts = count * RECORD_WORDS;
    this.nameStarts = this.cellStarts + STRIP_CELLS + 1;
    this.breeds = this.nameStarts + count + 1;
    this.words = new Int32Array(this.breeds + count);
    fill(this);
    for (let place = 0, start = 0; place < STRIP_CELLS; place++) {
      const end = firstWhere(start, count, (index) => this.cellAt(index) % STRIP_CELLS > place);
      if (end > start) this.occupiedCells |= 1 << place;
      this.words[this.cellStarts + place + 1] = start = end;
    }
    this.cellsWithBreed = count < CROWD ? null : this.mapBreeds();
  }

  static readonly EMPTY = new Strip(0, '', () => undefined);

  /** From the two halves of `packedStrip`. */
  static unpack(count: number, records: string, names: string): Strip {
    const folded = foldName(Buffer.from(names, 'base64').toString() + END_OF_NAME);
    return new Strip(count, folded, (strip) => {
      const { words, nameStarts, breeds } = strip;
      const bytes = Buffer.from(words.buffer, 0, 4 * count * RECORD_WORDS);
      bytes.write(records, 'base64');
      bytes.swap32();
      for (let index = 0, start = 0; index < count; index++) {
        words[nameStarts + index + 1] = start = folded.indexOf(END_OF_NAME, start) + 1;
        words[breeds + index] = strip.breedSlotsAt(index);
      }
    });
  }

  /** An edit to one dog joins thousands, so this copies what was worked out for them. */
  static join(runs: Run[]): Strip {
    const count = runs.reduce((sum, [, from, to]) => sum + to - from, 0);
    const names = runs.map(([strip, from, to]) => strip.namesOf(from, to)).join('');
    return new Strip(count, names, ({ words, nameStarts, breeds }) => {
      let at = 0;
      for (const [strip, from, to] of runs) {
        words.set(strip.words.subarray(from * RECORD_WORDS, to * RECORD_WORDS), at * RECORD_WORDS);
        words.set(strip.words.subarray(strip.breeds + from, strip.breeds + to), breeds + at);
        const shift = (words[nameStarts + at] as number) - strip.nameStart(from);
        for (let index = from; index < to; index++) {
          words[nameStarts + ++at] = strip.nameStart(index + 1) + shift;
        }
      }
    });
  }

  /** Its dogs without the changed ones, and with `current`: those of them that are here now. */
  runsAfter(changed: IdList, current: Strip): Run[] {
    const places = Array.from({ length: current.count }, (_, index) =>
      this.indexAfter(current.cellAt(index), current.idAt(AT.id, index)),
    );
    const runs: Run[] = [];
    for (let index = 0, from = 0, next = 0; index <= this.count; index++) {
      const isLeftOut = index === this.count || changed.has(this, index);
      if (!isLeftOut && places[next] !== index) continue;
      runs.push([this, from, index]);
      for (; places[next] === index; next++) runs.push([current, next, next + 1]);
      from = isLeftOut ? index + 1 : index;
    }
    return runs;
  }

  private breedSlotsAt(index: number): number {
    const isMix =
      (this.wordAt(AT.traits, index) & MIX.high) | (this.wordAt(AT.traits + 1, index) & MIX.low);
    return (
      slotOfBreedCode(this.wordAt(AT.breed, index)) |
      (slotOfBreedCode(this.wordAt(AT.secondBreed, index)) << SLOT_BITS) |
      (isMix ? MIXED_SLOT << (2 * SLOT_BITS) : 0)
    );
  }

  private mapBreeds(): Int32Array {
    const cells = new Int32Array(BREED_SLOTS);
    const { words, breeds } = this;
    for (let place = 0; place < STRIP_CELLS; place++) {
      for (let index = this.startOf(place), end = this.endOf(place); index < end; index++) {
        for (let slots = words[breeds + index] as number; slots > 0; slots >>= SLOT_BITS) {
          cells[slots & SLOT_MASK] = (cells[slots & SLOT_MASK] as number) | (1 << place);
        }
      }
    }
    return cells;
  }

  get byteLength(): number {
    return this.words.byteLength + this.names.length + (this.cellsWithBreed?.byteLength ?? 0);
  }

  /** A cell's dogs have the indexes from its start up to its end, in order of id. */
  startOf(cell: Cell): number {
    return this.words[this.cellStarts + (cell % STRIP_CELLS)] as number;
  }

  endOf(cell: Cell): number {
    return this.words[this.cellStarts + (cell % STRIP_CELLS) + 1] as number;
  }

  /** A bit for each cell that may have a dog of these breed slots. No slots allows any breed. */
  cellsWith(slots: readonly number[]): number {
    const { cellsWithBreed } = this;
    if (!cellsWithBreed || slots.length === 0) return this.occupiedCells;
    return slots.reduce((cells, slot) => cells | (cellsWithBreed[slot] as number), 0);
  }

  /** The first index from `from` on with a breed whose slot is set in the table, or else `end`. */
  nextOfBreed(table: Uint8Array, from: number, end: number): number {
    const { words, breeds } = this;
    for (let index = from; index < end; index++) {
      const slots = words[breeds + index] as number;
      const first = table[slots & SLOT_MASK] as number;
      const second = table[(slots >> SLOT_BITS) & SLOT_MASK] as number;
      if (first | second | (table[slots >> (2 * SLOT_BITS)] as number)) return index;
    }
    return end;
  }

  wordAt(field: number, index: number): number {
    return this.words[index * RECORD_WORDS + field] as number;
  }

  /** For a field of two words. */
  numberAt(field: number, index: number): number {
    return this.wordAt(field, index) * 2 ** 32 + (this.wordAt(field + 1, index) >>> 0);
  }

  cellAt(index: number): Cell {
    return this.wordAt(AT.cell, index);
  }

  /** The id without its dashes, which PostgreSQL reads as well. */
  hexAt(field: number, index: number): string {
    for (let word = 0; word < 4; word++) {
      idBytes.writeInt32BE(this.wordAt(field + word, index), 4 * word);
    }
    return idBytes.toString('hex');
  }

  idAt(field: number, index: number): string {
    const hex = this.hexAt(field, index);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  /** The index of the cell's first dog whose id sorts after this one. */
  indexAfter(cell: Cell, id: string): number {
    const isAfter = (index: number): boolean => this.idAt(AT.id, index) > id;
    return firstWhere(this.startOf(cell), this.endOf(cell), isAfter);
  }

  private nameStart(index: number): number {
    return this.words[this.nameStarts + index] as number;
  }

  private namesOf(from: number, to: number): string {
    return this.names.slice(this.nameStart(from), this.nameStart(to));
  }

  /** The first index from `from` on whose name holds the folded text, or else `end`. */
  nextNamed(text: string, from: number, end: number): number {
    const offset = this.namesOf(from, end).indexOf(text);
    if (offset < 0) return end;
    const position = this.nameStart(from) + offset;
    let index = from;
    while (this.nameStart(index + 1) <= position) index++;
    return index;
  }
}
