import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from '@/lib/device/double-tap';
import { spaceKeyProps } from './space-key';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts every quick tap on it, as a zoom button must. */
  repeatable?: boolean;
}

let lastActedId: string | undefined;

function mayAct(id: string, event: GestureResponderEvent, repeatable = false): boolean {
  if (isSecondTap(event) && !(repeatable && lastActedId === id)) return false;
  lastActedId = id;
  return true;
}

/**
 * The base of every control: a button by default, which dims while pressed. A double tap acts once,
 * even when the first tap puts another control under the finger.
 */
export function Tappable({ style, repeatable, onPress, ...rest }: Props): ReactNode {
  const id = useId();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        if (mayAct(id, event, repeatable)) onPress?.(event);
      }}
      {...spaceKeyProps(rest)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
