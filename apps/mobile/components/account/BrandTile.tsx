import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { mark } from '@/theme/mark';
import { palettes, radius } from '@/theme/tokens';

export function BrandTile(): ReactNode {
  return (
    <LinearGradient aria-hidden colors={mark.gradient} style={styles.tile}>
      <Svg width={50} height={50} viewBox="0 0 100 100" fill={palettes.light.white}>
        <Path d={mark.pad} />
        {mark.toes.map((toe) => (
          <Ellipse key={toe.cx} {...toe} />
        ))}
      </Svg>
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
