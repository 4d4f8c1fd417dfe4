import type { CalendarDate } from '@dos/core/calendar';
import { factsOf, isKind, type FitDog } from '@dos/core/dogs/facts';
import { RANK_STEPS } from '@dos/core/dogs/fit';
import { REASONS, SAFETY_CAUTIONS, TASTE_CAUTIONS, TOPICS } from '@dos/core/dogs/fit-rules';
import { dayOf, type Day } from './days';
import { KIND_BYTES, bitOfKind, kindsIn } from './kinds';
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

/** For each byte of another dog's kinds, the hints that each of its 256 values earns with this dog. */
function hintTable(ownDog: FitDog, today: CalendarDate): Int32Array {
  const facts = factsOf(ownDog, today);
  const table = new Int32Array(256 * KIND_BYTES);
  for (const { ours, theirBit, hint } of RULES) {
    const at = 256 * (theirBit >> 3) + (1 << (theirBit & 7));
    if (isKind(facts, ours)) table[at] = (table[at] as number) | hint;
  }
  for (let at = 0; at < table.length; at++) {
    const lowestBit = at & -at & 0xff;
    table[at] = (table[at - lowestBit] as number) | (table[(at & ~0xff) + lowestBit] as number);
  }
  return table;
}

/** Core's `fitRank`, from the same rules, in a few nanoseconds a dog. */
export class Ranker {
  /** No dog ranks better than this. */
  readonly best: number;
  private readonly tables: Int32Array[];
  private readonly day: Day;
  private strip: Strip | undefined;
  private kinds: Uint8Array = new Uint8Array();

  constructor(ownDogs: readonly FitDog[], today: CalendarDate) {
    this.tables = ownDogs.map((dog) => hintTable(dog, today));
    this.day = dayOf(today);
    this.best = this.rankOf(new Uint8Array(KIND_BYTES).fill(0xff), 0, ALL_TOPICS << (2 * WIDTH));
  }

  rankAt(strip: Strip, index: number): number {
    if (strip !== this.strip) [this.strip, this.kinds] = [strip, kindsIn(strip, this.day)];
    return this.rankOf(this.kinds, index * KIND_BYTES, -1);
  }

  /** Only the `heeded` hints count. */
  private rankOf(kinds: Uint8Array, start: number, heeded: number): number {
    const { tables } = this;
    let [dangers, cautions, reasons] = [0, 0, 0];
    for (let dog = 0; dog < tables.length; dog++) {
      const table = tables[dog] as Int32Array;
      let hints = 0;
      for (let byte = 0; byte < KIND_BYTES; byte++) {
        hints |= table[(byte << 8) | (kinds[start + byte] as number)] as number;
      }
      hints &= heeded;
      const dangerous = hints & ALL_TOPICS;
      const cautioned = (hints >> WIDTH) & ALL_TOPICS;
      dangers += TOPIC_COUNTS[dangerous] as number;
      cautions += TOPIC_COUNTS[cautioned & ~dangerous] as number;
      reasons += TOPIC_COUNTS[(hints >> (2 * WIDTH)) & ~cautioned] as number;
    }
    // 1 without a danger and 0 with one. A branch here would often be guessed wrong.
    const isSafe = Math.clz32(dangers) >> 5;
    return (
      dangers * RANK_STEPS.danger +
      cautions * RANK_STEPS.caution +
      ((isSafe * reasons * RANK_STEPS.reason) | 0)
    );
  }
}
