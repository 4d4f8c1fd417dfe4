import { greatCircleKm } from '@dos/core/places/distance';
import { cellOf } from '@dos/core/places/grid';
import { MAX_ZOOM, WHOLE_WORLD, cameraOn, fromScreen, moved, toScreen } from './camera';
import { MARKER_SIZE, groupMarkers } from './groups';
import { overlaps, placeLabels } from './labels';
import { scaleBar } from './scale';
import { cellBounds, distanceRings, ringOutline } from './shapes';
import { tileFrames, tilesInView } from './tiles';

const size = { width: 390, height: 600 };
const oxford = { lat: 51.75, lng: -1.26 };
const fiji = { lat: -16.8, lng: 179.99 };
const viewOf = (centre, radiusKm) => ({ ...size, ...cameraOn({ centre, radiusKm }, size) });

/** An even, repeatable scatter within a tenth of a degree. */
function scatter(centre, count) {
  return Array.from({ length: count }, (_, n) => ({
    lat: centre.lat + (((n * 0.7548776662) % 1) - 0.5) / 5,
    lng: centre.lng + (((n * 0.569840291) % 1) - 0.5) / 5,
  }));
}

describe('the camera', () => {
  it.each([oxford, fiji, { lat: 78.2, lng: 15.6 }])('fits a ring around %j', (centre) => {
    const view = viewOf(centre, 5);
    const xs = ringOutline({ centre, radiusKm: 5 }).map((corner) => toScreen(corner, view).x);
    expect(Math.min(...xs)).toBeGreaterThan(10);
    expect(Math.max(...xs)).toBeLessThan(380);
    expect(Math.max(...xs) - Math.min(...xs)).toBeGreaterThan(320);
  });

  it('centres the focus in what a floating bar leaves clear', () => {
    const view = { ...size, ...cameraOn({ centre: oxford, radiusKm: 3 }, size, 100) };
    expect(toScreen(oxford, view).y).toBeCloseTo(250);
  });

  it('keeps the ground under the fingers, across the date line too', () => {
    const view = viewOf(fiji, 5);
    const from = { x: 300, y: 100 };
    const after = { ...size, ...moved(view, from, { x: 20, y: 400 }, 1.3) };
    const { x, y } = toScreen(fromScreen(from, view), after);
    expect(x).toBeCloseTo(20);
    expect(y).toBeCloseTo(400);
  });

  it('stops at the zoom limits and the poles', () => {
    const point = { x: 0, y: 0 };
    expect(moved(viewOf(oxford, 1), point, point, 30).zoom).toBe(MAX_ZOOM);
    const world = { ...size, ...cameraOn(WHOLE_WORLD, size) };
    expect(moved(world, point, { x: 0, y: 900 }, -5)).toMatchObject({
      zoom: 0,
      centre: { lat: 0 },
    });
  });
});

describe('grouping', () => {
  const markers = scatter(fiji, 200).map((position, n) => ({ id: `m${n}`, position }));

  it.each([3, 9, 11, 13])('keeps each marker once, and no groups overlap, at zoom %d', (zoom) => {
    const groups = groupMarkers(markers, zoom);
    const ids = groups.flatMap((group) => group.markers.map(({ id }) => id));
    expect(ids.sort()).toEqual(markers.map(({ id }) => id).sort());

    const boxes = groups.map(({ position }) => ({
      ...toScreen(position, { ...size, centre: fiji, zoom }),
      width: MARKER_SIZE,
      height: MARKER_SIZE,
    }));
    expect(boxes.filter((a) => boxes.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
  });

  it('merges when zoomed out and parts when zoomed in', () => {
    expect(groupMarkers(markers, 3)).toHaveLength(1);
    expect(groupMarkers(markers, MAX_ZOOM)).toHaveLength(200);
  });
});

describe('labels', () => {
  it('name the largest town and overlap neither each other nor a marker', () => {
    const towns = scatter(oxford, 120).map((at, n) => ({
      ...at,
      name: `Town ${n}`,
      population: n,
    }));
    towns.push({ ...oxford, name: 'Oxford', population: 162_100 });
    const marker = { x: 195, y: 300, width: MARKER_SIZE, height: MARKER_SIZE };
    const labels = placeLabels(towns, viewOf(oxford, 10), [marker]);
    expect(labels[0].town.name).toBe('Oxford');
    expect(labels.length).toBeGreaterThan(10);
    const boxes = [marker, ...labels.map(({ box }) => box)];
    expect(boxes.filter((a) => boxes.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
  });
});

describe('measures', () => {
  it.each([0.3, 3, 40])('draws a true scale bar at a radius of %d km', (radiusKm) => {
    const view = viewOf(oxford, radiusKm);
    const { metres, width } = scaleBar(view);
    const end = fromScreen({ x: 195 + width, y: 300 }, view);
    expect((greatCircleKm(oxford, end) * 1000) / metres).toBeCloseTo(1);
    expect(String(metres)).toMatch(/^[125]0*$/);
  });

  it('draws the standard rings inside the radius', () => {
    const rings = distanceRings({ centre: oxford, radiusKm: 5 });
    expect(rings.map(({ radiusKm }) => radiusKm)).toEqual([1, 3, 5]);
  });

  it('bounds exactly the positions of a cell', () => {
    const { northWest } = cellBounds(cellOf(oxford));
    const nudged = (by) => cellOf({ lat: northWest.lat - by, lng: northWest.lng + by });
    expect(nudged(1e-6)).toBe(cellOf(oxford));
    expect(nudged(-1e-6)).not.toBe(cellOf(oxford));
  });
});

describe('tiles', () => {
  it('come from both sides of the date line and meet there', () => {
    const view = viewOf(fiji, 5);
    const tiles = tilesInView(view);
    expect(new Set(tiles.map(({ x }) => x))).toEqual(new Set([2047, 0]));
    const [corner] = tileFrames(tiles.at(-1), view).corners;
    expect(corner.x).toBeCloseTo(toScreen({ lat: 0, lng: 180 }, view).x);
  });

  it('get no finer however far the map is zoomed in', () => {
    expect(tilesInView({ ...size, centre: oxford, zoom: MAX_ZOOM })[0].zoom).toBe(11);
  });
});
