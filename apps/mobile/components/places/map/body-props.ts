import type { Cell, Position } from '@dos/core/places/grid';
import type { ReactElement } from 'react';
import type { Camera, MapFocus, Viewport } from './geometry/camera';

/** A view that stands at a position. */
export interface MapOverlay {
  key: string;
  position: Position;
  /** Which part of its square is at the position. */
  anchor: 'centre' | 'bottom';
  element: ReactElement;
}

/** All that a map's body is asked to draw. Both bodies get the same. */
export interface MapBodyProps {
  label: string;
  view: Viewport;
  coveredBottom: number;
  /** Smallest first. The last is the chosen radius. */
  rings: MapFocus[];
  cells: Cell[];
  overlays: MapOverlay[];
  onMove: (camera: Camera) => void;
  onTap?: (position: Position) => void;
}

/** Opacities of blue, the same in both bodies. */
export const SHADING = { ring: 0.05, cell: 0.2, outerLine: 0.7, innerLine: 0.3 };
