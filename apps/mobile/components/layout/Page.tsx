import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';
import { space } from '@/theme/tokens';
import { KeyboardAwareScrollView } from './keyboard';
import { useBottomClearance } from './use-bottom-clearance';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen. It keeps the field in use above the keyboard. */
export function Page({ contentContainerStyle, ref, ...rest }: Props): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      ref={ref as never}
      bottomOffset={space.huge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: space.xl, padding: space.lg } });
