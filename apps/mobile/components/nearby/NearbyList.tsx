import type { NeighbourDog } from '@dos/core/api/dogs';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList } from '@/components/layout/PagedList';
import { Text } from '@/components/ui/Text';
import { OpenWalks } from '@/components/walks/OpenWalks';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { refreshNearby, useMatches, useNearbyDogs } from '@/hooks/nearby/use-nearby';
import { useSavedCovers } from '@/hooks/nearby/use-saved-covers';
import { useNearbySearch } from '@/stores/nearby/search';
import { space } from '@/theme/tokens';
import { CardSkeleton } from './CardSkeleton';
import { NeighbourCard } from './NeighbourCard';
import { NoDogs } from './NoDogs';

export function NearbyList(): ReactNode {
  const { t } = useTranslation();
  const { radiusKm: km, filters } = useNearbySearch();
  const query = useNearbyDogs();
  const { count } = useMatches(filters);
  const ownDogs = useMyDogs().data?.items;
  const list = useRef<FlashListRef<NeighbourDog>>(null);
  useScrollToTop(list);
  useSavedCovers(query.data);

  return (
    <PagedList
      ref={list}
      testID="nearby-list"
      query={{ ...query, refetch: refreshNearby }}
      renderItem={(dog) => <NeighbourCard dog={dog} ownDogs={ownDogs} />}
      header={
        <>
          {query.data?.length !== 0 && <OpenWalks />}
          {(query.isPending || Boolean(query.data?.length)) && (
            <Text aria-live="polite" variant="footnote" colour="secondary" style={styles.summary}>
              {count ? t('nearby.summary', { count, km }) : t('nearby.order')}
            </Text>
          )}
        </>
      }
      skeleton={<CardSkeleton />}
      empty={
        <>
          <NoDogs />
          <OpenWalks />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -space.xs, paddingHorizontal: space.xs },
});
