import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';

interface Props {
  count?: number;
  height?: number;
}

export function Skeleton({ count = 4, height = 72 }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height, opacity: 1 - index / (count + 1) }]} />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  stack: { gap: space.md },
  block: { borderRadius: radius.card, backgroundColor: palette.fill },
}));
