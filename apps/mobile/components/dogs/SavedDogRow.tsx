import type { CaredDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCareMarks } from '@/hooks/dogs/use-care-marks';
import { dogSummary } from '@/hooks/dogs/detail-wording';
import { DogRow } from './DogRow';

interface Props {
  dog: CaredDog;
}

export function SavedDogRow({ dog }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <DogRow
      dog={dog}
      summary={dogSummary(dog)}
      marks={useCareMarks(dog)}
      onPress={() => navigation.navigate('Dog', { dogId: dog.id })}
    />
  );
}
