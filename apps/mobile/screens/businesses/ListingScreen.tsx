import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingDetails } from '@/components/businesses/ListingDetails';
import { ReviewList } from '@/components/businesses/ReviewList';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { QueryPage } from '@/components/layout/QueryPage';
import { IconButton } from '@/components/ui/IconButton';
import { useListing } from '@/hooks/businesses/use-listings';
import type { ScreenProps } from '@/navigation/params';

export function ListingScreen({ route, navigation }: ScreenProps<'Listing'>): ReactNode {
  const { t } = useTranslation();
  const { businessId } = route.params;
  const query = useListing(businessId);
  const listing = query.data;
  const report = (): void =>
    navigation.navigate('Report', { targetType: 'business', targetId: businessId });

  return (
    <>
      <HeaderOptions>
        {listing && !listing.isMine && (
          <IconButton icon="flag-outline" label={t('safety.report.business')} onPress={report} />
        )}
      </HeaderOptions>
      {listing ? (
        <ReviewList listing={listing}>
          <ListingDetails listing={listing} />
        </ReviewList>
      ) : (
        <QueryPage query={query}>{() => null}</QueryPage>
      )}
    </>
  );
}
