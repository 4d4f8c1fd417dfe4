import { useEffect, useEffectEvent, useState } from 'react';
import { middleOf, moved, type Point } from '../geometry/camera';
import type { DesktopInput } from './use-desktop-input';
import { TAP_SLOP } from './use-touch-gestures';

const KEY_STEP = 64;
const WHEEL_PIXELS_PER_LEVEL = 240;
/** A pinch on a trackpad arrives as small turns of the wheel with Ctrl held. */
const PINCH_PIXELS_PER_LEVEL = 60;

const KEY_MOVES: Record<string, Partial<Point & { zoom: number }>> = {
  ArrowLeft: { x: KEY_STEP },
  ArrowRight: { x: -KEY_STEP },
  ArrowUp: { y: KEY_STEP },
  ArrowDown: { y: -KEY_STEP },
  '+': { zoom: 1 },
  '=': { zoom: 1 },
  '-': { zoom: -1 },
};

/** The wheel zooms, arrows pan, plus and minus zoom, and Enter taps the middle of the map. */
export function useDesktopInput({ surface, view, onMove, onTap }: DesktopInput): {
  hasKeyboardFocus: boolean;
} {
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);

  const zoomByWheel = useEffectEvent((event: WheelEvent, frame: DOMRect) => {
    event.preventDefault();
    const point = { x: event.clientX - frame.left, y: event.clientY - frame.top };
    const perLevel = event.ctrlKey ? PINCH_PIXELS_PER_LEVEL : WHEEL_PIXELS_PER_LEVEL;
    onMove(moved(view, point, point, -event.deltaY / perLevel));
  });

  const followKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const middle = middleOf(view);
    const move = KEY_MOVES[event.key];
    if (move) {
      const { x = 0, y = 0, zoom } = move;
      onMove(moved(view, middle, { x: middle.x + x, y: middle.y + y }, zoom));
    } else if (event.key === 'Enter' && event.target === event.currentTarget) {
      onTap(middle);
    } else {
      return;
    }
    event.preventDefault();
    setHasKeyboardFocus(true);
  });

  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const { signal } = listening;
    let pressed: Point = { x: 0, y: 0 };

    // Unlike `hidden`, `clip` cannot be scrolled by focusing a marker at the edge.
    Object.assign(element.style, {
      touchAction: 'none',
      userSelect: 'none',
      overflow: 'clip',
      cursor: 'grab',
    });
    element.addEventListener(
      'wheel',
      (event) => zoomByWheel(event, element.getBoundingClientRect()),
      { signal, passive: false },
    );
    element.addEventListener('keydown', (event) => followKey(event), { signal });
    element.addEventListener(
      'focus',
      () => setHasKeyboardFocus(element.matches(':focus-visible')),
      { signal },
    );
    element.addEventListener('blur', () => setHasKeyboardFocus(false), { signal });
    element.addEventListener('pointerdown', ({ x, y }) => (pressed = { x, y }), { signal });
    // A dragged marker stays under the mouse, so the browser would click it on release.
    element.addEventListener(
      'click',
      (event) => {
        const distance = Math.hypot(event.x - pressed.x, event.y - pressed.y);
        if (event.detail > 0 && distance > TAP_SLOP) event.stopPropagation();
      },
      { signal, capture: true },
    );
    return () => listening.abort();
  }, [surface]);

  return { hasKeyboardFocus };
}
