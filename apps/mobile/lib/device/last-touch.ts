/** From one lift of the finger to the next. */
const DOUBLE_TAP_MS = 450;
/** About half of the smallest control, so that its neighbour can be tapped straight away. */
const DOUBLE_TAP_POINTS = 24;

interface Touch {
  x: number;
  y: number;
  /** The event's own time, so that a busy app does not stretch or shrink the gap. */
  at: number;
}

let last: Touch | undefined;

/** Notes a touch, and says whether it came right after the one before and at the same spot. */
export function followsLastTouch(touch: Touch): boolean {
  // A keyboard or a screen reader presses at no spot.
  if (!touch.x && !touch.y) return false;
  const previous = last;
  last = touch;
  return (
    previous !== undefined &&
    touch.at - previous.at < DOUBLE_TAP_MS &&
    Math.hypot(touch.x - previous.x, touch.y - previous.y) < DOUBLE_TAP_POINTS
  );
}
