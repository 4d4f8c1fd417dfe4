import type { ReactNode } from 'react';

export function NewWalkScreen(): ReactNode {
  return null;
}
