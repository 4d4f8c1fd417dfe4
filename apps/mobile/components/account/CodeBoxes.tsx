import { asciiDigits } from '@dos/core/digits';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, type FieldWording } from '@/components/forms/Field';
import { useInputStyles } from '@/components/forms/input-styles';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

interface Props extends FieldWording {
  value: string;
  onChange: (code: string) => void;
}

const WHOLE_CODE = new RegExp(`\\b\\d{${limits.codeDigits}}\\b`);

/** A pasted text may hold other numbers too, such as how long the code lasts. */
function codeIn(typed: string): string {
  const plain = asciiDigits(typed);
  return WHOLE_CODE.exec(plain)?.[0] ?? plain.replace(/\D/g, '').slice(0, limits.codeDigits);
}

/** Six boxes drawn under one real input, so that paste and autofill work. */
export function CodeBoxes({ value, onChange, ...wording }: Props): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <Field {...wording}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: limits.codeDigits }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                index === value.length && inputStyles.focused,
                Boolean(wording.error) && inputStyles.invalid,
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={wording.label}
          value={value}
          onChangeText={(typed) => onChange(codeIn(typed))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
  // iOS ignores touches on a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
});
