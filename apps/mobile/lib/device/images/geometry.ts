import { limits } from '@dos/core/limits';

interface Dimensions {
  width: number;
  height: number;
}

/** Within the upload limit on its long side, and never enlarged. */
export function uploadDimensions({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, limits.photoLongSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/**
 * How far along its slack a cropped photo slides on each axis. Sliding twice as far
 * as the focus is off centre keeps room around a head that is near an edge, whatever the frame.
 */
export function cropPosition({ x, y }: { x: number; y: number }): { left: string; top: string } {
  const slide = (focus: number): string => `${Math.round(clampFraction(2 * focus - 0.5) * 100)}%`;
  return { left: slide(x), top: slide(y) };
}
