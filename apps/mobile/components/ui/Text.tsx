import { use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from '@/theme/styles';
import { font, typeScale, type Colour } from '@/theme/tokens';
import { LiveText } from './LiveText';
import { GrowthLimit, TITLE_GROWTH } from './text-growth';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  strong?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  strong,
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  const limit = use(GrowthLimit);
  const isLive = rest['aria-live'] !== undefined || rest.role === 'alert' || rest.role === 'status';
  const Body = isLive ? LiveText : NativeText;
  return (
    <Body
      maxFontSizeMultiplier={Math.min(limit, TITLE_GROWTH[variant] ?? limit)}
      style={[
        typeScale[variant],
        { color: palette[colour] },
        strong && { fontFamily: font.semibold },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
