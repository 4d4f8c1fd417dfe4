import type { ReactNode } from 'react';

export function DogEditorScreen(): ReactNode {
  return null;
}
