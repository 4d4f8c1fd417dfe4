import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import { radius } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ count, style }: Props): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" colour="white" strong centred maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: palette.solidRed,
  },
}));
