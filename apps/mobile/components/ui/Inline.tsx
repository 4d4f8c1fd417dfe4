import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** `chips` wraps with no gap between lines, since a chip's touch target already leaves one. */
  wrap?: boolean | 'chips';
}

/** Children side by side. */
export function Inline({ gap = 'sm', wrap = false, style, ...rest }: Props): ReactNode {
  const gaps = { columnGap: space[gap], rowGap: wrap === 'chips' ? 0 : space[gap] };
  return <View style={[styles.inline, gaps, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
