import { DATED_FACTS, type Fact, type Kind, type LastingFact } from '@dos/core/dogs/facts';
import { REASONS, SAFETY_CAUTIONS, TASTE_CAUTIONS } from '@dos/core/dogs/fit-rules';
import { traitMask } from './codes';
import type { Day } from './days';
import { AT } from './record';
import type { Run, Strip } from './strip';

// Which of the kinds in core's rules each dog is, as a bit for each kind. It is the half of fit that
// does not depend on the viewer, so it is worked out once for a strip and a day.

const keyOf = (kind: Kind): string => JSON.stringify(kind);

export const KINDS = [
  ...new Map(
    [...SAFETY_CAUTIONS, ...TASTE_CAUTIONS, ...REASONS].map(({ theirs }) => [
      keyOf(theirs),
      theirs,
    ]),
  ).values(),
];

/** Two words for each dog, the low one first. */
export const KIND_BYTES = 8;

export const bitOfKind = (kind: Kind): number => KINDS.map(keyOf).indexOf(keyOf(kind));

const datedBit = (fact: Fact): number => {
  const place = (DATED_FACTS as readonly Fact[]).indexOf(fact);
  return place < 0 ? 0 : 1 << place;
};
const IN_SEASON = datedBit('in-season');
const NOT_READY = datedBit('not-ready');

/** Three words for each dog: its traits, and its dated facts. */
function factsIn(strip: Strip, day: Day): Int32Array {
  const facts = new Int32Array(3 * strip.count);
  for (let index = 0; index < strip.count; index++) {
    facts[3 * index] = strip.wordAt(AT.traits, index);
    facts[3 * index + 1] = strip.wordAt(AT.traits + 1, index);
    facts[3 * index + 2] =
      (1 << day.ageBandOf(strip.wordAt(AT.birthDate, index))) |
      (day.number <= strip.wordAt(AT.inSeasonUntil, index) ? IN_SEASON : 0) |
      (day.number < strip.wordAt(AT.meetsDogsFrom, index) ? NOT_READY : 0);
  }
  return facts;
}

/** A dog is not of the kind at `bit` if its having any of these facts equals `failsIfAny`. */
interface Condition {
  bit: number;
  high: number;
  low: number;
  dated: number;
  failsIfAny: number;
}

function toCondition(bit: number, facts: readonly Fact[], failsIfAny: number): Condition {
  const { high, low } = traitMask(facts.filter((fact): fact is LastingFact => !datedBit(fact)));
  const dated = facts.reduce((bits, fact) => bits | datedBit(fact), 0);
  return { bit, high, low, dated, failsIfAny };
}

const CONDITIONS = KINDS.flatMap(({ needs, lacks }, bit) => [
  ...needs.map((anyOf) => toCondition(bit, anyOf, 0)),
  ...(lacks.length > 0 ? [toCondition(bit, lacks, 1)] : []),
]);

function classify(strip: Strip, day: Day): Int32Array {
  const facts = factsIn(strip, day);
  const kinds = new Int32Array(2 * strip.count).fill(-1);
  for (const { bit, high, low, dated, failsIfAny } of CONDITIONS) {
    for (let from = 0, to = bit >> 5; from < facts.length; from += 3, to += 2) {
      const shared =
        ((facts[from] as number) & high) |
        ((facts[from + 1] as number) & low) |
        ((facts[from + 2] as number) & dated);
      // Without a branch, which would be guessed wrong for every other dog.
      const fails = (Math.clz32(shared) >> 5) ^ failsIfAny;
      kinds[to] = (kinds[to] as number) & ~(fails << (bit % 32));
    }
  }
  return kinds;
}

/** Two days are kept, since neighbours can be on either side of midnight. */
const known = new WeakMap<Strip, { day: Day; kinds: Int32Array }[]>();

export function kindsIn(strip: Strip, day: Day): Int32Array {
  const entries = known.get(strip) ?? [];
  const entry = entries.find((other) => other.day.number === day.number);
  if (entry) return entry.kinds;
  const kinds = classify(strip, day);
  known.set(strip, [{ day, kinds }, ...entries.slice(0, 1)]);
  return kinds;
}

/** Hands what is known of `former` on to the strip that was joined from these runs of it. */
export function inheritKinds(strip: Strip, former: Strip, runs: Run[]): void {
  const entries = known.get(former)?.map(({ day }) => {
    const kinds = new Int32Array(2 * strip.count);
    let at = 0;
    for (const [source, from, to] of runs) {
      kinds.set(kindsIn(source, day).subarray(2 * from, 2 * to), at);
      at += 2 * (to - from);
    }
    return { day, kinds };
  });
  if (entries) known.set(strip, entries);
}
