import { t } from 'i18next';

export function distanceLabel(distanceKm: number): string {
  return distanceKm <= 1 ? t('common.underOneKm') : t('common.aboutKm', { km: distanceKm });
}
