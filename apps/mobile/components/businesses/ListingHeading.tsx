import type { Listing } from '@dos/core/api/businesses/listings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { summaryOf } from './listing-labels';
import { Rating } from './Rating';

interface Props {
  listing: Listing;
}

export function ListingHeading({ listing }: Props): ReactNode {
  return (
    <Stack gap="xs" style={styles.heading}>
      <Text role="heading" variant="title">
        {listing.name}
      </Text>
      <Inline wrap gap="md">
        <Text variant="detail" colour="secondary">
          {summaryOf(listing)}
        </Text>
        <Rating listing={listing} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.xs } });
