import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { sub } from 'date-fns/sub';
import { type CalendarDate, fromCalendarDate, toCalendarDate } from '../calendar';

export interface Age {
  count: number;
  unit: 'days' | 'weeks' | 'months' | 'years';
}

interface Birth {
  birthDate: CalendarDate;
  isBirthDateEstimated: boolean;
}

const DAYS_IN_A_MONTH = 365.25 / 12;

/**
 * An age in the unit that people would say it in: 5 days, 9 weeks, 7 months, 1 year, 18 months,
 * 3 years. A known age counts completed units; an estimate goes to the nearest one.
 */
export function ageOn(today: CalendarDate, { birthDate, isBirthDateEstimated }: Birth): Age {
  const [now, born] = [fromCalendarDate(today), fromCalendarDate(birthDate)];
  const round = isBirthDateEstimated ? Math.round : Math.floor;
  // A puppy born today in Auckland is born tomorrow as seen from Winnipeg.
  const days = Math.max(0, differenceInCalendarDays(now, born));
  const months = isBirthDateEstimated
    ? Math.round(days / DAYS_IN_A_MONTH)
    : differenceInMonths(now, born);

  if (days < 7) return { count: days, unit: 'days' };
  if (months < 3 || days < 89) return { count: round(days / 7), unit: 'weeks' };
  if (months < 24 && months !== 12) return { count: months, unit: 'months' };
  return { count: round(months / 12), unit: 'years' };
}

/** An estimate is stored as the birth date that it implies, so the dog keeps ageing. */
export function estimateBirthDate(today: CalendarDate, { count, unit }: Age): CalendarDate {
  return toCalendarDate(sub(fromCalendarDate(today), { [unit]: count }));
}
