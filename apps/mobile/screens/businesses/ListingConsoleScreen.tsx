import type { ReactNode } from 'react';
import { ListingTools } from '@/components/businesses/ListingTools';
import { ReviewList } from '@/components/businesses/ReviewList';
import { QueryPage } from '@/components/layout/QueryPage';
import { useOwnListing } from '@/hooks/businesses/use-listings';
import type { ScreenProps } from '@/navigation/params';

export function ListingConsoleScreen({
  route,
  navigation,
}: ScreenProps<'ListingConsole'>): ReactNode {
  const query = useOwnListing(route.params.businessId);
  const listing = query.data;
  if (!listing) return <QueryPage query={query}>{() => null}</QueryPage>;
  return (
    <ReviewList listing={listing}>
      <ListingTools listing={listing} onDeleted={navigation.goBack} />
    </ReviewList>
  );
}
