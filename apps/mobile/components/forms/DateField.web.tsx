import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useScheme } from '@/theme/styles';
import type { DateFieldProps } from './date-field-props';
import { Field } from './Field';
import { useInputStyles } from './input-styles';

export function DateField({
  mode = 'date',
  value,
  onChange,
  min,
  max,
  label,
  hint,
  error,
}: DateFieldProps): ReactNode {
  const colorScheme = useScheme();
  const { box, text, invalid } = useInputStyles();
  const { paddingHorizontal, ...css } = StyleSheet.flatten<TextStyle>([
    box,
    text,
    error ? invalid : null,
  ]);
  return (
    <Field label={label} hint={hint} error={error}>
      <input
        aria-label={label}
        aria-invalid={Boolean(error)}
        type={mode}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={
          {
            ...css,
            paddingInline: paddingHorizontal,
            borderStyle: 'solid',
            boxSizing: 'border-box',
            width: '100%',
            colorScheme,
          } as CSSProperties
        }
      />
    </Field>
  );
}
