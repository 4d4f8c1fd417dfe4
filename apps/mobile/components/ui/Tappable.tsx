import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from '@/lib/device/double-tap';
import { spaceKeyProps } from './space-key';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts both taps of a double tap, as a zoom button must. */
  repeatable?: boolean;
}

/**
 * The base of every control: a button by default, which dims while pressed. A double tap acts once,
 * even when the first tap puts another control under the finger.
 */
export function Tappable({ style, repeatable, onPress, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        if (!isSecondTap(event) || repeatable) onPress?.(event);
      }}
      {...spaceKeyProps(rest)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
