import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { IconProps } from '@/theme/icons';
import { usePalette } from '@/theme/styles';

/** The library's own component would download its whole font beside the build's subset. */
export function Icon({ name, size = 20, colour = 'text' }: IconProps): ReactNode {
  const color = usePalette()[colour];
  return (
    <Text aria-hidden style={[styles.glyph, { color, fontSize: size }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
