import { expect, it } from 'vitest';
import { cellOf } from '../places/grid';
import { passesFilters, sortDogs } from './search';

const today = '2027-03-10';

function dog(more = {}) {
  return {
    ...{ id: 'a', name: 'Rex', breed: 'beagle', secondBreed: null, isMix: false, sex: 'male' },
    ...{ size: 'M', birthDate: '2023-01-01', temperament: [], walkTimes: [], pace: null },
    ...{ isNeutered: null, inSeasonUntil: null, meetsDogsFrom: null, friendship: null },
    ...{ approxLat: 50, approxLng: 0, ...more },
  };
}

const searcher = { ownDogs: [dog({ temperament: ['calm', 'sniff'] })], today };

it.each([
  [{ breed: ['mixed'] }, { isMix: true }, {}],
  [{ breed: ['poodle'] }, { isMix: true, secondBreed: 'poodle' }, { isMix: true }],
  [{ anyTag: ['calm', 'easygoing'] }, { temperament: ['easygoing'] }, { temperament: ['shy'] }],
  [{ temperament: ['calm', 'shy'] }, { temperament: ['shy', 'calm'] }, { temperament: ['shy'] }],
  [{ avoidTag: ['wrestle', 'reactive'] }, {}, { temperament: ['reactive'] }],
  [{ walkTime: ['weekend-early', 'weekday-early'] }, { walkTimes: ['weekday-early'] }, {}],
  [{ ageBand: ['puppy'] }, { birthDate: '2026-03-11' }, { birthDate: '2026-03-10' }],
  [{ sex: 'female', size: ['S', 'M'] }, { sex: 'female' }, { sex: 'female', size: 'L' }],
  [{ suits: true }, {}, { temperament: ['energetic'] }],
  [
    { hideFriends: true },
    { friendship: { state: 'incoming' } },
    { friendship: { state: 'friends' } },
  ],
])('filters by %j', (filters, passing, failing) => {
  expect(passesFilters(dog(passing), filters, searcher)).toBe(true);
  expect(passesFilters(dog(failing), filters, searcher)).toBe(false);
});

it.each([
  ['zoe', 'Zoë'],
  ['ZOË', 'Zoey'],
  ['jorn', 'Bjørn'],
  ['lat', 'Łatka'],
  ['mr bean', 'Mr. Bean'],
  ["o'mal", 'O’Malley'],
  ['isik', 'IŞIK'],
  ['isik', 'Işık'],
  ['αρης', 'ΆΡΗΣ'],
  ['ﾎﾟﾁ', 'ポチ'],
  ['❤', 'Bo ❤️'],
])('finds "%s" in %s', (q, name) => {
  expect(passesFilters(dog({ name }), { q }, searcher)).toBe(true);
  expect(passesFilters(dog(), { q }, searcher)).toBe(false);
});

it('sorts by fit, then distance, then id', () => {
  const dogs = [
    dog({ id: 'cautioned', temperament: ['energetic'], isNew: true }),
    dog({ id: 'east', approxLng: 0.01 }),
    dog({ id: 'west', approxLng: -0.01 }),
    dog({ id: 'best', temperament: ['sniff'], approxLat: 50.05 }),
    dog({ id: 'b', isNew: true }),
    dog({ id: 'a' }),
  ];
  const origin = cellOf({ lat: 50, lng: 0 });
  const sorted = (sort) => sortDogs(dogs, sort, { ...searcher, origin }).map(({ id }) => id);
  expect(sorted('match')).toEqual(['best', 'a', 'b', 'west', 'east', 'cautioned']);
  expect(sorted('nearest')).toEqual(['a', 'b', 'cautioned', 'west', 'east', 'best']);
  expect(sorted('newest')).toEqual(['cautioned', 'b', 'east', 'west', 'best', 'a']);
});
