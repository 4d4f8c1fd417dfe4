import type { Cell, Position } from '@dos/core/places/grid';
import { toWorld, type WorldPoint } from '@dos/core/places/mercator';
import { worldSize, wrapped } from './camera';

export interface MapMarker {
  id: string;
  position: Position;
  /** Shades this cell under the marker, to show an area and not a spot. */
  cell?: Cell;
}

/** One or more markers that share a place on screen. It takes its id and position from the first. */
export interface MarkerGroup<Marker extends MapMarker = MapMarker> {
  id: string;
  position: Position;
  markers: [Marker, ...Marker[]];
}

/** The square that a marker may fill. Groups are at least this far apart, so none overlap. */
export const MARKER_SIZE = 48;

/** Grouping changes at quarter levels only, so a pinch does not regroup on every frame. */
export function groupingZoom(zoom: number): number {
  return Math.floor(zoom * 4) / 4;
}

/** Earlier markers lead their groups. Panning changes nothing, because only the zoom counts. */
export function groupMarkers<Marker extends MapMarker>(
  markers: readonly Marker[],
  zoom: number,
): MarkerGroup<Marker>[] {
  const reach = MARKER_SIZE / worldSize(zoom);
  const placed: { point: WorldPoint; group: MarkerGroup<Marker> }[] = [];
  for (const marker of markers) {
    const point = toWorld(marker.position);
    const host = placed.find(
      (other) =>
        Math.abs(other.point.y - point.y) < reach &&
        Math.abs(wrapped(other.point.x - point.x)) < reach,
    );
    if (host) host.group.markers.push(marker);
    else
      placed.push({
        point,
        group: { id: marker.id, position: marker.position, markers: [marker] },
      });
  }
  return placed.map(({ group }) => group);
}
