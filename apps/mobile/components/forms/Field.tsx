import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View, type TextInput, type ViewProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFieldRef } from '@/hooks/forms/first-error';
import { space } from '@/theme/tokens';

export interface FieldWording {
  label: string;
  hint?: string;
  error?: string;
}

interface Props extends FieldWording, Pick<ViewProps, 'onLayout'> {
  /** At the right of the label, such as a counter. */
  aside?: ReactNode;
  /** Takes the focus when this is the form's first error. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** The label above any input, and the hint or error under it. */
export function Field({
  label,
  hint,
  error,
  aside,
  inputRef,
  onLayout,
  children,
}: Props): ReactNode {
  const ref = useFieldRef(Boolean(error), inputRef);
  return (
    <View ref={ref} collapsable={false} style={styles.field} onLayout={onLayout}>
      <View style={[styles.heading, styles.inset]}>
        <Text variant="label" colour="secondary" style={styles.label}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="footnote" colour="red" style={styles.inset}>
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="footnote" colour="secondary" style={styles.inset}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  heading: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
  inset: { paddingHorizontal: space.xs },
});
