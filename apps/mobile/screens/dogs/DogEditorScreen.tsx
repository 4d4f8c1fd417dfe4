import type { ReactNode } from 'react';
import { NewDogEditor } from '@/components/dogs/editor/NewDogEditor';
import { SavedDogEditor } from '@/components/dogs/editor/SavedDogEditor';
import type { ScreenProps } from '@/navigation/params';

export function DogEditorScreen({ route, navigation }: ScreenProps<'DogEditor'>): ReactNode {
  const dogId = route.params?.dogId;
  const leave = (): void => navigation.goBack();
  return dogId ? (
    <SavedDogEditor id={dogId} onSaved={leave} onDiscarded={leave} />
  ) : (
    <NewDogEditor
      onSaved={({ id }) => navigation.replace('Dog', { dogId: id })}
      onDiscarded={leave}
    />
  );
}
