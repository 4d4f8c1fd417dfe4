import type { PressableProps } from 'react-native';

/** A phone activates every kind of control from a keyboard by itself. */
export function spaceKeyProps(_control: Pick<PressableProps, 'role'>): object {
  return {};
}
