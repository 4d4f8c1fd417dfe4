import { CELL_DEGREES } from '@dos/core/places/grid';
import { fromScreen, pointsPerKm, toScreen, worldSize, type Viewport } from './camera';

const LONGEST_BAR = 96;
const CLOSEST_GRID_LINES = 26;
const GRID_DEGREES = [CELL_DEGREES, 0.05, 0.25, 1, 5, 30];

/** The longest round distance that fits the scale bar. */
export function scaleBar(view: Viewport): { metres: number; width: number } {
  const perMetre = pointsPerKm(view.centre.lat, view.zoom) / 1000;
  const longest = LONGEST_BAR / perMetre;
  const magnitude = 10 ** Math.floor(Math.log10(longest));
  const metres = magnitude * ([5, 2].find((digit) => digit * magnitude <= longest) ?? 1);
  return { metres, width: metres * perMetre };
}

/** Lines of the location grid, every so many cells, as an SVG path. */
export function gridPath(view: Viewport): string {
  const perDegree = worldSize(view.zoom) / 360;
  const step = GRID_DEGREES.find((degrees) => degrees * perDegree >= CLOSEST_GRID_LINES) ?? 90;
  const edgesBetween = (from: number, to: number): number[] => {
    const first = Math.ceil((from - CELL_DEGREES / 2) / step);
    const last = Math.floor((to - CELL_DEGREES / 2) / step);
    return Array.from(
      { length: last - first + 1 },
      (_, n) => (first + n) * step + CELL_DEGREES / 2,
    );
  };

  const west = view.centre.lng - view.width / 2 / perDegree;
  const north = fromScreen({ x: 0, y: 0 }, view).lat;
  const south = fromScreen({ x: 0, y: view.height }, view).lat;
  const meridians = edgesBetween(west, west + view.width / perDegree).map(
    (lng) => `M${((lng - west) * perDegree).toFixed(1)} 0V${view.height}`,
  );
  const parallels = edgesBetween(south, north).map(
    (lat) => `M0 ${toScreen({ lat, lng: 0 }, view).y.toFixed(1)}H${view.width}`,
  );
  return [...meridians, ...parallels].join('');
}
