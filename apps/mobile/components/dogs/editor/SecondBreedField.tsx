import { dogFields } from '@dos/core/api/dogs';
import { findBreed } from '@dos/core/breeds/catalogue';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BreedPicker } from '@/components/dogs/BreedPicker';
import { PickerField } from '@/components/forms/PickerField';
import type { DogEditor } from '@/hooks/dogs/use-dog-editor';
import { showToast } from '@/lib/toast';

interface Props {
  editor: DogEditor;
}

export function SecondBreedField({ editor: { fields, edit } }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { breed, secondBreed, isMix } = fields;
  if (!isMix) return null;

  function choose(id: string | undefined): void {
    const isNamed = id !== breed && dogFields.shape.secondBreed.safeParse(id).success;
    edit({ secondBreed: isNamed ? id : null });
    if (!isNamed) showToast(t('dogs.editor.secondBreedUnnamed'));
  }

  return (
    <>
      <PickerField
        label={t('dogs.editor.secondBreed')}
        placeholder={t('dogs.editor.secondBreedPlaceholder')}
        icon="search"
        value={findBreed(secondBreed ?? '')?.name ?? ''}
        onPress={() => setIsPicking(true)}
        onClear={() => edit({ secondBreed: null })}
      />
      {isPicking && (
        <BreedPicker
          value={secondBreed ? [secondBreed] : []}
          onChange={([id]) => choose(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
