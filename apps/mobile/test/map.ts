import { placesApi } from '@dos/core/api/places';
import { toWorld } from '@dos/core/places/mercator';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { server } from './phone';

/** Answers each map tile with the towns that lie in it. */
export function serveTowns(towns) {
  server.on(placesApi.tile, ({ path }) => {
    const [zoom, x, y] = path.split('/').slice(-3).map(Number);
    const isInside = (point) =>
      Math.floor(point.x * 2 ** zoom) === x && Math.floor(point.y * 2 ** zoom) === y;
    return { towns: towns.filter((town) => isInside(toWorld(town))), settled: [] };
  });
}

/** A map draws nothing until it has been measured, which Jest never does by itself. */
export function layOut(component) {
  fireEvent(screen.UNSAFE_getByType(component).findByType(View), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
}

/** Text drawn in SVG is out of reach of `findByText`. */
export function expectDrawnText(children) {
  return waitFor(() => expect(screen.UNSAFE_queryAllByProps({ children })).not.toEqual([]));
}
