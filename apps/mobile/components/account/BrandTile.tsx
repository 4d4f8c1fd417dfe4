import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mark } from '@/theme/mark';
import { palettes, radius } from '@/theme/tokens';
import { BrandMark } from './BrandMark';

export function BrandTile(): ReactNode {
  return (
    <LinearGradient aria-hidden colors={mark.gradient} style={styles.tile}>
      <BrandMark size={50} fill={palettes.light.white} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
