import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from 'i18next';
import { formatAs, formatTime } from './dates';

/** "Today", "Yesterday", "22 Jul" or "22 Jul 2020". */
export function formatPastDay(instant: string): string {
  if (isToday(instant)) return t('chat.today');
  if (isYesterday(instant)) return t('chat.yesterday');
  return formatAs(isThisYear(instant) ? 'shortDayOfThisYear' : 'shortDay', instant);
}

/** The time for today, otherwise the day. */
export function formatRecency(instant: string): string {
  return isToday(instant) ? formatTime(instant) : formatPastDay(instant);
}
