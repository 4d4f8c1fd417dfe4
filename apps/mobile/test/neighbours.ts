const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** A dog as Nearby sends it, with an owner of its own. */
export function neighbour(number, name, changes = {}) {
  const ownerId = uuid(2000 + number);
  return {
    id: uuid(1000 + number),
    ownerId,
    owner: { id: ownerId, displayName: `Owner ${number}`, avatarUrl: null },
    name,
    breed: 'beagle',
    breedOther: '',
    isMix: false,
    secondBreed: null,
    isNeutered: null,
    inSeasonUntil: null,
    meetsDogsFrom: null,
    walkTimes: [],
    pace: null,
    birthDate: '2020-07-22',
    isBirthDateEstimated: false,
    estimateUnit: null,
    sex: 'male',
    size: 'M',
    temperament: [],
    notes: '',
    photoUrls: [],
    coverFocus: { x: 0.5, y: 0.5 },
    focalPoints: {},
    distanceKm: 2,
    approxLat: 51.51,
    approxLng: -0.12,
    isFavourite: false,
    friendship: null,
    ...changes,
  };
}

export function pageOf(...items) {
  return { items, nextCursor: null };
}
