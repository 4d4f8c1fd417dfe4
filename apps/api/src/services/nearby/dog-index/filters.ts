import type { DogFilters } from '@dos/core/api/nearby';
import { fromCalendarDate, toCalendarDate, type CalendarDate } from '@dos/core/calendar';
import { AGE_BAND_YEARS, SIZES, type AgeBand } from '@dos/core/dogs/traits';
import { millisecondsInDay } from 'date-fns/constants';
import { subYears } from 'date-fns/subYears';
import { BREED_SLOTS, slotOfBreed, traitBits, type Trait } from './codes';

/** Of the `examined` trait bits, a matching dog has exactly the `required` ones. */
export function traitMasks(
  { size, sex, temperament }: DogFilters,
  extra: Trait[] = [],
): Record<'examined' | 'required', bigint> {
  const required = traitBits([...(sex ? [sex] : []), ...temperament, ...extra]);
  const otherSizes = size.length > 0 ? SIZES.filter((other) => !size.includes(other)) : [];
  return { required, examined: required | traitBits(otherSizes) };
}

/** The latest birth date of a dog that is this many years old. */
export function lastBirthDate(years: number, today: CalendarDate): CalendarDate {
  return toCalendarDate(subYears(fromCalendarDate(today), years));
}

/** In days since 1970. */
function birthDays(band: AgeBand, today: CalendarDate): Record<'after' | 'until', number> {
  const { from, below } = AGE_BAND_YEARS[band];
  const dayOf = (years: number): number =>
    Date.parse(lastBirthDate(years, today)) / millisecondsInDay;
  // A dog born on a day that is still tomorrow for the viewer is a puppy too.
  return { after: below ? dayOf(below) : -Infinity, until: from > 0 ? dayOf(from) : Infinity };
}

const ANY_BREED = new Uint8Array(BREED_SLOTS).fill(1);

const high = (bits: bigint): number => Number(BigInt.asIntN(32, bits >> 32n));
const low = (bits: bigint): number => Number(BigInt.asIntN(32, bits));

/** The filters, in a form that is quick to hold against every dog in a city. */
export class Matcher {
  readonly allowsAll: boolean;
  /** The slots asked for. Empty allows any. */
  readonly breeds: number[];
  /** By slot: 1 where the breed is allowed. */
  readonly breedTable: Uint8Array;
  private readonly examinedHigh: number;
  private readonly examinedLow: number;
  private readonly requiredHigh: number;
  private readonly requiredLow: number;
  private readonly births: ReturnType<typeof birthDays>[];

  constructor(filters: DogFilters, now: Date, extraTraits?: Trait[]) {
    this.breeds = [...new Set(filters.breed)].map(slotOfBreed);
    this.breedTable = this.breeds.length > 0 ? new Uint8Array(BREED_SLOTS) : ANY_BREED;
    for (const slot of this.breeds) this.breedTable[slot] = 1;
    const { examined, required } = traitMasks(filters, extraTraits);
    [this.examinedHigh, this.examinedLow] = [high(examined), low(examined)];
    [this.requiredHigh, this.requiredLow] = [high(required), low(required)];
    this.births = [...new Set(filters.ageBand)].map((band) =>
      birthDays(band, filters.today ?? now.toISOString().slice(0, 10)),
    );
    this.allowsAll = this.breeds.length === 0 && examined === 0n && this.births.length === 0;
  }

  allowsTraits(highBits: number, lowBits: number): boolean {
    return (
      (highBits & this.examinedHigh) === this.requiredHigh &&
      (lowBits & this.examinedLow) === this.requiredLow
    );
  }

  allowsBirthDay(day: number): boolean {
    for (const { after, until } of this.births) if (after < day && day <= until) return true;
    return this.births.length === 0;
  }
}
