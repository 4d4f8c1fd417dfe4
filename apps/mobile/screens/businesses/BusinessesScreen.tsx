import type { Category, Listing } from '@dos/core/api/businesses/listings';
import { limits } from '@dos/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessMap } from '@/components/businesses/BusinessMap';
import { CategoryFilter } from '@/components/businesses/CategoryFilter';
import { ListingCard } from '@/components/businesses/ListingCard';
import { PagedList } from '@/components/layout/PagedList';
import { TabPage } from '@/components/layout/TabPage';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useListingSearch } from '@/hooks/businesses/use-listings';
import { useHomePosition } from '@/hooks/places/use-home-area';

export function BusinessesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useHomePosition();
  const [category, setCategory] = useState<Category>();
  const [wantsMap, setWantsMap] = useState(true);
  const query = useListingSearch(category);
  const open = ({ id }: Listing): void => navigation.navigate('Listing', { businessId: id });
  // An empty or failed search has no pins, and the list says why.
  const canShowPins = query.isPending || Boolean(query.data?.length);

  const empty = category ? (
    <Notice
      icon="storefront-outline"
      title={t('businesses.directory.emptyCategory')}
      message={t('businesses.directory.emptyCategoryHint', { km: limits.serviceKm })}
      action={{ label: t('businesses.directory.showAll'), onPress: () => setCategory(undefined) }}
    />
  ) : (
    <Notice
      icon="storefront-outline"
      title={t('businesses.directory.empty')}
      message={t('businesses.directory.emptyHint', { km: limits.serviceKm })}
      action={{
        label: t('businesses.console.create'),
        onPress: () => navigation.navigate('ListingEditor'),
      }}
    />
  );

  return (
    <TabPage
      title={t('navigation.Businesses')}
      action={
        canShowPins && (
          <IconButton
            colour="text"
            ground="fill"
            icon={wantsMap ? 'list' : 'map-outline'}
            label={t(wantsMap ? 'businesses.directory.showList' : 'businesses.directory.showMap')}
            onPress={() => setWantsMap(!wantsMap)}
          />
        )
      }
    >
      <CategoryFilter value={category} onChange={setCategory} />
      {wantsMap && canShowPins && home ? (
        <BusinessMap home={home} query={query} onOpen={open} />
      ) : (
        <PagedList
          key={category}
          query={query}
          renderItem={(listing) => <ListingCard listing={listing} onPress={() => open(listing)} />}
          empty={empty}
        />
      )}
    </TabPage>
  );
}
