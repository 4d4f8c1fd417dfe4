import type { NeighbourDog } from '@dos/core/api/dogs';
import type { ReactNode } from 'react';

interface Props {
  dog: NeighbourDog;
}

export function NeighbourActions(_props: Props): ReactNode {
  return null;
}
