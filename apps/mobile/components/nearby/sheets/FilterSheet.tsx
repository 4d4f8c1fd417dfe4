import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { hasFilters } from '@/hooks/nearby/filters';
import { useMatches } from '@/hooks/nearby/use-nearby';
import { NO_FILTERS } from '@/stores/nearby/filters';
import { setFilters, useNearbySearch } from '@/stores/nearby/search';
import { FilterFields } from './FilterFields';

interface Props {
  onClose: () => void;
}

/** Edits a copy of the filters, and counts its matches before anything changes. */
export function FilterSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { radiusKm: km, filters } = useNearbySearch();
  const [draft, setDraft] = useState(filters);
  const { count, wider, isPartial } = useMatches(draft);

  function apply(): void {
    setFilters(draft);
    onClose();
  }

  const footer = (
    <>
      {count === 0 && !isPartial && (
        <Text role="status" aria-live="polite" variant="footnote" colour="secondary" centred>
          {wider
            ? t('nearby.filters.further', { km, count: wider.count, widerKm: wider.radiusKm })
            : t('nearby.filters.none', { km })}
        </Text>
      )}
      <Inline gap="lg" wrap>
        <Button
          variant="plain"
          label={t('nearby.filters.reset')}
          disabled={!hasFilters(draft)}
          onPress={() => setDraft(NO_FILTERS)}
        />
        <Button
          label={
            count
              ? t(isPartial ? 'nearby.saved.show' : 'nearby.filters.show', { count })
              : t('nearby.filters.apply')
          }
          onPress={apply}
          style={styles.apply}
        />
      </Inline>
    </>
  );

  return (
    <Sheet visible title={t('nearby.filters.title')} onClose={onClose} footer={footer}>
      <FilterFields value={draft} onChange={(change) => setDraft({ ...draft, ...change })} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ apply: { flexGrow: 1 } });
