import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one under another. */
export function Stack({ gap = 'md', style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}
