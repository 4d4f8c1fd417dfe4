import type { CaredDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareRows } from '@/components/dogs/CareRows';
import { CareStatus } from '@/components/dogs/CareStatus';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useCareMarks } from '@/hooks/dogs/use-care-marks';
import { Remembrance } from './Remembrance';
import { Suggestions } from './Suggestions';

interface Props {
  dog: CaredDog;
}

export function CarerActions({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const marks = useCareMarks(dog);
  return (
    <Stack>
      {!dog.hasDied && <CareStatus marks={marks} />}
      {dog.hasDied ? <Remembrance dog={dog} /> : <Suggestions dog={dog} />}
      <Button
        variant={dog.hasDied ? 'neutral' : 'filled'}
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('DogEditor', { dogId: dog.id })}
      />
      <CareRows dogId={dog.id} />
    </Stack>
  );
}
