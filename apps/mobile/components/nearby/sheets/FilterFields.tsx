import { AGE_BANDS, SEXES, SIZES } from '@dos/core/dogs/traits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BreedPicker } from '@/components/dogs/BreedPicker';
import { WalkTimesGrid } from '@/components/dogs/WalkTimesGrid';
import { RemovableChip } from '@/components/nearby/RemovableChip';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ageBandWithYears, breedName, suitsLabel } from '@/hooks/nearby/filters';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { toggled } from '@/lib/toggled';
import type { Filters } from '@/stores/nearby/filters';
import { TagFilters } from './TagFilters';

interface Props {
  value: Filters;
  onChange: (change: Partial<Filters>) => void;
}

export function FilterFields({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isChoosingBreeds, setIsChoosingBreeds] = useState(false);
  const { breed, size, ageBand, sex, walkTime } = value;
  const { seeking } = useOwnDogs();
  return (
    <>
      <RowGroup>
        {(seeking.length > 0 || value.suits) && (
          <SwitchRow
            label={suitsLabel(seeking)}
            detail={t('nearby.filters.suitsHint')}
            value={value.suits}
            onChange={(suits) => onChange({ suits })}
          />
        )}
        <SwitchRow
          label={t('nearby.filters.hideFriends')}
          value={value.hideFriends}
          onChange={(hideFriends) => onChange({ hideFriends })}
        />
      </RowGroup>
      <Section title={t('nearby.filters.breed')}>
        <Inline wrap="chips">
          {breed.map((id) => (
            <RemovableChip
              key={id}
              label={breedName(id)}
              onRemove={() => onChange({ breed: toggled(breed, id) })}
            />
          ))}
          <Chip
            role="button"
            icon="search"
            label={t('nearby.filters.chooseBreeds')}
            onPress={() => setIsChoosingBreeds(true)}
          />
        </Inline>
      </Section>
      <Section title={t('nearby.filters.size')}>
        <Inline wrap="chips">
          {SIZES.map((one) => (
            <Chip
              key={one}
              label={t(`dogs.size.${one}`)}
              selected={size.includes(one)}
              onPress={() => onChange({ size: toggled(size, one) })}
            />
          ))}
        </Inline>
      </Section>
      <Section title={t('nearby.filters.age')}>
        <Inline wrap="chips">
          {AGE_BANDS.map((band) => (
            <Chip
              key={band}
              label={ageBandWithYears(band)}
              selected={ageBand.includes(band)}
              onPress={() => onChange({ ageBand: toggled(ageBand, band) })}
            />
          ))}
        </Inline>
      </Section>
      <Section title={t('nearby.filters.sex')}>
        <Segments
          label={t('nearby.filters.sex')}
          options={[
            { value: 'any', label: t('nearby.filters.anySex') },
            ...SEXES.map((one) => ({ value: one, label: t(`dogs.sex.${one}`) })),
          ]}
          value={sex ?? 'any'}
          onChange={(choice) => onChange({ sex: choice === 'any' ? undefined : choice })}
        />
      </Section>
      <Section title={t('dogs.walks.times')}>
        <WalkTimesGrid value={walkTime} onChange={(times) => onChange({ walkTime: times })} />
      </Section>
      <Section title={t('nearby.filters.temperament')}>
        <TagFilters value={value} onChange={onChange} />
      </Section>
      {isChoosingBreeds && (
        <BreedPicker
          multiple
          value={breed}
          onChange={(ids) => onChange({ breed: ids })}
          onClose={() => setIsChoosingBreeds(false)}
        />
      )}
    </>
  );
}
