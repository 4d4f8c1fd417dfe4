import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow, space } from '@/theme/tokens';

interface Props extends ViewProps {
  /** No padding, for rows and photos that reach the edges. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

const useStyles = paletteStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    boxShadow: shadow.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
}));
