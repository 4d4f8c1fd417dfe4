import type { ReactNode } from 'react';

export function CarersScreen(): ReactNode {
  return null;
}
