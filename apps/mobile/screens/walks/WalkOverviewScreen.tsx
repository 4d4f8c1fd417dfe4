import type { ReactNode } from 'react';

export function WalkOverviewScreen(): ReactNode {
  return null;
}
