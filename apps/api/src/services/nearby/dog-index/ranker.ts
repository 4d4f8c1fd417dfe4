import type { CalendarDate } from '@dos/core/calendar';
import { factsOf, isKind, type FitDog } from '@dos/core/dogs/facts';
import { RANK_STEPS } from '@dos/core/dogs/fit';
import { REASONS, SAFETY_CAUTIONS, TASTE_CAUTIONS, TOPICS } from '@dos/core/dogs/fit-rules';
import { dayOf, type Day } from './days';
import { KIND_BYTES, bitOfKind, kindsIn } from './kinds';
import type { Order } from './search';
import type { Strip } from './strip';

// A pairing's hints are one word: a bit for each topic with a danger, then for each with a caution
// of taste, then for each with a reason.

const WIDTH = TOPICS.length;
const ALL_TOPICS = (1 << WIDTH) - 1;

const RULES = [SAFETY_CAUTIONS, TASTE_CAUTIONS, REASONS].flatMap((rules, level) =>
  rules.map(({ topic, theirs, ours }) => ({
    ours,
    theirBit: bitOfKind(theirs),
    hint: 1 << (level * WIDTH + TOPICS.indexOf(topic)),
  })),
);

const TOPIC_COUNTS = Uint8Array.from(
  { length: ALL_TOPICS + 1 },
  (_, topics) => topics.toString(2).replaceAll('0', '').length,
);

const placeOfKind = (bit: number): number => 256 * (bit >> 3) + (1 << (bit & 7));

/** For each byte of another dog's kinds, the hints that each of its 256 values earns with this dog. */
function hintTable(ownDog: FitDog, today: CalendarDate): Int32Array {
  const facts = factsOf(ownDog, today);
  const table = new Int32Array(256 * KIND_BYTES);
  for (const { ours, theirBit, hint } of RULES) {
    const at = placeOfKind(theirBit);
    if (isKind(facts, ours)) table[at] = (table[at] as number) | hint;
  }
  for (let at = 0; at < table.length; at++) {
    const lowestBit = at & -at & 0xff;
    table[at] = (table[at - lowestBit] as number) | (table[(at & ~0xff) + lowestBit] as number);
  }
  return table;
}

/** The kinds that earn any of these hints from any of the tables, as a low and a high word. */
function kindsEarning(tables: Int32Array[], hints: number): [low: number, high: number] {
  const words: [number, number] = [0, 0];
  for (const table of tables) {
    for (let bit = 0; bit < 8 * KIND_BYTES; bit++) {
      if ((table[placeOfKind(bit)] as number) & hints) words[bit < 32 ? 0 : 1] |= 1 << (bit % 32);
    }
  }
  return words;
}

function rankOf(tables: Int32Array[], low: number, high: number, heeded = -1): number {
  let dangers = 0;
  let cautions = 0;
  let reasons = 0;
  for (let dog = 0; dog < tables.length; dog++) {
    const table = tables[dog] as Int32Array;
    const hints =
      heeded &
      ((table[low & 0xff] as number) |
        (table[0x100 | ((low >> 8) & 0xff)] as number) |
        (table[0x200 | ((low >> 16) & 0xff)] as number) |
        (table[0x300 | (low >>> 24)] as number) |
        (table[0x400 | (high & 0xff)] as number) |
        (table[0x500 | ((high >> 8) & 0xff)] as number) |
        (table[0x600 | ((high >> 16) & 0xff)] as number) |
        (table[0x700 | (high >>> 24)] as number));
    const dangerous = hints & ALL_TOPICS;
    const cautioned = (hints >> WIDTH) & ALL_TOPICS;
    dangers += TOPIC_COUNTS[dangerous] as number;
    cautions += TOPIC_COUNTS[cautioned & ~dangerous] as number;
    reasons += TOPIC_COUNTS[(hints >> (2 * WIDTH)) & ~cautioned] as number;
  }
  const praise = dangers > 0 ? 0 : (reasons * RANK_STEPS.reason) | 0;
  return dangers * RANK_STEPS.danger + cautions * RANK_STEPS.caution + praise;
}

/** Core's `fitRank`, from the same rules, in a few nanoseconds a dog. */
export class Ranker implements Order {
  readonly best: number;
  readonly worst = Infinity;
  private readonly tables: Int32Array[];
  private readonly dangerous: [number, number];
  private readonly cautioned: [number, number];
  private readonly day: Day;
  private strip: Strip | undefined;
  private kinds: Int32Array = new Int32Array();

  constructor(ownDogs: readonly FitDog[], today: CalendarDate) {
    this.tables = ownDogs.map((dog) => hintTable(dog, today));
    this.dangerous = kindsEarning(this.tables, ALL_TOPICS);
    this.cautioned = kindsEarning(this.tables, ALL_TOPICS | (ALL_TOPICS << WIDTH));
    this.day = dayOf(today);
    this.best = rankOf(this.tables, -1, -1, ALL_TOPICS << (2 * WIDTH));
  }

  scoreAt(strip: Strip, index: number): number {
    const kinds = this.kindsIn(strip);
    return rankOf(this.tables, kinds[2 * index] as number, kinds[2 * index + 1] as number);
  }

  next(strip: Strip, from: number, end: number, floor: number, ceiling: number): number {
    const { tables } = this;
    const kinds = this.kindsIn(strip);
    const [lowBarred, highBarred] = this.barredUnder(ceiling);
    for (let index = from; index < end; index++) {
      const low = kinds[2 * index] as number;
      const high = kinds[2 * index + 1] as number;
      if ((low & lowBarred) | (high & highBarred)) continue;
      const rank = rankOf(tables, low, high);
      if (rank < ceiling && rank >= floor) return index;
    }
    return end;
  }

  /** The kinds that cannot rank under the ceiling, which rules most dogs out at a glance. */
  private barredUnder(ceiling: number): [number, number] {
    if (ceiling <= 1) return this.cautioned;
    return ceiling <= RANK_STEPS.danger ? this.dangerous : [0, 0];
  }

  private kindsIn(strip: Strip): Int32Array {
    if (strip !== this.strip) this.kinds = kindsIn(strip, this.day);
    this.strip = strip;
    return this.kinds;
  }
}
