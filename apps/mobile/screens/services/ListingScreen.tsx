import type { ReactNode } from 'react';

export function ListingScreen(): ReactNode {
  return null;
}
