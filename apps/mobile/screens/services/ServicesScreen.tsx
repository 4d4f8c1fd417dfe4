import type { Category, Listing } from '@dos/core/api/businesses';
import { limits } from '@dos/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { TabPage } from '@/components/layout/TabPage';
import { CategoryFilter } from '@/components/services/CategoryFilter';
import { ListingCard } from '@/components/services/ListingCard';
import { ServiceMap } from '@/components/services/ServiceMap';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useHomePosition } from '@/hooks/use-home-area';
import { useListingSearch } from '@/hooks/use-listings';

export function ServicesScreen(): ReactNode {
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
      title={t('services.emptyCategory')}
      message={t('services.emptyCategoryHint', { km: limits.serviceKm })}
      action={{ label: t('services.showAll'), onPress: () => setCategory(undefined) }}
    />
  ) : (
    <Notice
      icon="storefront-outline"
      title={t('services.empty')}
      message={t('services.emptyHint', { km: limits.serviceKm })}
      action={{ label: t('business.create'), onPress: () => navigation.navigate('ListingEditor') }}
    />
  );

  return (
    <TabPage
      title={t('navigation.Services')}
      action={
        canShowPins && (
          <IconButton
            colour="text"
            ground="fill"
            icon={wantsMap ? 'list' : 'map-outline'}
            label={t(wantsMap ? 'services.showList' : 'services.showMap')}
            onPress={() => setWantsMap(!wantsMap)}
          />
        )
      }
    >
      <CategoryFilter value={category} onChange={setCategory} />
      {wantsMap && canShowPins && home ? (
        <ServiceMap home={home} query={query} onOpen={open} />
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
