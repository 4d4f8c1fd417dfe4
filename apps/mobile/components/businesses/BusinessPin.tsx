import type { Listing } from '@dos/core/api/businesses/listings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow } from '@/theme/tokens';
import { CATEGORY_ICONS } from './category-icons';

interface Props {
  /** The nearest of the listings that share this spot on the screen. */
  listing: Listing;
  count: number;
}

export function BusinessPin({ listing, count }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon name={CATEGORY_ICONS[listing.category]} size={18} colour="white" />
      {count > 1 && (
        <View style={styles.count}>
          <Text variant="caption" strong centred allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: palette.white,
    backgroundColor: palette.solidBlue,
    boxShadow: shadow.card,
  },
  count: {
    position: 'absolute',
    top: -7,
    right: -7,
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: palette.raised,
    boxShadow: shadow.card,
  },
}));
