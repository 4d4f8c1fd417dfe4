import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { AreaSummary } from '@/hooks/nearby/areas';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow } from '@/theme/tokens';

interface Props {
  area: AreaSummary;
  isChosen: boolean;
}

const SIDE = 42;
const LARGEST_COUNT = 999;

/** A tile like the square beneath it, with no point that could be taken for a house. */
export function AreaMarker({ area: { photoUrl, count }, isChosen }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.tile, isChosen && styles.chosen]}>
        {photoUrl ? (
          <Photo url={photoUrl} size="thumb" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="paw" colour="blue" />
        )}
      </View>
      <View style={styles.count}>
        <Text variant="caption" colour="white" strong centred maxFontSizeMultiplier={1.2}>
          {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  tile: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: palette.raised,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
  chosen: { borderColor: palette.blue, transform: [{ scale: 1.15 }] },
  count: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    minWidth: 19,
    paddingHorizontal: 4,
    borderWidth: 1.5,
    borderRadius: radius.full,
    borderColor: palette.raised,
    backgroundColor: palette.solidBlue,
  },
}));
