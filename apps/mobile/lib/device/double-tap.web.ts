import type { GestureResponderEvent } from 'react-native';
import { followsLastTouch } from './last-touch';

// Safari says that every click came from a mouse, so the pointer is noted as it goes down.
let isMouse = false;
addEventListener('pointerdown', ({ pointerType }) => (isMouse = pointerType === 'mouse'), true);

/** A mouse's clicks are counted by the system, at the speed that its user has set. */
export function isSecondTap(event: GestureResponderEvent): boolean {
  const { detail, pageX, pageY, timeStamp } = event.nativeEvent as unknown as MouseEvent;
  return isMouse ? detail > 1 : followsLastTouch({ x: pageX, y: pageY, at: timeStamp });
}
