import type { ReactNode } from 'react';

export function ListingEditorScreen(): ReactNode {
  return null;
}
