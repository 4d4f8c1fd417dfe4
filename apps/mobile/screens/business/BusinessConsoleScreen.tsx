import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { PagedList } from '@/components/layout/PagedList';
import { ListingCard } from '@/components/services/ListingCard';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useMyListings } from '@/hooks/use-listings';
import type { ScreenProps } from '@/navigation/params';

export function BusinessConsoleScreen({ navigation }: ScreenProps<'BusinessConsole'>): ReactNode {
  const { t } = useTranslation();
  const listings = useMyListings();
  const create = {
    label: t('business.create'),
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
            title={t('business.empty')}
            message={t('business.emptyHint')}
            action={create}
          />
        }
      />
    </>
  );
}
