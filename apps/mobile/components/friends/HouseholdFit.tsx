import type { NeighbourDog } from '@dos/core/api/dogs';
import type { ReactNode } from 'react';
import { FitHints } from '@/components/nearby/FitHints';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';

interface Props {
  dog: NeighbourDog;
}

/** A card's fit with all of the viewer's dogs, whichever of them Nearby is searching for. */
export function HouseholdFit({ dog }: Props): ReactNode {
  const { living } = useOwnDogs();
  if (living.some(({ id }) => id === dog.id)) return null;
  return <FitHints dog={dog} ownDogs={living} />;
}
