import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnfinishedDog } from '@/hooks/dogs/use-dog-drafts';
import { usePhotoUrl } from '@/hooks/photos/use-photo-state';
import { DogRow } from './DogRow';

interface Props extends Pick<UnfinishedDog, 'id' | 'values'> {
  isBeingSaved?: boolean;
  isStranded?: boolean;
}

export function UnfinishedDogRow({ id, values, isBeingSaved, isStranded }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cover = usePhotoUrl(values.photoKeys[0]);
  const next = t(isBeingSaved ? 'saving.notYetSaved' : 'account.me.finishDraft');
  return (
    <DogRow
      dog={{
        id,
        name: values.name.trim() || t('dogs.editor.unnamed'),
        photoUrls: cover ? [cover] : [],
      }}
      summary={isStranded ? t('saving.unsaved.summary') : next}
      marks={[
        isBeingSaved
          ? { label: t('saving.inProgress'), icon: 'sync', tone: 'amber' }
          : { label: t('dogs.mark.draft'), icon: 'create', tone: 'amber' },
      ]}
      onPress={() => navigation.navigate('DogEditor', { dogId: id })}
    />
  );
}
