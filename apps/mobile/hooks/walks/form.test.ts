import { startingWalk, walkForm } from './form';

const filled = {
  ...startingWalk(),
  title: 'Park loop',
  date: '2100-06-01',
  time: '09:30',
  area: { lat: 51.5, lng: -0.12 },
  areaLabel: 'North gate',
};

const faultsOf = (values) => walkForm.safeParse(values).error?.issues.map(({ path }) => path[0]);

it('turns the local date and time into an instant', () => {
  expect(walkForm.parse({ ...filled, durationMin: ' 90 ' })).toMatchObject({
    startAt: new Date(2100, 5, 1, 9, 30).toISOString(),
    durationMin: 90,
    areaLat: 51.5,
  });
});

it('names every missing field', () => {
  expect(faultsOf(startingWalk()).sort()).toEqual(['area', 'areaLabel', 'date', 'time', 'title']);
});

it.each(['', '14', '241', '1,5', '30.5', 'an hour'])(
  'refuses a duration of "%s"',
  (durationMin) => {
    expect(walkForm.safeParse({ ...filled, durationMin }).error.issues).toMatchObject([
      { path: ['durationMin'], message: 'A walk lasts from 15 to 240 minutes.' },
    ]);
  },
);

it.each([
  ['time', { date: '2020-01-01' }],
  ['date', { date: '20270-01-01' }],
])('puts a start that cannot be at its %s', (field, changes) => {
  expect(faultsOf({ ...filled, ...changes })).toEqual([field]);
});

it("starts at an invitation's time in local terms, and ignores one that is no time", () => {
  const startAt = new Date(2030, 5, 1, 7).toISOString();
  expect(startingWalk({ inviteeId: 'friend', startAt })).toMatchObject({
    inviteeIds: ['friend'],
    date: '2030-06-01',
    time: '07:00',
  });
  expect(startingWalk({ startAt: 'soon' })).toEqual(startingWalk());
});
