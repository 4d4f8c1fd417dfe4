import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { sub } from 'date-fns/sub';
import { type CalendarDate, fromCalendarDate, toCalendarDate } from '../calendar';
import { asciiDigits } from '../digits';

export const ESTIMATE_UNITS = ['weeks', 'months', 'years'] as const;
export type EstimateUnit = (typeof ESTIMATE_UNITS)[number];

interface Age {
  /** Whole, or for an estimate a whole and a half. */
  count: number;
  unit: 'days' | EstimateUnit;
}

interface Birth {
  birthDate: CalendarDate;
  isBirthDateEstimated: boolean;
  /** The unit that an estimate was given in, where that is known. */
  estimateUnit?: EstimateUnit | null;
}

export const OLDEST_YEARS = 30;
export const BIRTH_TOO_EARLY = `That makes your dog more than ${OLDEST_YEARS} years old. Check the year.`;

/** Counts back from today, as the age filter does. date-fns's own count differs on 28 February. */
function completedMonths(now: Date, born: Date): number {
  const months = differenceInCalendarMonths(now, born);
  return addMonths(now, -months) < born ? months - 1 : months;
}

/**
 * An age in the unit that people would say it in: 5 days, 9 weeks, 7 months, 1 year, 18 months,
 * 3 years. An estimate keeps its owner's unit until the dog outgrows it, and counts halves. Nothing
 * is rounded up, so a comparison of birth dates always agrees with it.
 */
export function ageOn(today: CalendarDate, birth: Birth): Age {
  const [now, born] = [fromCalendarDate(today), fromCalendarDate(birth.birthDate)];
  // A puppy born today in Auckland is born tomorrow as seen from Winnipeg.
  const days = Math.max(0, differenceInCalendarDays(now, born));
  const months = completedMonths(now, born);
  const inWeeks: Age = { count: Math.floor(days / 7), unit: 'weeks' };
  if (days < 7) return { count: days, unit: 'days' };

  if (!birth.isBirthDateEstimated) {
    if (months < 3) return inWeeks;
    if (months < 24 && months !== 12) return { count: months, unit: 'months' };
    return { count: Math.floor(months / 12), unit: 'years' };
  }

  const unit = birth.estimateUnit;
  if (unit === 'weeks' ? inWeeks.count <= 26 : months < 1) return inWeeks;
  const isInYears = unit === 'years' ? months >= 12 : months >= 24 || (!unit && months === 12);
  if (isInYears) return { count: Math.floor(months / 6) / 2, unit: 'years' };
  const hasHalf = months < 6 && differenceInCalendarDays(now, addMonths(born, months)) >= 14;
  return { count: months + (hasHalf ? 0.5 : 0), unit: 'months' };
}

/** No dog is older than this. It allows for the day that an estimate adds. */
export function earliestBirthDate(today: CalendarDate): CalendarDate {
  return toCalendarDate(sub(fromCalendarDate(today), { years: OLDEST_YEARS, days: 1 }));
}

/** "4", "1.5", "1,5", "2½" or "2 1/2", in the digits of any script. NaN for anything else. */
function readAmount(typed: string): number {
  const plain = asciiDigits(typed.replace(/[¼½¾]/g, ' $&').normalize('NFKC')).trim();
  const [, whole = 0, top, bottom] = /^(?:(\d+)\s+)?([1-3])[/⁄]([2-4])$/.exec(plain) ?? [];
  if (top) return Number(whole) + Number(top) / Number(bottom);
  return /^\d*[.,٫]?\d*$/.test(plain) ? Number(plain.replace(/[,٫]/, '.')) : NaN;
}

/**
 * An estimate is stored as the birth date that it implies, so the dog keeps ageing. Null if the
 * amount, as typed, is no age that a dog can have.
 */
export function estimateBirthDate(
  today: CalendarDate,
  amount: string,
  unit: EstimateUnit,
): CalendarDate | null {
  const count = readAmount(amount);
  const months = { weeks: 0, months: count, years: count * 12 }[unit];
  const days = Math.round(unit === 'weeks' ? count * 7 : (months % 1) * 32);
  if (!(count > 0 && months + days / 31 <= OLDEST_YEARS * 12)) return null;
  // One day more, so that it reads the same where it is still yesterday.
  const yesterday = sub(fromCalendarDate(today), { days: days + 1 });
  const birthDate = toCalendarDate(sub(yesterday, { months: Math.floor(months) }));
  return birthDate >= earliestBirthDate(today) ? birthDate : null;
}
