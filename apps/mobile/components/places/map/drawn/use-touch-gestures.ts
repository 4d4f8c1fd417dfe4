import { useRef, type RefObject } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers, View } from 'react-native';
import { moved, type Camera, type Point, type Viewport } from '../geometry/camera';

interface TouchGestures {
  surface: RefObject<View | null>;
  view: Viewport;
  onMove: (camera: Camera) => void;
  onTap: (point: Point) => void;
}

/** One finger or two, in page coordinates. */
interface Grip {
  fingers: number;
  middle: Point;
  spread: number;
}

/** A finger that strays less than this is still tapping. */
export const TAP_SLOP = 6;

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    fingers: nativeEvent.touches.length,
    middle: { x: (first.pageX + second.pageX) / 2, y: (first.pageY + second.pageY) / 2 },
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

function hasStrayed(start: Grip, now: Grip): boolean {
  const distance = Math.hypot(now.middle.x - start.middle.x, now.middle.y - start.middle.y);
  return now.fingers > 1 || distance > TAP_SLOP;
}

/** Drag, pinch and tap. A drag that starts on a marker is taken over from it. */
export function useTouchGestures({
  surface,
  view,
  onMove,
  onTap,
}: TouchGestures): GestureResponderHandlers {
  // Each move is measured from where the grip began, so skipped frames lose nothing.
  const start = useRef<{ grip: Grip; view: Viewport } | null>(null);
  const latest = useRef<Camera | null>(null);
  const tap = useRef<Point | null>(null);
  const origin = useRef<Point>({ x: 0, y: 0 });

  const withinMap = ({ x, y }: Point): Point => ({
    x: x - origin.current.x,
    y: y - origin.current.y,
  });

  function regrip(event: GestureResponderEvent): void {
    const grip = gripOf(event);
    if (grip.fingers > 1) tap.current = null;
    start.current = { grip, view: { ...view, ...latest.current } };
  }

  return {
    onStartShouldSetResponderCapture(event) {
      if (event.nativeEvent.touches.length > 1) return true;
      start.current = { grip: gripOf(event), view };
      latest.current = null;
      tap.current = null;
      surface.current?.measure((_x, _y, _width, _height, x, y) => (origin.current = { x, y }));
      return false;
    },
    onStartShouldSetResponder({ nativeEvent }) {
      tap.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      return true;
    },
    onMoveShouldSetResponderCapture: (event) =>
      start.current !== null && hasStrayed(start.current.grip, gripOf(event)),
    // Returning true keeps Android's scroll views from taking the gesture.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const grip = gripOf(event);
      if (!start.current || (tap.current && !hasStrayed(start.current.grip, grip))) return;
      tap.current = null;
      const from = start.current.grip;
      const zoomChange = from.spread && grip.spread ? Math.log2(grip.spread / from.spread) : 0;
      latest.current = moved(
        start.current.view,
        withinMap(from.middle),
        withinMap(grip.middle),
        zoomChange,
      );
      onMove(latest.current);
    },
    onResponderRelease() {
      if (tap.current) onTap(tap.current);
      start.current = null;
    },
  };
}
