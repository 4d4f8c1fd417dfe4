import type { Town } from '@dos/core/api/places';
import { isInView, toScreen, type Point, type Viewport } from './camera';

/** A rectangle by its centre. */
export interface Box extends Point {
  width: number;
  height: number;
}

export interface TownLabel {
  town: Town;
  dot: Point;
  box: Box;
  fontSize: number;
  isCity: boolean;
}

const CITY_POPULATION = 150_000;
/** A generous average for Inter, as a share of the font size. Text cannot be measured in time. */
const LETTER_WIDTH = 0.6;
const DOT_GAP = 6;
const BREATHING_ROOM = 10;
/** Labels just outside the view take part too, so that panning does not reshuffle those inside. */
const OFF_SCREEN_MARGIN = 160;
const BESIDE_MARKER = 34;

export function overlaps(a: Box, b: Box, gap = 0): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap
  );
}

function placesAround({ x, y }: Point, width: number, height: number): Box[] {
  const beside = (gap: number): Point[] => [
    { x, y: y + height / 2 + gap },
    { x, y: y - height / 2 - gap },
    { x: x + width / 2 + gap, y },
    { x: x - width / 2 - gap, y },
  ];
  return [...beside(DOT_GAP), ...beside(BESIDE_MARKER)].map((at) => ({ ...at, width, height }));
}

/** Names the largest towns first, each on the first free side of its dot, or not at all. */
export function placeLabels(towns: Town[], view: Viewport, obstacles: Box[]): TownLabel[] {
  const labels: TownLabel[] = [];
  for (const town of [...towns].sort((a, b) => b.population - a.population)) {
    const dot = toScreen(town, view);
    if (!isInView(dot, view, OFF_SCREEN_MARGIN)) continue;
    const dotBox = { ...dot, width: DOT_GAP, height: DOT_GAP };
    if (labels.some(({ box }) => overlaps(box, dotBox, BREATHING_ROOM))) continue;

    const isCity = town.population >= CITY_POPULATION;
    const fontSize = isCity ? 13 : 11;
    const isCovered = obstacles.some((obstacle) => overlaps(obstacle, dotBox));
    const box = placesAround(dot, town.name.length * fontSize * LETTER_WIDTH, fontSize)
      .slice(0, isCovered ? undefined : 4)
      .find(
        (place) =>
          !obstacles.some((obstacle) => overlaps(obstacle, place)) &&
          !labels.some(
            (other) =>
              overlaps(other.box, place, BREATHING_ROOM) ||
              overlaps({ ...dotBox, ...other.dot }, place),
          ),
      );
    if (box) labels.push({ town, dot, box, fontSize, isCity });
  }
  return labels.filter(({ box }) => isInView(box, view, box.width / 2));
}
