import * as Linking from 'expo-linking';

/** The latest link that opened the app, also one that arrived while it was signed out. */
export function openingLink(): string | null {
  return Linking.getLinkingURL();
}

export function forgetOpeningLink(): void {
  Linking.clearInitialURL();
}
