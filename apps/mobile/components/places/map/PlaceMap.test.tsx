import { placesApi } from '@dos/core/api/places';
import { cellOf } from '@dos/core/places/grid';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';
import { expectDrawnText, layOut, serveTowns } from '@/test/map';
import { Providers, server } from '@/test/phone';
import { PlaceMap } from './PlaceMap';

const centre = { lat: 51.75, lng: -1.26 };
const markers = [centre, { lat: 51.76, lng: -1.26 }].map((position, n) => ({
  id: `m${n}`,
  position,
  cell: cellOf(position),
}));

async function showMap(props = {}) {
  serveTowns([{ name: 'Headington', lat: 51.74, lng: -1.24, population: 9000 }]);
  const map = (changes) => (
    <PlaceMap
      label="Map"
      focus={{ centre, radiusKm: 3 }}
      markers={markers}
      renderGroup={({ id }) => <Text>{id}</Text>}
      groupLabel={(group) => group.markers.map(({ id }) => id).join(' and ')}
      {...props}
      {...changes}
    />
  );
  render(map(), { wrapper: Providers });
  layOut(PlaceMap);
  await expectDrawnText('Headington');
  return (changes) => screen.rerender(map(changes));
}

/** Plays a gesture as the responder system would: each step lists the fingers that are down. */
function gesture(first, ...steps) {
  const send = (handler, fingers) => {
    const touches = fingers.map(([pageX, pageY]) => ({
      pageX,
      pageY,
      locationX: pageX,
      locationY: pageY,
    }));
    act(
      () =>
        void screen
          .getByLabelText('Map')
          .props[handler]({ nativeEvent: { ...touches[0], touches } }),
    );
  };
  send('onStartShouldSetResponderCapture', first);
  send('onStartShouldSetResponder', first);
  let down = first.length;
  for (const fingers of steps) {
    send(fingers.length > down ? 'onResponderStart' : 'onResponderMove', fingers);
    down = fingers.length;
  }
  send('onResponderRelease', []);
}

it('is drawn, with towns, rings and a credit, when the phone has no Mapbox', async () => {
  await showMap({ markers: [], ring: { centre, radiusKm: 3 } });
  expect(screen.getByText('© GeoNames')).toBeOnTheScreen();
  await expectDrawnText('1 km');
  await expectDrawnText('3 km');
});

it("lays the operator's tiles under its markers, off the disk, and drops those that fail", async () => {
  const streetTiles = { urlTemplate: 'https://tiles.test/{z}/{x}/{y}.png', attribution: '© OSM' };
  server.on(placesApi.map, { streetTiles });
  await showMap();
  expect(await screen.findByText('© OSM © GeoNames')).toBeOnTheScreen();
  const tiles = screen.UNSAFE_getAllByType(Image).map(({ props }) => props);
  expect(tiles).toContainEqual(
    expect.objectContaining({
      source: { uri: 'https://tiles.test/12/2033/1357.png' },
      cachePolicy: 'memory',
    }),
  );

  act(() => tiles.forEach(({ onError }) => onError({ error: '503' })));
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  await expectDrawnText('Headington');
  expect(screen.getByRole('img', { name: 'm1' })).toBeOnTheScreen();
});

it('merges markers when pinched out, and gives the whole group when it is pressed', async () => {
  const onGroupPress = jest.fn();
  const onPick = jest.fn();
  await showMap({ onGroupPress, onPick });
  expect(screen.getByRole('button', { name: 'm1' })).toBeOnTheScreen();

  const fingers = (gap) => [
    [200 - gap, 300],
    [200 + gap, 300],
  ];
  gesture([[100, 300]], fingers(100), fingers(25));
  fireEvent.press(screen.getByRole('button', { name: 'm0 and m1' }));
  expect(onGroupPress).toHaveBeenCalledWith({ id: 'm0', position: centre, markers });
  expect(onPick).not.toHaveBeenCalled();
});

it('picks on a tap but not on a drag, and the ground follows the finger', async () => {
  const onPick = jest.fn();
  await showMap({ onPick });
  gesture([[200, 300]], [[150, 340]], [[120, 400]]);
  expect(onPick).not.toHaveBeenCalled();

  gesture([[120, 400]], [[122, 401]]);
  expect(onPick).toHaveBeenCalledWith({
    lat: expect.closeTo(centre.lat, 6),
    lng: expect.closeTo(centre.lng, 6),
  });
});

it('stays where it was dragged until the focus changes', async () => {
  const change = await showMap();
  gesture([[390, 300]], [[10, 300]]);
  change({ focus: { centre: { ...centre }, radiusKm: 3 } });
  expect(screen.queryByRole('img', { name: 'm0' })).toBeNull();
  change({ focus: { centre, radiusKm: 1 } });
  expect(screen.getByRole('img', { name: 'm0' })).toBeOnTheScreen();
});
