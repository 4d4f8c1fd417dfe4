import { useState, type ReactNode } from 'react';
import { NewDogEditor } from '@/components/dogs/editor/NewDogEditor';
import { SavedDogEditor } from '@/components/dogs/editor/SavedDogEditor';
import { useUnfinishedDogs } from '@/hooks/dogs/use-dog-drafts';
import type { ScreenProps } from '@/navigation/params';

export function DogEditorScreen({ route, navigation }: ScreenProps<'DogEditor'>): ReactNode {
  const dogId = route.params?.dogId;
  const unfinished = useUnfinishedDogs();
  const [isNew] = useState(unfinished.some(({ id }) => id === dogId));
  const leave = (): void => navigation.goBack();
  return dogId && !isNew ? (
    <SavedDogEditor id={dogId} onSaved={leave} onDiscarded={leave} />
  ) : (
    <NewDogEditor
      id={dogId}
      onSaved={({ id }) => navigation.replace('Dog', { dogId: id })}
      onDiscarded={leave}
    />
  );
}
