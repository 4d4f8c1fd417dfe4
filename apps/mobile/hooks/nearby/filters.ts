import { findBreed } from '@dos/core/breeds/catalogue';
import { AGE_BAND_YEARS, type AgeBand } from '@dos/core/dogs/traits';
import { t } from 'i18next';
import { temperamentLabel } from '@/hooks/dogs/wording';
import type { Filters } from '@/stores/nearby/filters';

interface ActiveFilter {
  label: string;
  /** All the others. */
  rest: Filters;
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function breedName(id: string): string {
  return findBreed(id)?.name ?? id;
}

/** "Young, 1–2". */
export function ageBandWithYears(name: AgeBand): string {
  const { from, below } = AGE_BAND_YEARS[name];
  const band = t(`nearby.ageBand.${name}`);
  if (below === null) return t('nearby.ageSpan.last', { band, from });
  if (from === 0) return t('nearby.ageSpan.first', { band, below });
  return t('nearby.ageSpan.middle', { band, from, to: below - 1 });
}

/** One entry for each chosen value. */
export function activeFilters(filters: Filters): ActiveFilter[] {
  const { breed, size, ageBand, sex, temperament } = filters;
  const entry = (label: string, change: Partial<Filters>): ActiveFilter => ({
    label,
    rest: { ...filters, ...change },
  });
  return [
    ...breed.map((id) => entry(breedName(id), { breed: toggled(breed, id) })),
    ...size.map((one) => entry(t(`dogs.size.${one}`), { size: toggled(size, one) })),
    ...ageBand.map((one) => entry(t(`nearby.ageBand.${one}`), { ageBand: toggled(ageBand, one) })),
    ...(sex ? [entry(t(`dogs.sex.${sex}`), { sex: undefined })] : []),
    ...temperament.map((tag) =>
      entry(temperamentLabel(tag), { temperament: toggled(temperament, tag) }),
    ),
  ];
}
