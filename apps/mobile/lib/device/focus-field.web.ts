import type { View } from 'react-native';

export function focusField(field: View): void {
  (field as unknown as HTMLElement)
    .querySelector<HTMLElement>('input, textarea, button, [tabindex="0"]')
    ?.focus({ preventScroll: true });
}
