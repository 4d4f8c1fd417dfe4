import type { Strip } from './strip';

/** Tells most ids apart without spelling them out. */
export const idPrefixAt = (strip: Strip, field: number, index: number): number =>
  strip.wordAt(field, index) >>> 4;

/** Ids to hold against every dog in a city, so two cheap tests come before the exact one. */
export class IdList {
  private readonly byPrefix = new Map<number, string[]>();
  private readonly bitmap: number = 0;

  /** `field` is where a record has the id: the dog's own, or its owner's. */
  constructor(
    private readonly field: number,
    ids: readonly string[],
  ) {
    for (const id of ids) {
      const prefix = Number.parseInt(id.slice(0, 7), 16);
      const alike = this.byPrefix.get(prefix);
      if (alike) alike.push(id);
      else this.byPrefix.set(prefix, [id]);
      this.bitmap |= 1 << (prefix % 32);
    }
  }

  has(strip: Strip, index: number): boolean {
    if (this.bitmap === 0) return false;
    const prefix = idPrefixAt(strip, this.field, index);
    if (!(this.bitmap & (1 << (prefix % 32)))) return false;
    return this.byPrefix.get(prefix)?.includes(strip.idAt(this.field, index)) ?? false;
  }
}
