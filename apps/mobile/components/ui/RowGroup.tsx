import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { Card } from './Card';

interface Props {
  children: ReactNode;
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? row : [<View key={`above-${index}`} style={styles.hairline} />, row],
      )}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  hairline: {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.lg,
    backgroundColor: palette.separator,
  },
}));
