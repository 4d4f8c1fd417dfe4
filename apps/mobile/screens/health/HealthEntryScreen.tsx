import type { ReactNode } from 'react';

export function HealthEntryScreen(): ReactNode {
  return null;
}
