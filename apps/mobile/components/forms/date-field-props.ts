import type { CalendarDate } from '@dos/core/calendar';
import type { FieldWording } from './Field';

export interface DateFieldProps extends FieldWording {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, so no time zone can shift it. Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  min?: CalendarDate;
  max?: CalendarDate;
  clearable?: boolean;
}
