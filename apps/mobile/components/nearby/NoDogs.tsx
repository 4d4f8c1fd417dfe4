import { RADII_KM } from '@dos/core/api/nearby';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { activeFilters } from '@/hooks/nearby/filters';
import { useMatches } from '@/hooks/nearby/use-nearby';
import { NO_FILTERS } from '@/stores/nearby/filters';
import { setFilters, setRadius, useNearbySearch } from '@/stores/nearby/search';

type Step = ComponentProps<typeof Notice>['action'];

const WIDEST_KM = Math.max(...RADII_KM);

/** Says why the search found nobody, and offers the smallest change that would find someone. */
export function NoDogs(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { radiusKm: km, filters } = useNearbySearch();
  const { wider, hasFailed } = useMatches(filters);
  const everyone = useMatches(NO_FILTERS);
  const hasFilters = activeFilters(filters).length > 0;
  const isDeserted = everyone.count === 0 && !everyone.wider;

  function widening(): Step {
    if (wider) {
      const label = t('nearby.empty.widen', { count: wider.count, km: wider.radiusKm });
      return { label, onPress: () => setRadius(wider.radiusKm) };
    }
    const next = hasFailed ? RADII_KM.find((other) => other > km) : undefined;
    return (
      next && {
        label: t('nearby.empty.widenBlindly', { km: next }),
        onPress: () => setRadius(next),
      }
    );
  }

  const [first, second] = [
    widening(),
    isDeserted && {
      label: t('nearby.empty.changeArea'),
      onPress: () => navigation.navigate('HomeArea'),
    },
    hasFilters && { label: t('nearby.filters.clear'), onPress: () => setFilters(NO_FILTERS) },
  ].flatMap((step) => step || []);

  const words =
    hasFilters && everyone.count !== 0
      ? {
          icon: 'options-outline' as const,
          title: t('nearby.empty.filteredTitle'),
          message: everyone.count
            ? t('nearby.empty.filteredHint', { count: everyone.count, km })
            : undefined,
        }
      : {
          icon: 'paw' as const,
          title: t('nearby.empty.title'),
          message: isDeserted
            ? t('nearby.empty.nowhere', { km: WIDEST_KM })
            : t('nearby.empty.hint', { km }),
        };

  return (
    <Notice {...words} action={first}>
      {second && <Button {...second} variant="plain" />}
    </Notice>
  );
}
