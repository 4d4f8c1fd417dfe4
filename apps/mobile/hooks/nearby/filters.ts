import { findBreed } from '@dos/core/breeds/catalogue';
import type { TimeOfDay, WalkDay, WalkTime } from '@dos/core/dogs/routine';
import { AGE_BAND_YEARS, type AgeBand } from '@dos/core/dogs/traits';
import { t } from 'i18next';
import { temperamentLabel } from '@/hooks/dogs/wording';
import { toggled } from '@/lib/toggled';
import type { Filters } from '@/stores/nearby/filters';

type ListName = 'breed' | 'size' | 'ageBand' | 'walkTime' | 'wantedTags' | 'avoidedTags';

interface ActiveFilter {
  label: string;
  /** All the others. */
  rest: Filters;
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

export function suitsLabel(ownDogs: readonly { name: string }[]): string {
  const [only] = ownDogs;
  if (only && ownDogs.length === 1) return t('nearby.filters.suitsOne', { name: only.name });
  return t(only ? 'nearby.filters.suitsAll' : 'nearby.filters.suits');
}

function walkTimeLabel(walkTime: WalkTime): string {
  const [day, time] = walkTime.split('-') as [WalkDay, TimeOfDay];
  return t('dogs.walks.slot', {
    day: t(`dogs.walks.day.${day}`),
    time: t(`dogs.walks.time.${time}`),
  });
}

/** One entry for each chosen value. */
export function activeFilters(
  filters: Filters,
  ownDogs: readonly { name: string }[] = [],
): ActiveFilter[] {
  const entry = (label: string, change: Partial<Filters>): ActiveFilter => ({
    label,
    rest: { ...filters, ...change },
  });
  const each = <Name extends ListName>(
    name: Name,
    label: (value: Filters[Name][number]) => string,
  ): ActiveFilter[] =>
    filters[name].map((value) => entry(label(value), { [name]: toggled(filters[name], value) }));
  const { suits, hideFriends, sex, wantedTags, needsEveryTag } = filters;
  return [
    suits ? [entry(suitsLabel(ownDogs), { suits: false })] : [],
    hideFriends ? [entry(t('nearby.filters.noFriends'), { hideFriends: false })] : [],
    each('breed', breedName),
    each('size', (size) => t(`dogs.size.${size}`)),
    each('ageBand', (band) => t(`nearby.ageBand.${band}`)),
    sex ? [entry(t(`dogs.sex.${sex}`), { sex: undefined })] : [],
    each('walkTime', walkTimeLabel),
    each('wantedTags', (tag) => {
      const label = temperamentLabel(tag);
      if (tag === wantedTags[0]) return label;
      return t(needsEveryTag ? 'nearby.filters.andTag' : 'nearby.filters.orTag', { label });
    }),
    each('avoidedTags', (tag) => t('nearby.filters.avoidTag', { label: temperamentLabel(tag) })),
  ].flat();
}

export function hasFilters(filters: Filters): boolean {
  return activeFilters(filters).length > 0;
}
