import type { EntryContent } from '../api/health';
import type { CalendarDate } from '../calendar';

export const TOO_FAR_AHEAD = 'That is more than a year ahead. Check the year.';

/** Visits are booked and cover is bought ahead, but a date over a year off is a slip. */
export function isTooFarAhead(date: CalendarDate, today: CalendarDate): boolean {
  return date > `${Number(today.slice(0, 4)) + 1}${today.slice(4)}`;
}

/** Upper case, because that also folds ß and a final sigma. */
function seriesOf({ type, title }: EntryContent): string {
  return `${type} ${title.normalize('NFKC').toUpperCase().replace(/\s+/g, ' ').trim()}`;
}

/**
 * The due dates that still count, by entry id. A newer entry of the same type and title ends the
 * older one's. An entry that was stored with a mistyped year ends none.
 */
export function openDueDates(
  entries: EntryContent[],
  today: CalendarDate,
): Map<string, CalendarDate> {
  const newest = new Map<string, CalendarDate>();
  for (const entry of entries.filter(({ date }) => !isTooFarAhead(date, today))) {
    const series = seriesOf(entry);
    if (entry.date > (newest.get(series) ?? '')) newest.set(series, entry.date);
  }
  return new Map(
    entries.flatMap((entry) => {
      const { id, date, nextDueDate } = entry;
      return nextDueDate && date >= (newest.get(seriesOf(entry)) ?? '') ? [[id, nextDueDate]] : [];
    }),
  );
}
