import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { CardSkeleton } from '@/components/nearby/CardSkeleton';
import { NeighbourCard } from '@/components/nearby/NeighbourCard';
import { Notice } from '@/components/ui/Notice';
import { useFavourites } from '@/hooks/nearby/use-favourites';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { useSavedCovers } from '@/hooks/nearby/use-saved-covers';
import type { ScreenProps } from '@/navigation/params';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>): ReactNode {
  const { t } = useTranslation();
  const query = useFavourites();
  const { living } = useOwnDogs();
  useSavedCovers(query.data, 'card');
  return (
    <PagedList
      query={query}
      renderItem={(dog) => <NeighbourCard dog={dog} ownDogs={living} offersUndo />}
      skeleton={<CardSkeleton />}
      empty={
        <Notice
          icon="heart-outline"
          title={t('nearby.favourites.emptyTitle')}
          message={t('nearby.favourites.emptyHint')}
          action={{
            label: t('nearby.favourites.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Nearby' }),
          }}
        />
      }
    />
  );
}
