import { fromCalendarDate, toCalendarDate, type CalendarDate } from '@dos/core/calendar';
import { format } from 'date-fns/format';

export function today(): CalendarDate {
  return toCalendarDate(new Date());
}

/** "22 July 2020": a month's name cannot be read the wrong way round. */
export function formatDay(date: CalendarDate): string {
  return format(fromCalendarDate(date), 'd MMMM yyyy');
}

/** In the device's 12- or 24-hour style. */
export function formatTime(instant: Date | string): string {
  return new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Wed 22 Jul, 18:30". */
export function formatMoment(instant: Date | string): string {
  return `${format(new Date(instant), 'EEE d MMM')}, ${formatTime(instant)}`;
}
