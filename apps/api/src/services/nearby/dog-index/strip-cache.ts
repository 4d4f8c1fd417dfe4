import type { Cell } from '@dos/core/places/grid';
import { LRUCache } from 'lru-cache';
import type { Change } from './changes';
import { IdList } from './id-list';
import { KIND_BYTES, inheritKinds } from './kinds';
import type { Matcher } from './matcher';
import { AT } from './record';
import { STRIP_CELLS } from './rows';
import type { Source } from './source';
import { Strip, stripOf } from './strip';
import { StripReader, type Strips } from './strip-reader';

const MAX_BYTES = 135_000_000;
/** What keeping a strip costs beyond its own bytes. */
const OVERHEAD_BYTES = 400;
/** About as many as fit in `MAX_BYTES`. */
export const MOST_DOGS = 1_000_000;

function patched(former: Strip, changed: IdList, current: Strip): Strip {
  const runs = former.runsAfter(changed, current);
  const strip = Strip.join(runs);
  inheritKinds(strip, former, runs);
  return strip;
}

/** The strips that are in use, by number. */
export class StripCache {
  private readonly kept = new LRUCache<number, Strip>({
    maxSize: MAX_BYTES,
    sizeCalculation: (strip) => strip.byteLength + strip.count * KIND_BYTES + OVERHEAD_BYTES,
  });
  /** A strip's latest load. An earlier one may be out of date, so it is not kept when it ends. */
  private readonly loading = new Map<number, Promise<Strips>>();
  readonly reader: StripReader;

  constructor(source: Source) {
    this.reader = new StripReader(source);
  }

  /** Reads the changed dogs again, and only them. A search that needs their strips waits for it. */
  apply(changes: Change[]): void {
    for (const [number, dogId] of changes) {
      if (dogId !== null) continue;
      this.kept.delete(number);
      this.loading.delete(number);
    }
    const held = changes.filter(([number]) => this.kept.has(number) || this.loading.has(number));
    if (held.length === 0) return;

    const numbers = [...new Set(held.map(([number]) => number))];
    const ids = [...new Set(held.flatMap(([, dogId]) => dogId ?? []))];
    const patching = Promise.all([this.read(numbers), this.reader.dogs(ids)]).then(
      ([former, current]): Strips => {
        const changed = new IdList(AT.id, ids);
        const patch = ([number, strip]: [number, Strip]): [number, Strip] => [
          number,
          patched(strip, changed, current.get(number) ?? Strip.EMPTY),
        ];
        return new Map([...former].map(patch));
      },
    );
    for (const number of numbers) this.kept.delete(number);
    this.keepWhenLoaded(numbers, patching);
  }

  clear(): void {
    this.kept.clear();
    this.loading.clear();
  }

  /**
   * Visits the cells from `first` on that may have a match, in order, until a visit returns true.
   * The first strip that is missing is loaded with all the others that may yet be needed.
   */
  async walk(
    cells: Cell[],
    first: number,
    { breeds }: Matcher,
    visit: (strip: Strip, cell: Cell, place: number) => boolean,
  ): Promise<void> {
    let loaded: Strips | undefined;
    const held = new Map<number, { strip: Strip; likelyCells: number }>();
    for (let place = first; place < cells.length; place++) {
      const cell = cells[place] as Cell;
      const number = stripOf(cell);
      let entry = held.get(number);
      if (!entry) {
        let strip = loaded?.get(number) ?? this.kept.get(number);
        if (!strip) {
          loaded = await this.read([...new Set(cells.slice(place).map(stripOf))]);
          strip = loaded.get(number) as Strip;
        }
        held.set(number, (entry = { strip, likelyCells: strip.cellsWith(breeds) }));
      }
      const isLikely = entry.likelyCells & (1 << (cell - number * STRIP_CELLS));
      if (isLikely && visit(entry.strip, cell, place)) return;
    }
  }

  /** Takes what is kept or loading at the moment of the call, and loads the rest. */
  async read(numbers: number[]): Promise<Strips> {
    const missing = numbers.filter((number) => !this.kept.has(number) && !this.loading.has(number));
    if (missing.length > 0) this.keepWhenLoaded(missing, this.reader.strips(missing));
    const entries = numbers.map(async (number) => {
      const strip = this.kept.get(number) ?? (await this.loading.get(number))?.get(number);
      return [number, strip ?? Strip.EMPTY] as const;
    });
    return new Map(await Promise.all(entries));
  }

  private keepWhenLoaded(numbers: number[], load: Promise<Strips>): void {
    for (const number of numbers) this.loading.set(number, load);
    const settle = (strips: Strips | null): void => {
      for (const number of numbers.filter((other) => this.loading.get(other) === load)) {
        this.loading.delete(number);
        if (strips) this.kept.set(number, strips.get(number) ?? Strip.EMPTY);
      }
    };
    // A search that waits for a failed load gets its error, and the next one loads the strips anew.
    load.then(settle, () => settle(null));
  }
}
