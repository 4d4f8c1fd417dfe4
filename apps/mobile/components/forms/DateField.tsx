import { fromCalendarDate, toCalendarDate } from '@dos/core/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatDay, formatTime, toClockTime, today } from '@/lib/i18n/dates';
import type { DateFieldProps } from './date-field-props';
import { PickerField } from './PickerField';

const atTime = (time: string): Date => new Date(`${today()}T${time}:00`);

const MODES = {
  date: {
    icon: 'calendar-outline',
    toDate: fromCalendarDate,
    toValue: toCalendarDate,
    describe: formatDay,
  },
  time: {
    icon: 'time-outline',
    toDate: atTime,
    toValue: toClockTime,
    describe: (time: string) => formatTime(atTime(time)),
  },
} as const;

export function DateField({
  mode = 'date',
  value,
  onChange,
  min,
  max,
  clearable,
  ...wording
}: DateFieldProps): ReactNode {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { icon, toDate, toValue, describe } = MODES[mode];
  const firstOffer = min && min > today() ? fromCalendarDate(min) : new Date();
  const picker = {
    mode,
    value: value ? toDate(value) : firstOffer,
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toValue(date)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The wheel reports only movement, so what it first shows must count as chosen.
    if (!value) onChange(toValue(picker.value));
    setIsWheelOpen(!isWheelOpen);
  }

  function clear(): void {
    setIsWheelOpen(false);
    onChange('');
  }

  return (
    <PickerField
      {...wording}
      icon={icon}
      value={value && describe(value)}
      onPress={open}
      onClear={clearable ? clear : undefined}
    >
      {isWheelOpen && <DateTimePicker {...picker} display="spinner" />}
    </PickerField>
  );
}
