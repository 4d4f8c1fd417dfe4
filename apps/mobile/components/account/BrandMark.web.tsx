import type { ReactNode } from 'react';
import { mark } from '@/theme/mark';

/** The browser's own elements keep react-native-svg out of the first download. */
export function BrandMark({ size, fill }: { size: number; fill: string }): ReactNode {
  return (
    <svg width={size} height={size} viewBox="0 0 100 100" fill={fill}>
      <path d={mark.pad} />
      {mark.toes.map((toe) => (
        <ellipse key={toe.cx} {...toe} />
      ))}
    </svg>
  );
}
