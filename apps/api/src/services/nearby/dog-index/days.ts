import type { CalendarDate } from '@dos/core/calendar';
import { lastBirthDate } from '@dos/core/dogs/facts';
import { AGE_BANDS, AGE_BAND_YEARS } from '@dos/core/dogs/traits';
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

/** In days since 1970, as records have it. */
const dayNumber = (date: CalendarDate): number => Date.parse(date) / millisecondsInDay;

/** A viewer's today, in the numbers that records are held against. */
export class Day {
  readonly number: number;
  /** For each age band but the first, the last birth day that is old enough for it. */
  private readonly bandStarts: number[];

  constructor(date: CalendarDate) {
    this.number = dayNumber(date);
    this.bandStarts = AGE_BANDS.slice(1).map((band) =>
      dayNumber(lastBirthDate(AGE_BAND_YEARS[band].from, date)),
    );
  }

  /** The place in `AGE_BANDS` of a dog that was born on this day. */
  ageBandOf(birthDay: number): number {
    const { bandStarts } = this;
    let band = 0;
    while (band < bandStarts.length && birthDay <= (bandStarts[band] as number)) band++;
    return band;
  }
}

const days = new LRUCache<CalendarDate, Day>({ max: 8, memoMethod: (date) => new Day(date) });

export const dayOf = (date: CalendarDate): Day => days.memo(date);
