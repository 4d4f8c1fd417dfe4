import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { font, type Colour } from '@/theme/tokens';
import type { Point } from '../geometry/camera';

interface Props {
  /** The middle of the text. */
  at: Point;
  fontSize: number;
  colour: Colour;
  strong: boolean;
  children: string;
}

const BASELINE_DROP = 0.36;

/** Text on a rim of the ground's colour, so it reads over lines and patterns. */
export function HaloText({ at, fontSize, colour, strong, children }: Props): ReactNode {
  const palette = usePalette();
  const text = {
    x: at.x,
    y: at.y + fontSize * BASELINE_DROP,
    fontSize,
    fontFamily: strong ? font.semibold : font.regular,
    textAnchor: 'middle',
    children,
  } as const;
  return (
    <>
      <Text
        {...text}
        fill="none"
        stroke={palette.mapGround}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Text {...text} fill={palette[colour]} />
    </>
  );
}
