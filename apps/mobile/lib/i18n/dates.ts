import { fromCalendarDate, toCalendarDate, type CalendarDate } from '@dos/core/calendar';
import { focusManager } from '@tanstack/react-query';
import { readDeviceLocale } from '@/lib/device/locale';

/** Months go by name, which cannot be read the wrong way round. The examples are British. */
const STYLES = {
  /** "22 July 2020" */
  day: { day: 'numeric', month: 'long', year: 'numeric' },
  dayOfThisYear: { day: 'numeric', month: 'long' },
  /** "22 Jul 2020" */
  shortDay: { day: 'numeric', month: 'short', year: 'numeric' },
  shortDayOfThisYear: { day: 'numeric', month: 'short' },
  /** "Wed 22 Jul" */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayOfOtherYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Formatters are slow to make, and keep the settings that they were made with. The user changes
// those in another app, but the time zone can change at any moment.
const formatters = new Map<string, Intl.DateTimeFormat>();
focusManager.subscribe(() => formatters.clear());

function makeFormatter(style: keyof typeof STYLES): Intl.DateTimeFormat {
  const { languageTag, hourCycle } = readDeviceLocale();
  // The date pickers count in this calendar.
  return new Intl.DateTimeFormat(languageTag, { ...STYLES[style], hourCycle, calendar: 'gregory' });
}

/** In the device's locale and time zone. */
export function formatAs(style: keyof typeof STYLES, instant: Date | string): string {
  const date = new Date(instant);
  const key = `${style} ${date.getTimezoneOffset()}`;
  const formatter = formatters.get(key) ?? makeFormatter(style);
  formatters.set(key, formatter);
  return formatter.format(date);
}

export function today(): CalendarDate {
  return toCalendarDate(new Date());
}

export function formatDay(date: CalendarDate): string {
  return formatAs('day', fromCalendarDate(date));
}

export function formatTime(instant: Date | string): string {
  return formatAs('time', instant);
}

/** "Wed 22 Jul, 18:30", with the year only if it is another. */
export function formatMoment(instant: Date | string): string {
  const isThisYear = new Date(instant).getFullYear() === new Date().getFullYear();
  return `${formatAs(isThisYear ? 'weekday' : 'weekdayOfOtherYear', instant)}, ${formatTime(instant)}`;
}

/** `HH:mm`, as a form holds a time of day. */
export function toClockTime(instant: Date): string {
  return instant.toTimeString().slice(0, 5);
}
