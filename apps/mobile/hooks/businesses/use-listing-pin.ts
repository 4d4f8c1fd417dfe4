import { placesApi, type Geocoded } from '@dos/core/api/places';
import type { Position } from '@dos/core/places/grid';
import { t } from 'i18next';
import { useApiQuery } from '@/hooks/api/use-api';
import { useSettled } from '@/hooks/ui/use-settled';
import { confirm } from '@/lib/device/confirm/confirm';

const TYPING_PAUSE_MS = 600;

export type PinState =
  | { kind: 'empty' | 'finding' }
  | { kind: 'saved' | 'placed'; position: Position }
  /** The address has changed since the pin was placed. */
  | { kind: 'outdated'; position: Position; found: Geocoded | undefined }
  | { kind: 'found'; position: Geocoded }
  | { kind: 'failed'; error: Error };

export interface ListingPin {
  state: PinState;
  /** Where the picker opens. */
  start: Position | undefined;
}

/** A pin belongs to the address that it was placed for. */
export interface Pin extends Position {
  address: string;
}

/** False if the user backs out. `onKeep` is called if the pin is to stay where it is. */
export function askAboutPin(onKeep: () => void): Promise<boolean> {
  return confirm({
    title: t('businesses.console.pin.moveTitle'),
    message: t('businesses.console.pin.moveHint'),
    confirmLabel: t('businesses.console.pin.move'),
    also: { label: t('businesses.console.pin.keep'), onChoose: onKeep },
    destructive: false,
  });
}

/** Where a listing will stand. `pin` is the form's, and `isMoved` says that it is not yet saved. */
export function useListingPin(typedAddress: string, pin: Pin | null, isMoved: boolean): ListingPin {
  const address = typedAddress.trim();
  const position = pin ? { lat: pin.lat, lng: pin.lng } : undefined;
  const ownPin = pin?.address === address ? position : undefined;
  const isSettled = useSettled(address, TYPING_PAUSE_MS) === address;
  const { data: found, error } = useApiQuery(
    placesApi.geocode,
    { body: { address } },
    { enabled: isSettled && address !== '' && !ownPin, retention: 'never', staleTime: Infinity },
  );

  function describe(): PinState {
    if (ownPin) return { kind: isMoved ? 'placed' : 'saved', position: ownPin };
    if (position && address !== '') return { kind: 'outdated', position, found };
    if (found) return { kind: 'found', position: found };
    if (error) return { kind: 'failed', error };
    return { kind: address === '' ? 'empty' : 'finding' };
  }

  return {
    state: describe(),
    start: position ?? found,
  };
}
