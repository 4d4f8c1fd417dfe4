import type { CoverFocus } from '@dos/core/api/dogs';
import type { ReactElement } from 'react';

export const GRID_COLUMNS = 3;
export const GRID_GAP = 8;
export const DRAG_DELAY_MS = 250;

export interface TileGridProps {
  keys: string[];
  renderTile: (key: string, index: number) => ReactElement;
  onMove: (key: string, toIndex: number) => void;
}

export interface TilePictureProps {
  url: string;
  focus?: CoverFocus;
}
