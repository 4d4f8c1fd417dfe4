import type { ReactNode } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { mark } from '@/theme/mark';

export function BrandMark({ size, fill }: { size: number; fill: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill={fill}>
      <Path d={mark.pad} />
      {mark.toes.map((toe) => (
        <Ellipse key={toe.cx} {...toe} />
      ))}
    </Svg>
  );
}
