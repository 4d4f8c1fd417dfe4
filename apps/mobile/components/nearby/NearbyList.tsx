import type { NearbyDog } from '@dos/core/api/nearby';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstDogCard } from '@/components/dogs/FirstDogCard';
import { PagedList } from '@/components/layout/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { OpenWalks } from '@/components/walks/OpenWalks';
import { refreshNearby, useMatches } from '@/hooks/nearby/use-nearby';
import { useNearbyDogs } from '@/hooks/nearby/use-nearby-dogs';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { useSavedCovers } from '@/hooks/nearby/use-saved-covers';
import { useListQuery } from '@/hooks/nearby/use-search';
import { useNearbyOrigin } from '@/hooks/nearby/use-visiting';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { useNearbySearch } from '@/stores/nearby/search';
import { CardSkeleton } from './CardSkeleton';
import { ListControls } from './ListControls';
import { NeighbourCard } from './NeighbourCard';
import { NeighbourRow } from './NeighbourRow';
import { NoDogs } from './NoDogs';

/** The first screen is for dogs, so open walks come after this many. */
const DOGS_BEFORE_WALKS = { cards: 1, rows: 6 };

type Props = Pick<ComponentProps<typeof ListControls>, 'onOpen'>;

export function NearbyList({ onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { radiusKm: km, filters, isCompact } = useNearbySearch();
  const search = useListQuery();
  const query = useNearbyDogs();
  const { data: dogs, isPartial } = query;
  const matches = useMatches(filters);
  const { seeking } = useOwnDogs();
  const hasLargeText = useHasLargeText();
  const list = useRef<FlashListRef<NearbyDog>>(null);
  useScrollToTop(list);
  useSavedCovers(dogs, isCompact ? 'thumb' : 'card');

  // Another search or area is another list, which starts at its top.
  const listKey = JSON.stringify([search, useNearbyOrigin()]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);

  const isBrowsing = search.q === undefined;
  const prompt = isBrowsing && <FirstDogCard />;
  const walks = isBrowsing && <OpenWalks />;
  const lastBeforeWalks = dogs?.slice(0, DOGS_BEFORE_WALKS[isCompact ? 'rows' : 'cards']).at(-1);
  const count = matches.isPartial ? dogs?.length : matches.count;
  const summary = count
    ? t(isPartial ? 'nearby.saved.count' : 'nearby.summary', { count, km })
    : '';

  function renderDog(dog: NearbyDog): ReactElement {
    const isLast = dog.id === lastBeforeWalks?.id;
    return (
      <Stack>
        {isCompact ? (
          <NeighbourRow dog={dog} ownDogs={seeking} />
        ) : (
          <NeighbourCard dog={dog} ownDogs={seeking} offersPass />
        )}
        {isLast && hasLargeText && prompt}
        {isLast && walks}
      </Stack>
    );
  }

  return (
    <PagedList
      ref={list}
      testID="nearby-list"
      query={{ ...query, refetch: refreshNearby }}
      renderItem={renderDog}
      getItemType={({ id }) =>
        (isCompact ? 'row' : 'card') + (id === lastBeforeWalks?.id ? '+' : '')
      }
      header={
        dogs?.length !== 0 && (
          <>
            {!hasLargeText && prompt}
            <ListControls summary={summary} onOpen={onOpen} />
          </>
        )
      }
      footer={
        isPartial &&
        dogs?.length !== 0 && (
          <Text variant="footnote" colour="secondary" centred>
            {t('nearby.saved.end')}
          </Text>
        )
      }
      skeleton={isCompact ? <Skeleton count={6} height={88} /> : <CardSkeleton />}
      empty={
        <Stack>
          <NoDogs isPartial={isPartial} prompt={prompt} />
          {walks}
        </Stack>
      }
    />
  );
}
