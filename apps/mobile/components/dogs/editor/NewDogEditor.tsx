import { useState, type ComponentProps, type ReactNode } from 'react';
import { useUnfinishedDog } from '@/hooks/dogs/use-dog-drafts';
import { newClientId } from '@/lib/ids';
import { DogEditorPage } from './DogEditorPage';

type Props = Pick<ComponentProps<typeof DogEditorPage>, 'onSaved' | 'onDiscarded'>;

export function NewDogEditor(props: Props): ReactNode {
  const unfinished = useUnfinishedDog();
  const [id] = useState(() => unfinished?.id ?? newClientId());
  return <DogEditorPage id={id} {...props} />;
}
