import type { ReactNode } from 'react';

export function HealthRecordScreen(): ReactNode {
  return null;
}
