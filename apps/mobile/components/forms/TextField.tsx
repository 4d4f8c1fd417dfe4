import { textLength } from '@dos/core/text';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { Field, type FieldWording } from './Field';
import { useInputStyles } from './input-styles';

export interface TextFieldProps extends FieldWording, Omit<TextInputProps, 'maxLength'> {
  value: string;
  /** Shows a counter: always for long text, otherwise near the limit. Nothing is ever cut. */
  limit?: number;
}

export function TextField({
  label,
  hint,
  error,
  limit,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputStyles = useInputStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const length = textLength(input.value.trim());
  const isOver = limit !== undefined && length > limit;
  const counter = limit !== undefined && (input.multiline || length >= limit * 0.8) && (
    <Text variant="caption" colour={isOver ? 'red' : 'secondary'}>
      {t('common.counter', { length, max: limit })}
    </Text>
  );
  return (
    <Field label={label} hint={hint} error={error} aside={counter} inputRef={inputRef}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={palette.secondary}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          inputStyles.text,
          input.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          (Boolean(error) || isOver) && inputStyles.invalid,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
});
