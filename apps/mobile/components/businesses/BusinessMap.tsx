import type { Listing } from '@dos/core/api/businesses/listings';
import type { Position } from '@dos/core/places/grid';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StaleNote } from '@/components/layout/StaleNote';
import { useBottomClearance } from '@/components/layout/use-bottom-clearance';
import { PlaceMap } from '@/components/places/map/PlaceMap';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import type { PagedQuery } from '@/hooks/api/use-api';
import { space } from '@/theme/tokens';
import { BusinessPin } from './BusinessPin';
import { ListingCard } from './ListingCard';

const FIRST_IN_VIEW = 10;
const LOCAL_KM = 10;

/** Wide enough for the first few local listings, or else for the nearest of all. */
function openingRadiusKm(listings: Listing[]): number {
  const distances = listings.slice(0, FIRST_IN_VIEW).map(({ distanceKm }) => distanceKm ?? 0);
  return (distances.filter((km) => km <= LOCAL_KM).at(-1) ?? distances[0] ?? 1) + 1;
}

interface Props {
  home: Position;
  query: PagedQuery<Listing>;
  onOpen: (listing: Listing) => void;
}

export function BusinessMap({ home, query, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const coveredBottom = useBottomClearance();
  const [sharingASpot, setSharingASpot] = useState<Listing[]>([]);
  const listings = query.data ?? [];

  function open(listing: Listing): void {
    setSharingASpot([]);
    onOpen(listing);
  }

  return (
    <View style={styles.fill}>
      <Stack gap="xs" style={styles.notes}>
        <StaleNote query={query} />
        {query.hasNextPage && (
          <Banner
            icon="location-outline"
            message={t('businesses.directory.nearest', { count: listings.length })}
            action={{ label: t('common.loadMore'), onPress: () => void query.fetchNextPage() }}
          />
        )}
      </Stack>
      <PlaceMap
        label={t('businesses.directory.map')}
        focus={{ centre: home, radiusKm: openingRadiusKm(listings) }}
        coveredBottom={coveredBottom}
        markers={listings.map((listing) => ({ id: listing.id, position: listing, listing }))}
        renderGroup={({ markers }) => (
          <BusinessPin listing={markers[0].listing} count={markers.length} />
        )}
        groupLabel={({ markers: [{ listing }, ...others] }) =>
          others.length > 0
            ? t('businesses.directory.pins', { count: others.length + 1 })
            : t('businesses.directory.pin', {
                name: listing.name,
                category: t(`businesses.directory.category.${listing.category}`),
              })
        }
        onGroupPress={({ markers }) =>
          markers.length > 1
            ? setSharingASpot(markers.map(({ listing }) => listing))
            : open(markers[0].listing)
        }
      />
      {sharingASpot.length > 0 && (
        <Sheet
          visible
          title={t('businesses.directory.pins', { count: sharingASpot.length })}
          onClose={() => setSharingASpot([])}
        >
          <Stack>
            {sharingASpot.map((listing) => (
              <ListingCard key={listing.id} listing={listing} onPress={() => open(listing)} />
            ))}
          </Stack>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notes: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
