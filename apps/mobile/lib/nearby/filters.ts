import { breedId } from '@dos/core/api/dogs';
import { findBreed } from '@dos/core/breeds/catalogue';
import { TEMPERAMENTS } from '@dos/core/dogs/temperament';
import { AGE_BANDS, AGE_BAND_YEARS, SEXES, SIZES, type AgeBand } from '@dos/core/dogs/traits';
import { t } from 'i18next';
import { z } from 'zod';
import { temperamentLabel } from '@/lib/dogs/wording';

export const filtersSchema = z.object({
  breed: z.array(breedId),
  size: z.array(z.enum(SIZES)),
  ageBand: z.array(z.enum(AGE_BANDS)),
  sex: z.enum(SEXES).optional(),
  temperament: z.array(z.enum(TEMPERAMENTS)),
});
export type Filters = z.output<typeof filtersSchema>;

export const NO_FILTERS: Filters = { breed: [], size: [], ageBand: [], temperament: [] };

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
