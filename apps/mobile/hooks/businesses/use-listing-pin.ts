import type { Listing } from '@dos/core/api/businesses/listings';
import { placesApi, type Geocoded } from '@dos/core/api/places';
import type { Position } from '@dos/core/places/grid';
import { useState } from 'react';
import { useApiQuery } from '@/hooks/api/use-api';
import { useSettled } from '@/hooks/ui/use-settled';

const TYPING_PAUSE_MS = 600;

export type PinState =
  | { kind: 'empty' | 'finding' }
  | { kind: 'saved' | 'placed'; position: Position }
  | { kind: 'found'; position: Geocoded }
  | { kind: 'failed'; error: Error };

export interface ListingPin {
  state: PinState;
  /** Where the picker opens. */
  start: Position | undefined;
  place: (position: Position) => void;
}

/** Where a listing will stand. A pin belongs to the address that it was placed for. */
export function useListingPin(typedAddress: string, saved: Listing | undefined): ListingPin {
  const address = typedAddress.trim();
  const [pin, setPin] = useState(
    saved && {
      kind: 'saved' as 'saved' | 'placed',
      position: { lat: saved.lat, lng: saved.lng },
      address: saved.address,
    },
  );
  const ownPin = pin?.address === address ? pin : undefined;
  const isSettled = useSettled(address, TYPING_PAUSE_MS) === address;
  const { data: found, error } = useApiQuery(
    placesApi.geocode,
    { body: { address } },
    { enabled: isSettled && address !== '' && !ownPin, retention: 'never', staleTime: Infinity },
  );

  function describe(): PinState {
    if (ownPin) return ownPin;
    if (found) return { kind: 'found', position: found };
    if (error) return { kind: 'failed', error };
    return { kind: address === '' ? 'empty' : 'finding' };
  }

  return {
    state: describe(),
    start: ownPin?.position ?? found ?? pin?.position,
    place: ({ lat, lng }) => setPin({ kind: 'placed', position: { lat, lng }, address }),
  };
}
