import type { ReactNode } from 'react';
import { ListingTools } from '@/components/business/ListingTools';
import { QueryPage } from '@/components/layout/QueryPage';
import { ReviewList } from '@/components/services/ReviewList';
import { useOwnListing } from '@/hooks/use-listings';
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
