import { useState } from 'react';
import {
  cameraOn,
  cameraPlacing,
  cameraUncovering,
  middleOf,
  type Camera,
  type KeptInView,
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
export function useCamera(
  focus: MapFocus,
  size: Size,
  coveredBottom: number,
  kept?: KeptInView,
): CameraControls {
  const focusKey = [focus.centre.lat, focus.centre.lng, focus.radiusKm].join();
  const [move, setMove] = useState<{ focusKey: string; camera: Camera } | null>(null);
  if (move && move.focusKey !== focusKey) setMove(null);

  const camera = move?.camera ?? cameraOn(focus, size, coveredBottom);
  const moveTo = (next: Camera): void => setMove({ focusKey, camera: next });
  const view = { ...camera, ...size };

  // Once for each choice, so that the user can still drag it out of sight.
  const keptKey = JSON.stringify(kept);
  const [uncoveredKey, setUncoveredKey] = useState<string>();
  if (keptKey !== uncoveredKey) {
    setUncoveredKey(keptKey);
    const uncovering = kept && cameraUncovering(kept, view);
    if (uncovering) moveTo(uncovering);
  }

  return {
    view,
    moveTo,
    zoomBy: (levels) =>
      moveTo(cameraPlacing(camera.centre, middleOf(size), camera.zoom + levels, size)),
    recentre: () => setMove(null),
  };
}
