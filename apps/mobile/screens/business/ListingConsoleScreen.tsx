import type { ReactNode } from 'react';

export function ListingConsoleScreen(): ReactNode {
  return null;
}
