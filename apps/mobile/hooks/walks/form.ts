import { newWalk, startProblem } from '@dos/core/api/walks';
import { calendarDate, toCalendarDate } from '@dos/core/calendar';
import type { Position } from '@dos/core/places/grid';
import { isValid } from 'date-fns/isValid';
import { t } from 'i18next';
import { asciiDigits } from '@dos/core/digits';
import { z } from 'zod';
import { toClockTime } from '@/lib/i18n/dates';
import type { StackParams } from '@/navigation/params';

/** The API's rules, on a walk as it is typed: a local date and time, and a point on the map. */
export const walkForm = newWalk
  .pick({ title: true, areaLabel: true, isOpen: true, inviteeIds: true })
  .extend({
    date: z
      .string()
      .min(1, { error: () => t('walks.form.dateMissing') })
      .pipe(calendarDate),
    time: z.string().min(1, { error: () => t('walks.form.timeMissing') }),
    durationMin: z
      .string()
      .transform((typed) => Number(asciiDigits(typed)))
      .pipe(newWalk.shape.durationMin),
    area: z
      .custom<Position | null>()
      .pipe(z.custom<Position>(Boolean, { error: () => t('walks.form.areaMissing') })),
  })
  .transform(({ date, time, area, ...rest }, context) => {
    const start = new Date(`${date}T${time}`);
    const message =
      toClockTime(start) === time ? startProblem(start, new Date()) : t('walks.form.timeSkipped');
    if (message) context.addIssue({ code: 'custom', path: ['time'], message });
    return { ...rest, startAt: start.toISOString(), areaLat: area.lat, areaLng: area.lng };
  });

const BLANK_WALK: z.input<typeof walkForm> = {
  title: '',
  date: '',
  time: '',
  durationMin: '60',
  area: null,
  areaLabel: '',
  inviteeIds: [],
  isOpen: false,
};

/** A blank form, filled in with what an invitation to a friend brings. */
export function startingWalk({
  inviteeId,
  title = '',
  startAt = '',
}: StackParams['NewWalk'] = {}): z.input<typeof walkForm> {
  const start = new Date(startAt);
  return {
    ...BLANK_WALK,
    title,
    inviteeIds: inviteeId ? [inviteeId] : [],
    ...(isValid(start) && { date: toCalendarDate(start), time: toClockTime(start) }),
  };
}
