import type { DogFilters } from '@dos/core/api/nearby';
import { utcToday, type CalendarDate } from '@dos/core/calendar';
import { AGE_BANDS, SIZES } from '@dos/core/dogs/traits';
import { limits } from '@dos/core/limits';
import { foldName } from '@dos/core/nearby/names';
import { millisecondsInDay } from 'date-fns/constants';
import { BREED_SLOTS, slotOfBreed, traitMask, type Trait, type TraitMask } from './codes';
import { dayOf, type Day } from './days';
import { Ranker } from './ranker';
import { AT } from './record';
import type { KeepsOut, Relations } from './relations';
import type { Strip } from './strip';

/** A matching dog has every `required` trait, no `forbidden` one, and one from each of `choices`. */
export function traitsAsked(
  { size, sex, temperament, anyTag, avoidTag, walkTime }: DogFilters,
  extra: Trait[] = [],
): { required: Trait[]; forbidden: Trait[]; choices: Trait[][] } {
  const otherSizes = size.length > 0 ? SIZES.filter((other) => !size.includes(other)) : [];
  return {
    required: [...(sex ? [sex] : []), ...temperament, ...extra],
    forbidden: [...otherSizes, ...avoidTag],
    choices: [anyTag, walkTime].filter(({ length }) => length > 0),
  };
}

/** Core's `passesFilters` and who may be seen, in a form that is quick to hold against a city. */
export class Matcher {
  /** The slots asked for. Empty allows any. */
  readonly breeds: number[];
  /** By slot: 1 where the breed is allowed. */
  private readonly breedTable: Uint8Array | null = null;
  private readonly required: TraitMask;
  private readonly forbidden: TraitMask;
  private readonly choices: TraitMask[];
  /** A bit for each allowed place in `AGE_BANDS`. Zero allows any. */
  private readonly ageBands: number;
  private readonly name: string;
  /** An owner who was last here on or before this day is not shown. */
  private readonly unusedSince: number;
  private readonly today: CalendarDate;
  private readonly day: Day;
  private readonly keepsOut: KeepsOut;
  private readonly suits: boolean;
  private readonly ownDogs: ConstructorParameters<typeof Ranker>[0];
  private madeRanker: Ranker | undefined;

  constructor(filters: DogFilters, relations: Relations, now: Date, extraTraits?: Trait[]) {
    this.breeds = [...new Set(filters.breed)].map(slotOfBreed);
    if (this.breeds.length > 0) {
      this.breedTable = new Uint8Array(BREED_SLOTS);
      for (const slot of this.breeds) this.breedTable[slot] = 1;
    }
    const { required, forbidden, choices } = traitsAsked(filters, extraTraits);
    this.required = traitMask(required);
    this.forbidden = traitMask(forbidden);
    this.choices = choices.map(traitMask);
    this.ageBands = filters.ageBand.reduce(
      (bits, band) => bits | (1 << AGE_BANDS.indexOf(band)),
      0,
    );
    this.name = filters.q ? foldName(filters.q) : '';
    this.unusedSince = Math.floor(now.getTime() / millisecondsInDay) - limits.unusedAccountDays;
    this.today = filters.today ?? utcToday(now);
    this.day = dayOf(this.today);
    this.keepsOut = relations.keepingOut(filters);
    this.suits = filters.suits ?? false;
    this.ownDogs = relations.ownDogs(filters.forDog);
  }

  /** Made only for a search that asks about fit. */
  get ranker(): Ranker {
    return (this.madeRanker ??= new Ranker(this.ownDogs, this.today));
  }

  /** The index of the first match from `from` on, or `end` if there is none before it. */
  next(strip: Strip, from: number, end: number): number {
    const { name, breedTable } = this;
    for (let index = from; index < end;) {
      // The quick scans take turns until they agree on a dog.
      const ofBreed = breedTable ? strip.nextOfBreed(breedTable, index, end) : index;
      index = name ? strip.nextNamed(name, ofBreed, end) : ofBreed;
      if (index !== ofBreed || index === end) continue;
      if (this.allows(strip, index)) return index;
      index++;
    }
    return end;
  }

  /** All but the breed and the name. */
  private allows(strip: Strip, index: number): boolean {
    const { required, forbidden, ageBands } = this;
    const high = strip.wordAt(AT.traits, index);
    const low = strip.wordAt(AT.traits + 1, index);
    if ((~high & required.high) | (~low & required.low)) return false;
    if ((high & forbidden.high) | (low & forbidden.low)) return false;
    for (const choice of this.choices) {
      if (!((high & choice.high) | (low & choice.low))) return false;
    }
    if (ageBands && !(ageBands & (1 << this.day.ageBandOf(strip.wordAt(AT.birthDate, index))))) {
      return false;
    }
    if (strip.wordAt(AT.lastUsedOn, index) <= this.unusedSince) return false;
    if (this.suits && this.ranker.scoreAt(strip, index) > 0) return false;
    return !this.keepsOut(strip, index);
  }
}
