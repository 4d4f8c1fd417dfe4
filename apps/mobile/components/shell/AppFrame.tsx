import type { ReactNode } from 'react';
import { View } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import { size } from '@/theme/tokens';
import { GestureRoot } from './GestureRoot';

interface Props {
  children: ReactNode;
}

/** Fills a phone, and is a centred column on anything wider. */
export function AppFrame({ children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <GestureRoot style={styles.floor}>
      <View style={styles.column}>{children}</View>
    </GestureRoot>
  );
}

const useStyles = paletteStyles((palette) => ({
  floor: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: size.column },
}));
