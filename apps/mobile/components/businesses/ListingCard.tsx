import type { Listing } from '@dos/core/api/businesses/listings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { CATEGORY_ICONS } from './category-icons';
import { ratingOf, summaryOf } from './listing-labels';
import { Rating } from './Rating';

interface Props {
  listing: Listing;
  onPress: () => void;
}

export function ListingCard({ listing, onPress }: Props): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [cover] = listing.photoUrls;
  return (
    <Card flush>
      <Tappable
        aria-label={[listing.name, summaryOf(listing), ratingOf(listing, 'ratingName')].join(', ')}
        onPress={() => onPress()}
        style={styles.row}
      >
        {!hasLargeText && (
          <View style={styles.tile}>
            {cover ? (
              <Photo url={cover} size="thumb" style={StyleSheet.absoluteFill} />
            ) : (
              <Icon name={CATEGORY_ICONS[listing.category]} size={28} colour="blue" />
            )}
          </View>
        )}
        <View style={styles.words}>
          <Text strong numberOfLines={hasLargeText ? 4 : 2}>
            {listing.name}
          </Text>
          <Text variant="footnote" colour="secondary">
            {summaryOf(listing)}
          </Text>
          <Rating listing={listing} />
        </View>
        <Icon name="chevron-forward" size={16} colour="secondary" />
      </Tappable>
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.blueTint,
  },
  words: { flex: 1, gap: 2 },
}));
