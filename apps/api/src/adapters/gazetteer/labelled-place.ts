import type { Place } from '@dos/core/api/places';
import { nameKey } from './name-keys';
import { nearestTown } from './nearest';
import type { PlaceIndex } from './place-index';

const LANDMARK_POPULATION = 5000;

/** The place, with a district where its name and region alone would fit another town too. */
export function labelledPlace(index: PlaceIndex, id: number): Place {
  const place = index.place(id);
  const { countryCode, regionCode, county } = index.area(id);
  const namesakes = [...index.named(nameKey(place.name))]
    .filter((other) => other.id !== id && index.name(other.id) === place.name)
    .map((other) => ({ isLarger: other.id < id, ...index.area(other.id) }))
    .filter((other) => other.countryCode === countryCode && other.regionCode === regionCode);
  if (namesakes.length === 0) return place;
  if (!namesakes.some((other) => other.isLarger && other.county === county)) {
    return county ? { ...place, district: county } : place;
  }
  const smallest = Math.max(LANDMARK_POPULATION, index.population(id) + 1);
  return { ...place, district: `near ${index.name(nearestTown(index, place, smallest))}` };
}
