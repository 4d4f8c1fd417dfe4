import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogAvatar } from '@/components/dogs/DogAvatar';
import { PagedList } from '@/components/layout/PagedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { breedAndAge } from '@/hooks/dogs/wording';
import { bringBack, usePassedDogs } from '@/hooks/nearby/passes';
import type { ScreenProps } from '@/navigation/params';

export function PassesScreen({ navigation }: ScreenProps<'Passes'>): ReactNode {
  const { t } = useTranslation();
  const query = usePassedDogs();
  return (
    <PagedList
      query={query}
      renderItem={(dog) => (
        <Card flush>
          <Row
            leading={<DogAvatar dog={dog} />}
            label={dog.name}
            detail={breedAndAge(dog)}
            trailing={
              <Button
                compact
                variant="plain"
                label={t('nearby.passes.remove')}
                accessibleName={t('nearby.passes.removeNamed', { name: dog.name })}
                onPress={() => void bringBack(dog)}
              />
            }
            onPress={() => navigation.navigate('Dog', { dogId: dog.id })}
          />
        </Card>
      )}
      empty={
        <Notice
          icon="eye-off-outline"
          title={t('nearby.passes.emptyTitle')}
          message={t('nearby.passes.emptyHint')}
        />
      }
    />
  );
}
