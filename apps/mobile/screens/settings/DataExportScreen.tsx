import type { ReactNode } from 'react';

export function DataExportScreen(): ReactNode {
  return null;
}
