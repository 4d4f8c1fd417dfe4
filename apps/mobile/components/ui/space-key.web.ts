import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** React Native for Web takes Space only on buttons, but it is the key for checkboxes and radios. */
export function spaceKeyProps({ role = 'button' }: Pick<PressableProps, 'role'>): object {
  return role === 'button' ? {} : { onKeyDown: clickOnSpace };
}
