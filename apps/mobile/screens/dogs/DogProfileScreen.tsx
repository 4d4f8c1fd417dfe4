import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogProfilePage } from '@/components/dogs/profile/DogProfilePage';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { QueryPage } from '@/components/layout/QueryPage';
import { StaleNote } from '@/components/layout/StaleNote';
import { useDogProfile } from '@/hooks/dogs/use-dogs';
import type { ScreenProps } from '@/navigation/params';

export function DogProfileScreen({ route }: ScreenProps<'Dog'>): ReactNode {
  const { t } = useTranslation();
  const query = useDogProfile(route.params.dogId);
  if (!query.data) {
    // A dog that has just been hidden takes its name out of the header too.
    return (
      <>
        <HeaderOptions title={t('navigation.Dog')} />
        <QueryPage query={query}>{() => null}</QueryPage>
      </>
    );
  }
  return <DogProfilePage dog={query.data} staleNote={<StaleNote query={query} />} />;
}
