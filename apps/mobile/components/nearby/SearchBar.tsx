import { RADII_KM } from '@dos/core/api/nearby';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Segments } from '@/components/ui/Segments';
import { activeFilters } from '@/hooks/nearby/filters';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { setFilters, setRadius, useNearbySearch } from '@/stores/nearby/search';
import { space } from '@/theme/tokens';
import { RemovableChip } from './RemovableChip';

interface Props {
  onOpenFilters: () => void;
}

/** The radius and filters that the list and the map share. */
export function SearchBar({ onOpenFilters }: Props): ReactNode {
  const { t } = useTranslation();
  const { radiusKm, filters } = useNearbySearch();
  const active = activeFilters(filters, useOwnDogs().seeking);
  const count = active.length;

  return (
    <View style={styles.bar}>
      <Inline style={styles.inset}>
        <View style={styles.radius}>
          <Segments
            label={t('nearby.radius')}
            options={RADII_KM.map((km) => ({ value: km, label: t('common.km', { km }) }))}
            value={radiusKm}
            onChange={setRadius}
          />
        </View>
        <IconButton
          icon="options-outline"
          label={count > 0 ? t('nearby.filters.inUse', { count }) : t('nearby.filters.title')}
          colour={count > 0 ? 'white' : 'text'}
          ground={count > 0 ? 'solidBlue' : 'fill'}
          onPress={onOpenFilters}
        />
      </Inline>
      {count > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.inset, styles.chips]}
        >
          {active.map(({ label, rest }) => (
            <RemovableChip key={label} label={label} onRemove={() => setFilters(rest)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingVertical: space.xs },
  inset: { paddingHorizontal: space.lg },
  radius: { flex: 1 },
  chips: { gap: space.sm },
});
