import type { ReactNode } from 'react';

export function BusinessConsoleScreen(): ReactNode {
  return null;
}
