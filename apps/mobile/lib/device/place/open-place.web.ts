import { t } from 'i18next';
import { showToast } from '@/lib/toast';
import { placeAsText, type Place } from './place';

export const PLACE_ACTION = 'common.place.copy';

/** A browser has no maps app of its own, so this copies the place. */
export async function openPlace(place: Place): Promise<void> {
  const text = placeAsText(place);
  try {
    await navigator.clipboard.writeText(text);
    showToast(t('common.place.copied', { place: text }));
  } catch {
    // Refused, or missing as it is over plain HTTP.
    showToast(t('common.place.notCopied', { place: text }));
  }
}
