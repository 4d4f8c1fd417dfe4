import type { WalkPreview } from '@dos/core/api/walks';
import { t } from 'i18next';
import { formatMoment } from '@/lib/i18n/dates';
import { distanceLabel } from '@/lib/i18n/distance-label';

export const STANDING_TONES = {
  cancelled: 'red',
  done: 'neutral',
  organising: 'blue',
  going: 'green',
  invited: 'amber',
  left: 'neutral',
  open: 'blue',
} as const;

/** The one thing that the user most needs to know about a walk. */
export function standingOf(walk: WalkPreview, userId: string): keyof typeof STANDING_TONES {
  if (walk.status !== 'planned') return walk.status;
  return walk.organizerId === userId ? 'organising' : (walk.myStatus ?? 'open');
}

/** "Wed 22 Jul, 18:30 · 45 min". */
export function describeTime({ startAt, durationMin }: WalkPreview): string {
  return `${formatMoment(startAt)} · ${t('walks.minutes', { count: durationMin })}`;
}

/** "Near Oxford · ~2 km". */
export function describeArea({ areaName, distanceKm }: WalkPreview): string {
  const near = t('walks.near', { town: areaName });
  return distanceKm === null ? near : `${near} · ${distanceLabel(distanceKm)}`;
}
