import type { ReactNode } from 'react';
import { DogProfilePage } from '@/components/dogs/profile/DogProfilePage';
import { QueryPage } from '@/components/layout/QueryPage';
import { StaleNote } from '@/components/layout/StaleNote';
import { useDogProfile } from '@/hooks/dogs/use-dogs';
import type { ScreenProps } from '@/navigation/params';

export function DogProfileScreen({ route }: ScreenProps<'Dog'>): ReactNode {
  const query = useDogProfile(route.params.dogId);
  if (!query.data) return <QueryPage query={query}>{() => null}</QueryPage>;
  return <DogProfilePage dog={query.data} staleNote={<StaleNote query={query} />} />;
}
