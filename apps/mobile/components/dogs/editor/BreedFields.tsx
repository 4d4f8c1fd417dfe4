import { MIXED_BREED, OTHER_BREED, findBreed } from '@dos/core/breeds/catalogue';
import { breedLabel } from '@dos/core/breeds/label';
import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BreedPicker } from '@/components/dogs/BreedPicker';
import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreloadedBreedSearch } from '@/hooks/dogs/use-breed-suggestions';
import type { DogEditor } from '@/hooks/dogs/use-dog-editor';

interface Props {
  editor: DogEditor;
}

export function BreedFields({ editor: { values, fields, errors, edit } }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  usePreloadedBreedSearch();
  const { breed } = values;
  const isOther = breed === OTHER_BREED;
  return (
    <Stack>
      <PickerField
        label={t('dogs.editor.breed')}
        placeholder={t('dogs.breedPicker.search')}
        icon="search"
        value={isOther ? (findBreed(breed)?.name ?? '') : breed && breedLabel(fields)}
        error={errors.breed}
        onPress={() => setIsPicking(true)}
      />
      {isOther && (
        <TextField
          label={t('dogs.editor.breedOther')}
          value={values.breedOther}
          onChangeText={(breedOther) => edit({ breedOther })}
          limit={limits.name}
          error={errors.breedOther}
          autoCapitalize="words"
        />
      )}
      {breed !== '' && breed !== MIXED_BREED && (
        <RowGroup>
          <SwitchRow
            label={t('dogs.editor.mix')}
            detail={t('dogs.editor.mixHint')}
            value={values.isMix}
            onChange={(isMix) => edit({ isMix })}
          />
        </RowGroup>
      )}
      {isPicking && (
        <BreedPicker
          value={[breed]}
          onChange={([chosen = breed], typed) =>
            edit({ breed: chosen, breedOther: typed || values.breedOther })
          }
          onChooseMix={(chosen, second) =>
            edit({ breed: chosen, secondBreed: second ?? null, isMix: true })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </Stack>
  );
}
