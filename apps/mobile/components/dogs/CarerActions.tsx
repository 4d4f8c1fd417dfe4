import type { CaredDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useCareMarks } from '@/hooks/dogs/use-care-marks';
import { CareRows } from './CareRows';
import { CareStatus } from './CareStatus';

interface Props {
  dog: CaredDog;
}

export function CarerActions({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack>
      <CareStatus marks={useCareMarks(dog)} />
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('DogEditor', { dogId: dog.id })}
      />
      <CareRows dogId={dog.id} />
    </Stack>
  );
}
