import { RADII_KM, WIDEST_RADIUS_KM } from '@dos/core/api/nearby';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/account/use-account';
import { hasFilters } from '@/hooks/nearby/filters';
import { useMatches } from '@/hooks/nearby/use-nearby';
import { NO_FILTERS } from '@/stores/nearby/filters';
import { setFilters, setRadius, useNearbySearch, useSoughtName } from '@/stores/nearby/search';
import { FirstInTown } from './FirstInTown';

type NoticeProps = ComponentProps<typeof Notice>;

interface Props {
  /** Offline, and only the saved dogs were searched. */
  isPartial: boolean;
  /** Shown above the notice, unless the first owner's steps take its place. */
  prompt?: ReactNode;
}

/** Says why the search found nobody, and offers the smallest change that would find someone. */
export function NoDogs({ isPartial, prompt }: Props): ReactNode {
  const { t } = useTranslation();
  const { visiting } = useAccount();
  const { radiusKm: km, filters } = useNearbySearch();
  const { name } = useSoughtName();
  const { wider, hasFailed } = useMatches(filters);
  const unfiltered = useMatches(NO_FILTERS);
  const isFiltered = hasFilters(filters);
  const isDeserted = unfiltered.count === 0 && !unfiltered.wider && !isPartial && !name;

  function widening(): NoticeProps['action'] {
    if (wider) {
      const label = t('nearby.empty.widen', { count: wider.count, km: wider.radiusKm });
      return { label, onPress: () => setRadius(wider.radiusKm) };
    }
    const next = RADII_KM.find((other) => other > km);
    if (!next || !(isDeserted || hasFailed)) return undefined;
    const tried = isDeserted ? WIDEST_RADIUS_KM : next;
    return {
      label: t('nearby.empty.widenBlindly', { km: tried }),
      onPress: () => setRadius(tried),
    };
  }

  function reason(): Pick<NoticeProps, 'icon' | 'title' | 'message'> | undefined {
    const { count } = unfiltered;
    if (isPartial) {
      const [title, message] = [t('nearby.saved.none'), t('nearby.saved.noneHint')];
      return { icon: 'cloud-offline-outline', title, message };
    }
    if (isFiltered && count !== 0) {
      const message = count ? t('nearby.empty.filteredHint', { count, km }) : undefined;
      return { icon: 'options-outline', title: t('nearby.empty.filteredTitle'), message };
    }
    if (name) return { icon: 'search', title: t('nearby.name.none', { name, km }) };
    if (km < WIDEST_RADIUS_KM) {
      return {
        icon: 'paw',
        title: t('nearby.empty.title'),
        message: t('nearby.empty.hint', { km }),
      };
    }
    if (!visiting) return undefined;
    const message = t('nearby.visit.noneHint', { km, name: visiting.areaName });
    return { icon: 'paw', title: t('nearby.visit.none'), message };
  }

  // Until the count is in, filters might be blamed for an empty town.
  if (isFiltered && unfiltered.count === undefined && !unfiltered.hasFailed) return <Skeleton />;
  const words = reason();
  if (!words) return <FirstInTown />;

  const [first, second] = [
    widening(),
    isFiltered && { label: t('nearby.filters.clear'), onPress: () => setFilters(NO_FILTERS) },
  ].flatMap((step) => step || []);
  return (
    <>
      {prompt}
      <Notice {...words} action={first}>
        {second && <Button {...second} variant="plain" />}
      </Notice>
    </>
  );
}
