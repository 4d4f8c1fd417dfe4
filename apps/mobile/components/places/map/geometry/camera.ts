import { KM_PER_DEGREE } from '@dos/core/places/distance';
import type { Position } from '@dos/core/places/grid';
import { fromWorld, toWorld } from '@dos/core/places/mercator';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Zoom levels are Mapbox's: the world is 512 points wide at 0 and doubles with each level. */
export interface Camera {
  centre: Position;
  zoom: number;
}

/** A camera and the size of the picture that it takes. */
export type Viewport = Camera & Size;

/** What a map opens on and returns to: a circle that must fit in view. */
export interface MapFocus {
  centre: Position;
  radiusKm: number;
}

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 16;
export const WHOLE_WORLD: MapFocus = { centre: { lat: 28, lng: 5 }, radiusKm: 20_000 };

const WORLD_POINTS = 512;
const FOCUS_MARGIN = 0.88;
const MARKER_ROOM = 48;

function clamp(value: number, lowest: number, highest: number): number {
  return Math.max(lowest, Math.min(highest, value));
}

export function worldSize(zoom: number): number {
  return WORLD_POINTS * 2 ** zoom;
}

export function pointsPerKm(lat: number, zoom: number): number {
  return worldSize(zoom) / (360 * KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
}

/** The shorter way round the world, for a difference in world x. */
export function wrapped(difference: number): number {
  return difference - Math.round(difference);
}

export function toScreen(position: Position, view: Viewport): Point {
  const point = toWorld(position);
  const centre = toWorld(view.centre);
  const size = worldSize(view.zoom);
  return {
    x: view.width / 2 + wrapped(point.x - centre.x) * size,
    y: view.height / 2 + (point.y - centre.y) * size,
  };
}

export function fromScreen({ x, y }: Point, view: Viewport): Position {
  const centre = toWorld(view.centre);
  const size = worldSize(view.zoom);
  return fromWorld({
    x: centre.x + (x - view.width / 2) / size,
    y: centre.y + (y - view.height / 2) / size,
  });
}

export function middleOf({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

export function isInView({ x, y }: Point, { width, height }: Size, margin = 0): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

/** The camera that shows `position` at `point`, as far as the poles and the zoom limits allow. */
export function cameraPlacing(position: Position, point: Point, zoom: number, size: Size): Camera {
  const allowedZoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const world = worldSize(allowedZoom);
  const { x, y } = toWorld(position);
  const poleMargin = Math.min(0.5, size.height / 2 / world);
  const centre = fromWorld({
    x: x - (point.x - size.width / 2) / world,
    y: clamp(y - (point.y - size.height / 2) / world, poleMargin, 1 - poleMargin),
  });
  return { centre, zoom: allowedZoom };
}

/** Carries the ground under `from` to `to` while zooming: a drag, a pinch or a turn of the wheel. */
export function moved(view: Viewport, from: Point, to: Point, zoomChange = 0): Camera {
  return cameraPlacing(fromScreen(from, view), to, view.zoom + zoomChange, view);
}

/** `coveredBottom` is the height of whatever floats over the map's lower edge. */
export function cameraOn({ centre, radiusKm }: MapFocus, size: Size, coveredBottom = 0): Camera {
  const clear = { width: size.width, height: Math.max(1, size.height - coveredBottom) };
  const diameter = Math.min(clear.width, clear.height) * FOCUS_MARGIN;
  const zoom = Math.log2(diameter / (2 * radiusKm * pointsPerKm(centre.lat, 0)));
  return cameraPlacing(centre, middleOf(clear), zoom, size);
}

/** A position, and the height of a sheet that must not hide it. */
export interface KeptInView {
  position: Position;
  coveredBottom: number;
}

/** The least move up that shows the position above the sheet, or null if it shows already. */
export function cameraUncovering(
  { position, coveredBottom }: KeptInView,
  view: Viewport,
): Camera | null {
  const clearHeight = view.height - coveredBottom;
  const lowestY = Math.max(clearHeight / 2, clearHeight - MARKER_ROOM);
  const { x, y } = toScreen(position, view);
  return y > lowestY ? cameraPlacing(position, { x, y: lowestY }, view.zoom, view) : null;
}
