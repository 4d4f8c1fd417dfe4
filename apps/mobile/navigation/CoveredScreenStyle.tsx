import type { ReactNode } from 'react';

/** A phone's stack already leaves covered screens as they were. */
export function CoveredScreenStyle(): ReactNode {
  return null;
}
