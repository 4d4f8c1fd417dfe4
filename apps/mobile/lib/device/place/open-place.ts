import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { showToast } from '@/lib/toast';
import { placeAsText, type Place } from './place';

export const PLACE_ACTION = 'common.place.open';

/** Brackets too, since Android reads them as the ends of a label. */
function encode(words: string): string {
  return encodeURIComponent(words.replace(/\s+/g, ' '))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}

function mapsLink(place: Place): string {
  const point = `${place.lat.toFixed(6)},${place.lng.toFixed(6)}`;
  const isApple = Platform.OS === 'ios';
  if ('address' in place) {
    const search = encode(place.address);
    return isApple
      ? `https://maps.apple.com/?q=${search}&sll=${point}`
      : `geo:${point}?q=${search}`;
  }
  const label = encode(place.name);
  return isApple
    ? `https://maps.apple.com/?q=${label}&ll=${point}`
    : `geo:${point}?q=${point}(${label})`;
}

/** Shows the place in the phone's own maps app. */
export async function openPlace(place: Place): Promise<void> {
  await openURL(mapsLink(place)).catch(() =>
    showToast(t('common.place.noMaps', { place: placeAsText(place) })),
  );
}
