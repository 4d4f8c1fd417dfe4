import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { sub } from 'date-fns/sub';
import { type CalendarDate, fromCalendarDate, toCalendarDate } from '../calendar';

interface Age {
  count: number;
  unit: 'days' | EstimateUnit;
}

interface Birth {
  birthDate: CalendarDate;
  isBirthDateEstimated: boolean;
}

export const OLDEST_YEARS = 30;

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

export const ESTIMATE_UNITS = ['weeks', 'months', 'years'] as const;
export type EstimateUnit = (typeof ESTIMATE_UNITS)[number];

const DAYS_IN: Record<EstimateUnit, number> = { weeks: 7, months: DAYS_IN_A_MONTH, years: 365.25 };

/**
 * An estimate is stored as the birth date that it implies, so the dog keeps ageing. `amount` is as
 * typed: "4", "1.5" or "1,5". Null if that is no age that a dog can have.
 */
export function estimateBirthDate(
  today: CalendarDate,
  amount: string,
  unit: EstimateUnit,
): CalendarDate | null {
  const count = Number(amount.replace(',', '.'));
  const days = Math.round(count * DAYS_IN[unit]);
  if (!(days >= 1 && days <= Math.ceil(OLDEST_YEARS * DAYS_IN.years))) return null;
  const age = Number.isInteger(count) ? { [unit]: count } : { days };
  return toCalendarDate(sub(fromCalendarDate(today), age));
}
