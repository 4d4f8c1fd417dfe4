import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** The id that a create carries, so that a retry or a double tap makes one record. */
export function newClientId(): string {
  // Hermes has no `crypto.getRandomValues` for uuid to find.
  return v4({ random: getRandomBytes(16) });
}
