import { supportedLatitude, wrapLongitude, type Position } from '@dos/core/places/grid';

/** GeoJSON puts longitude first. */
export function toCoordinates({ lat, lng }: Position): [number, number] {
  return [lng, lat];
}

/** Mapbox counts on past the date line, and reaches slightly nearer the poles than we do. */
export function fromCoordinates([lng = 0, lat = 0]: number[]): Position {
  return { lat: supportedLatitude(lat), lng: wrapLongitude(lng) };
}
