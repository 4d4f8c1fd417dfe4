import { createContext } from 'react';
import type { typeScale } from '@/theme/tokens';

/** How far text follows the phone's text size. `confined` is for a bar or a tile that cannot grow. */
export const GROWTH = { full: 2, confined: 1.3 } as const;

/** Titles start large, so they grow less, and still end up above the body. */
export const TITLE_GROWTH: Partial<Record<keyof typeof typeScale, number>> = {
  largeTitle: 1.3,
  title: 1.5,
  heading: 1.7,
};

export const GrowthLimit = createContext<number>(GROWTH.full);
