import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { palettes, radius } from '@/theme/tokens';

/** The margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

interface Props {
  text: string;
  label: string;
}

/** Dark on light in either scheme, since many scanners cannot read the reverse. */
export function QrCode({ text, label }: Props): ReactNode {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const modules = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={palettes.light.card} />
        <Path d={modules} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: 260,
    height: 260,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});
