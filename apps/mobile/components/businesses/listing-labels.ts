import type { Listing } from '@dos/core/api/businesses/listings';
import { t } from 'i18next';
import { distanceLabel } from '@/lib/i18n/distance-label';

/** "Groomer · ~2 km". */
export function summaryOf({ category, distanceKm }: Listing): string {
  const kind = t(`businesses.directory.category.${category}`);
  return distanceKm === null ? kind : `${kind} · ${distanceLabel(distanceKm)}`;
}

/** `rating` is "4.0 (1)", and `ratingName` the same in words. */
export function ratingOf(
  { ratingAvg, ratingCount: count }: Listing,
  wording: 'rating' | 'ratingName',
): string {
  if (count === 0) return t('businesses.directory.unrated');
  // Rounded first: `toFixed` alone reads 4.35 as 4.3.
  const average = (Math.round(ratingAvg * 10) / 10).toFixed(1);
  return t(`businesses.directory.${wording}`, { average, count });
}
