import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingCard } from '@/components/businesses/ListingCard';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { PagedList } from '@/components/layout/PagedList';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useMyListings } from '@/hooks/businesses/use-listings';
import type { ScreenProps } from '@/navigation/params';

export function BusinessConsoleScreen({ navigation }: ScreenProps<'BusinessConsole'>): ReactNode {
  const { t } = useTranslation();
  const listings = useMyListings();
  const create = {
    label: t('businesses.console.create'),
    onPress: () => navigation.navigate('ListingEditor'),
  };
  return (
    <>
      <HeaderOptions>
        {Boolean(listings.data?.length) && <IconButton icon="add" {...create} />}
      </HeaderOptions>
      <PagedList
        query={listings}
        renderItem={(listing) => (
          <ListingCard
            listing={listing}
            onPress={() => navigation.navigate('ListingConsole', { businessId: listing.id })}
          />
        )}
        empty={
          <Notice
            icon="storefront-outline"
            title={t('businesses.console.empty')}
            message={t('businesses.console.emptyHint')}
            action={create}
          />
        }
      />
    </>
  );
}
