import type { Category } from '@dos/core/api/businesses';
import type { IconName } from '@/components/ui/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  groomer: 'cut',
  vet: 'medkit',
  boarding: 'home',
  trainer: 'school',
  walker: 'walk',
};
