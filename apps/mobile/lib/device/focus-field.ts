import { AccessibilityInfo, Keyboard, type TextInput, type View } from 'react-native';

/** A field that is not typed in gets the screen reader's focus, and the keyboard out of its way. */
export function focusField(field: View, input?: TextInput | null): void {
  if (input) return input.focus();
  Keyboard.dismiss();
  AccessibilityInfo.sendAccessibilityEvent(field, 'focus');
}
