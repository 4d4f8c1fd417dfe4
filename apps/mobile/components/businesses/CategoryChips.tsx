import { CATEGORIES, type Category } from '@dos/core/api/businesses/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { CATEGORY_ICONS } from './category-icons';

interface Props {
  value: Category | undefined;
  onChange: (category: Category) => void;
}

/** The radio buttons alone. The caller lays them out in a `radiogroup`. */
export function CategoryChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  // Without their icons, two still fit on a line.
  const hasLargeText = useHasLargeText();
  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      role="radio"
      icon={hasLargeText ? undefined : CATEGORY_ICONS[category]}
      label={t(`businesses.directory.category.${category}`)}
      selected={category === value}
      onPress={() => onChange(category)}
    />
  ));
}
