import type { Listing } from '@dos/core/api/businesses/listings';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { ratingOf } from './listing-labels';

interface Props {
  listing: Listing;
}

export function Rating({ listing }: Props): ReactNode {
  const isRated = listing.ratingCount > 0;
  return (
    <Inline accessible role="img" aria-label={ratingOf(listing, 'ratingName')} gap="xs">
      {isRated && <Icon name="star" size={15} colour="amber" />}
      <Text variant="detail" strong={isRated} colour={isRated ? 'text' : 'secondary'}>
        {ratingOf(listing, 'rating')}
      </Text>
    </Inline>
  );
}
