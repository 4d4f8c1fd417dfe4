import type { Category } from '@dos/core/api/businesses/listings';
import type { IconName } from '@/theme/icons';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  groomer: 'cut',
  vet: 'medkit',
  boarding: 'home',
  trainer: 'school',
  walker: 'walk',
};
