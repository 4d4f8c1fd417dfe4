import type { ComponentType, ReactNode } from 'react';
import { FilterSheet } from './FilterSheet';
import { ForDogSheet } from './ForDogSheet';
import { SortSheet } from './SortSheet';
import { VisitSheet } from './VisitSheet';

const SHEETS = {
  visit: VisitSheet,
  filters: FilterSheet,
  forDog: ForDogSheet,
  sort: SortSheet,
} satisfies Record<string, ComponentType<{ onClose: () => void }>>;

export interface NearbySheetProps {
  name: keyof typeof SHEETS;
  onClose: () => void;
}

/** Every sheet behind one import, since a browser downloads them after the first paint. */
export function NearbySheet({ name, onClose }: NearbySheetProps): ReactNode {
  const Chosen = SHEETS[name];
  return <Chosen onClose={onClose} />;
}
