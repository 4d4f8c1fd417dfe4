import { cellOf } from '@dos/core/places/grid';
import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { expectDrawnText, layOut, serveTowns } from '@/test/map';
import { Providers } from '@/test/phone';
import { loadMapboxMap } from './load-mapbox-map';

// The test renderer's views have no native handles, and camera commands need one.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// The library's own components run; only its native side is replaced.
const native = NativeModules.RNMBXModule;
native.setAccessToken = jest.fn(async (token) => token);
native.setTelemetryEnabled = jest.fn();
native.EventTypes = {
  ...native.EventTypes,
  MapIdle: 'mapidle',
  DidFinishLoadingStyle: 'didfinishloadingstyle',
  MapLoadingError: 'maploadingerror',
};
native.StyleURL = { Light: 'mapbox://light', Dark: 'mapbox://dark' };
process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
const Mapbox = jest.requireActual('@rnmapbox/maps');
const { PlaceMap } = jest.requireActual('../PlaceMap');

const centre = { lat: 51.75, lng: -1.26 };
const markers = [centre, { lat: 51.76, lng: -1.26 }].map((position, n) => ({
  id: `m${n}`,
  position,
  cell: cellOf(position),
}));
const propsOf = (type) => screen.UNSAFE_getByType(type.type ?? type).props;

async function showMap(props = {}) {
  render(
    <PlaceMap
      label="Map"
      focus={{ centre, radiusKm: 3 }}
      markers={markers}
      groupLabel={(group) => group.markers.map(({ id }) => id).join(' and ')}
      {...props}
    />,
    { wrapper: Providers },
  );
  layOut(PlaceMap);
  await act(async () => {});
  layOut(Mapbox.MapView);
}

it('sets the token, then turns telemetry off, and opens on the focus with no location dot', async () => {
  await showMap();
  expect(native.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(native.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(native.setTelemetryEnabled.mock.invocationCallOrder[0]).toBeGreaterThan(
    native.setAccessToken.mock.invocationCallOrder[0],
  );

  const [lng, lat] = propsOf(Mapbox.Camera.type).defaultSettings.centerCoordinate;
  expect([lng, lat]).toEqual([expect.closeTo(centre.lng), expect.closeTo(centre.lat)]);
  expect(JSON.stringify(screen.toJSON(), ['type', 'children'])).not.toMatch(/Location/);
});

it('is not loaded without a token or without its native module', () => {
  const token = jest.replaceProperty(process.env, 'EXPO_PUBLIC_MAPBOX_TOKEN', '');
  expect(loadMapboxMap()).toBeNull();
  token.restore();
  const module = jest.replaceProperty(NativeModules, 'RNMBXModule', undefined);
  expect(loadMapboxMap()).toBeNull();
  module.restore();
});

it('draws cells and rings as closed shapes, longitude first', async () => {
  await showMap({ ring: { centre, radiusKm: 3 } });
  const outlines = propsOf(Mapbox.ShapeSource)
    .shape.features.filter(({ geometry }) => geometry.type === 'Polygon')
    .map(({ geometry }) => geometry.coordinates[0]);
  expect(outlines).toHaveLength(4);
  for (const outline of outlines) expect(outline.at(-1)).toEqual(outline[0]);
  expect(outlines[2][0]).toEqual([expect.closeTo(-1.265, 6), expect.closeTo(51.755, 6)]);
});

it('regroups its markers when the map comes to rest', async () => {
  const onGroupPress = jest.fn();
  await showMap({ onGroupPress });
  expect(screen.UNSAFE_getAllByType(Mapbox.MarkerView)).toHaveLength(2);

  const properties = { center: [centre.lng, centre.lat], zoom: 8 };
  act(() => propsOf(Mapbox.MapView).onMapIdle({ properties }));
  fireEvent.press(screen.getByRole('button', { name: 'm0 and m1' }));
  expect(onGroupPress).toHaveBeenCalledWith(expect.objectContaining({ markers }));
});

it('moves the native camera for the buttons, but not in answer to its own moves', async () => {
  await showMap();
  const { updateCameraStop } = NativeModules.RNMBXCameraModule;
  await act(async () =>
    propsOf(Mapbox.MapView).onMapIdle({ properties: { center: [2, 48], zoom: 9 } }),
  );
  expect(updateCameraStop).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Zoom in' })));
  const [[, stop]] = updateCameraStop.mock.calls;
  expect(stop.zoom).toBe(10);
  expect(JSON.parse(stop.centerCoordinate).geometry.coordinates).toEqual([
    expect.closeTo(2),
    expect.closeTo(48),
  ]);
});

it('picks the tapped position, wrapped at the date line', async () => {
  const onPick = jest.fn();
  await showMap({ onPick });
  act(() =>
    propsOf(Mapbox.MapView).onPress({ geometry: { type: 'Point', coordinates: [181, -17] } }),
  );
  expect(onPick).toHaveBeenCalledWith({ lat: -17, lng: -179 });
});

/** Sends an event as the native view does, through the library's own dispatch. */
function emit(type, payload = {}) {
  const [view] = screen.UNSAFE_root.findAll(({ props }) => props.onMapChange);
  return act(async () => view.props.onMapChange({ nativeEvent: { type, payload } }));
}

it('stays when a tile fails after its style has loaded', async () => {
  await showMap();
  await emit('didfinishloadingstyle');
  await emit('maploadingerror', { error: 'Failed to load tile' });
  expect(screen.UNSAFE_queryByType(Mapbox.MapView)).not.toBeNull();
});

it('gives way to the drawn map, markers and all, when its style fails', async () => {
  serveTowns([{ name: 'Botley', lat: 51.75, lng: -1.29, population: 5000 }]);
  await showMap();
  await emit('maploadingerror', { error: 'Failed to load style' });
  expect(screen.UNSAFE_queryByType(Mapbox.MapView)).toBeNull();
  await expectDrawnText('Botley');
  expect(screen.getByRole('img', { name: 'm1' })).toBeOnTheScreen();
});
