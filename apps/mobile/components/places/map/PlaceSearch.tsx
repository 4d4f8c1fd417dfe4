import type { Place } from '@dos/core/api/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePlaceSearch } from '@/hooks/places/use-places';
import { failureMessage } from '@/lib/api/failures';
import { space } from '@/theme/tokens';

interface Props {
  onChoose: (place: Place) => void;
  /** The results take its place while there is something to search for. */
  children: ReactNode;
}

export function PlaceSearch({ onChoose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { query, isCurrent } = usePlaceSearch(typed);
  const places = query.data?.items ?? [];
  const isSearching = typed.trim() !== '';

  function choose(place: Place): void {
    Keyboard.dismiss();
    setTyped('');
    onChoose(place);
  }

  return (
    <View style={styles.search}>
      <TextField
        label={t('places.map.search')}
        placeholder={t('places.map.searchPlaceholder')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => isCurrent && places[0] && choose(places[0])}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
      />
      <View style={styles.below}>
        <View style={[styles.below, isSearching && styles.hidden]}>{children}</View>
        {isSearching && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            nestedScrollEnabled
            style={styles.results}
          >
            {query.error ? (
              <Banner
                tone="amber"
                icon="alert-circle-outline"
                message={failureMessage(query.error)}
                action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
              />
            ) : places.length > 0 ? (
              <RowGroup>
                {places.map((place) => (
                  <Row
                    key={[place.name, place.lat, place.lng].join()}
                    icon="location-outline"
                    label={place.name}
                    detail={[place.district, place.region, place.country]
                      .filter(Boolean)
                      .join(', ')}
                    onPress={() => choose(place)}
                  />
                ))}
              </RowGroup>
            ) : (
              isCurrent &&
              query.isSuccess && <Banner icon="search" message={t('places.map.noPlaces')} />
            )}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, gap: space.md },
  below: { flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
  results: { flexGrow: 1 },
});
