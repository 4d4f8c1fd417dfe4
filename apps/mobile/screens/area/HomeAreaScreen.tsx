import type { ReactNode } from 'react';

export function HomeAreaScreen(): ReactNode {
  return null;
}
