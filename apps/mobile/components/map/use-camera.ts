import { useState } from 'react';
import {
  cameraOn,
  cameraPlacing,
  middleOf,
  type Camera,
  type MapFocus,
  type Size,
  type Viewport,
} from './geometry/camera';

interface CameraControls {
  view: Viewport;
  moveTo: (camera: Camera) => void;
  zoomBy: (levels: number) => void;
  recentre: () => void;
}

/** Fits the focus until the user moves the map, and again whenever the focus changes. */
export function useCamera(focus: MapFocus, size: Size, coveredBottom: number): CameraControls {
  const focusKey = [focus.centre.lat, focus.centre.lng, focus.radiusKm].join();
  const [move, setMove] = useState<{ focusKey: string; camera: Camera } | null>(null);
  if (move && move.focusKey !== focusKey) setMove(null);

  const camera = move?.camera ?? cameraOn(focus, size, coveredBottom);
  const moveTo = (next: Camera): void => setMove({ focusKey, camera: next });
  return {
    view: { ...camera, ...size },
    moveTo,
    zoomBy: (levels) =>
      moveTo(cameraPlacing(camera.centre, middleOf(size), camera.zoom + levels, size)),
    recentre: () => setMove(null),
  };
}
