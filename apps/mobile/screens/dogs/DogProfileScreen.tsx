import type { ReactNode } from 'react';

export function DogProfileScreen(): ReactNode {
  return null;
}
