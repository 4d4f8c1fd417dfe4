import { placeLabel, type Place } from '@dos/core/api/places';
import type { Position } from '@dos/core/places/grid';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useHomePosition } from '@/hooks/places/use-home-area';
import { useNearestTown } from '@/hooks/places/use-places';
import { radius, space } from '@/theme/tokens';
import { WHOLE_WORLD } from './geometry/camera';
import { PlaceMap } from './PlaceMap';
import { PlaceSearch } from './PlaceSearch';

export interface PlacePickerProps {
  value: Position | null;
  /** `place` comes with a position that was found by name. */
  onChange: (position: Position, place?: Place) => void;
  /** How much the map shows around a place. */
  radiusKm?: number;
}

function isSame(a: Position | null, b: Position | null): boolean {
  return a?.lat === b?.lat && a?.lng === b?.lng;
}

/**
 * Chooses a point by name or on the map. It opens on the value, or else on the user's approximate
 * position, or else on the world. It never reads the device's position.
 */
export function PlacePicker({ value, onChange, radiusKm = 2 }: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const home = useHomePosition();
  const [found, setFound] = useState<Place | null>(null);
  const isFound = found !== null && isSame(found, value);
  const town = useNearestTown(isFound ? null : value);
  const [searches, setSearches] = useState(0);
  // The map follows every value except one that was tapped on it.
  const [tap, setTap] = useState<{ at: Position; centre: Position | null } | null>(null);
  const centre = tap && isSame(tap.at, value) ? tap.centre : (value ?? home);

  function describe(): string {
    if (!value) return t('places.map.pickHint');
    if (isFound) return placeLabel(found);
    return town ? t('places.map.near', { place: placeLabel(town) }) : t('places.map.picked');
  }

  return (
    <PlaceSearch
      onChoose={(place) => {
        setFound(place);
        setSearches(searches + 1);
        onChange({ lat: place.lat, lng: place.lng }, place);
      }}
    >
      <PlaceMap
        // Finding the same town again must bring the map back to it.
        key={searches}
        label={t('places.map.picker')}
        focus={centre ? { centre, radiusKm } : WHOLE_WORLD}
        picked={value}
        onPick={(at) => {
          setTap({ at, centre });
          onChange(at);
        }}
        style={styles.map}
      />
      <Text
        role="status"
        aria-live="polite"
        variant="detail"
        colour={value ? 'text' : 'secondary'}
        centred
        style={styles.caption}
      >
        {describe()}
      </Text>
    </PlaceSearch>
  );
}

const styles = StyleSheet.create({
  map: { height: 300, flexShrink: 1, borderRadius: radius.card },
  caption: { marginTop: space.md },
});
