import { useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';
import { ScrollerContext } from '@/hooks/forms/first-error';
import { space } from '@/theme/tokens';
import { KeyboardAwareScrollView } from './keyboard';
import { useBottomClearance } from './use-bottom-clearance';

/** The scrolling body of a screen. It keeps the field in use above the keyboard. */
export function Page({ contentContainerStyle, ...rest }: ScrollViewProps): ReactNode {
  const ref = useRef<ScrollView>(null);
  const paddingBottom = useBottomClearance();
  return (
    <ScrollerContext value={ref}>
      <KeyboardAwareScrollView
        ref={ref as never}
        bottomOffset={space.huge}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...rest}
      />
    </ScrollerContext>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xl, padding: space.lg } });
