import { limits } from '@dos/core/limits';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { Page } from '@/components/layout/Page';
import { Notice } from '@/components/ui/Notice';
import { useUnfinishedDogs } from '@/hooks/dogs/use-dog-drafts';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { newClientId } from '@/lib/ids';
import { DogEditorPage } from './DogEditorPage';

type Props = Pick<ComponentProps<typeof DogEditorPage>, 'onSaved' | 'onDiscarded'> & {
  /** The unfinished dog to carry on with. */
  id?: string;
};

export function NewDogEditor({ id: chosenId, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const unfinished = useUnfinishedDogs().find(({ isBeingSaved }) => !isBeingSaved);
  const [id] = useState(() => chosenId ?? unfinished?.id ?? newClientId());
  const others = useMyDogs().data?.items.filter((dog) => dog.role === 'owner' && dog.id !== id);
  if (others && others.length >= limits.dogsPerAccount) {
    return (
      <Page>
        <HeaderOptions />
        <Notice
          icon="paw"
          title={t('dogs.editor.full', { count: others.length })}
          message={t('dogs.editor.fullHint', { count: limits.dogsPerAccount })}
        />
      </Page>
    );
  }
  return <DogEditorPage id={id} {...props} />;
}
