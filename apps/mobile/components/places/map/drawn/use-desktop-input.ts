import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Camera, Point, Viewport } from '../geometry/camera';

export interface DesktopInput {
  surface: RefObject<View | null>;
  view: Viewport;
  onMove: (camera: Camera) => void;
  onTap: (point: Point) => void;
}

/** A phone has no wheel or arrow keys. */
export function useDesktopInput(_input: DesktopInput): { hasKeyboardFocus: boolean } {
  return { hasKeyboardFocus: false };
}
