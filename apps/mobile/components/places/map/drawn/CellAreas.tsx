import type { Cell } from '@dos/core/places/grid';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { SHADING } from '../body-props';
import { toScreen, type Viewport } from '../geometry/camera';
import { cellBounds } from '../geometry/shapes';

interface Props {
  cells: Cell[];
  view: Viewport;
}

const LARGEST_CORNER = 10;
/** The gap that keeps neighbouring cells apart, as a share of a cell's width. */
const INSET = 0.03;

function roundedOutline(cell: Cell, view: Viewport): string {
  const { northWest, southEast } = cellBounds(cell);
  const from = toScreen(northWest, view);
  const to = toScreen(southEast, view);
  // A cell on the far side of the world has one edge at either end of the map.
  if (to.x < from.x) return '';
  const inset = Math.min(1.5, (to.x - from.x) * INSET);
  const r = Math.min(LARGEST_CORNER, (to.x - from.x) / 5);
  const across = to.x - from.x - 2 * (inset + r);
  const down = to.y - from.y - 2 * (inset + r);
  const corner = (x: number, y: number): string => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
  return (
    `M${from.x + inset + r} ${from.y + inset}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
  );
}

/** One path for all cells, because a city at 10 km has hundreds. */
export function CellAreas({ cells, view }: Props): ReactNode {
  const { blue } = usePalette();
  if (cells.length === 0) return null;
  return (
    <Path
      d={cells.map((cell) => roundedOutline(cell, view)).join('')}
      fill={blue}
      fillOpacity={SHADING.cell}
      stroke={blue}
      strokeOpacity={SHADING.innerLine}
    />
  );
}
