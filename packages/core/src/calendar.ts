import { z } from 'zod';

/** A day as `YYYY-MM-DD`. It has no time zone, and sorts and compares as a string. */
export type CalendarDate = string;

const LATEST_ZONE_OFFSET_MS = 14 * 60 * 60 * 1000;
const EARLIEST_ZONE_OFFSET_MS = -12 * 60 * 60 * 1000;

export const calendarDate = z.iso
  .date('Enter a real date.')
  .refine((date) => date >= '1900-01-01' && date <= '2200-01-01', 'Check the year.');

/** The day that `instant` falls on in this device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  const localMs = instant.getTime() - instant.getTimezoneOffset() * 60_000;
  return new Date(localMs).toISOString().slice(0, 10);
}

/** Local noon of that day: unlike midnight, it exists on every day in every zone. */
export function fromCalendarDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function utcToday(now: Date): CalendarDate {
  return now.toISOString().slice(0, 10);
}

/** The latest day that is "today" anywhere, for a server that does not know the user's zone. */
export function latestToday(now: Date): CalendarDate {
  return new Date(now.getTime() + LATEST_ZONE_OFFSET_MS).toISOString().slice(0, 10);
}

/** The earliest day that is still "today" anywhere. */
export function earliestToday(now: Date): CalendarDate {
  return new Date(now.getTime() + EARLIEST_ZONE_OFFSET_MS).toISOString().slice(0, 10);
}
