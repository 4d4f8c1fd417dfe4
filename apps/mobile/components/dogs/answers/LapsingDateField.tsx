import { calendarDate, type CalendarDate } from '@dos/core/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/DateField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatDay } from '@/lib/i18n/dates';

interface Props {
  label: string;
  detail: string;
  dateLabel: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  /** An earlier date has lapsed, and reads as off. */
  earliest: CalendarDate;
  /** Filled in when the switch goes on. */
  usual: CalendarDate;
}

/** A state that ends by itself: a switch, and while it is on, the date. */
export function LapsingDateField({
  label,
  detail,
  dateLabel,
  value,
  onChange,
  earliest,
  usual,
}: Props): ReactNode {
  const { t } = useTranslation();
  // A browser reports each half-typed date. Those stay here, and the last good one is kept.
  const [unusable, setUnusable] = useState<string>();
  const isOn = value !== null && value >= earliest;

  function change(date: string | null): void {
    const isUsable = date === null || (calendarDate.safeParse(date).success && date >= earliest);
    setUnusable(isUsable ? undefined : date);
    if (isUsable) onChange(date);
  }

  return (
    <Stack>
      <RowGroup>
        <SwitchRow
          label={label}
          detail={detail}
          value={isOn}
          onChange={(turnsOn) => change(turnsOn ? usual : null)}
        />
      </RowGroup>
      {isOn && (
        <DateField
          label={dateLabel}
          hint={t('dogs.editor.lapses')}
          error={
            unusable === undefined
              ? undefined
              : t('dogs.editor.tooEarly', { day: formatDay(earliest) })
          }
          value={unusable ?? value}
          onChange={change}
          min={earliest}
        />
      )}
    </Stack>
  );
}
