import type { GestureResponderEvent } from 'react-native';
import { followsLastTouch } from './last-touch';

/** Whether a press is the second of a double tap, whichever control took the first. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  if (!event) return false;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  return followsLastTouch({ x: pageX, y: pageY, at: timestamp });
}
