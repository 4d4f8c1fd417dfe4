import type { ReactNode } from 'react';

/** A phone draws its own alerts. */
export function ConfirmHost(): ReactNode {
  return null;
}
