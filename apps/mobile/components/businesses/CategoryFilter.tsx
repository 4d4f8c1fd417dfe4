import { CATEGORIES, type Category } from '@dos/core/api/businesses/listings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuButton } from '@/components/nearby/MenuButton';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { space } from '@/theme/tokens';
import { CATEGORY_ICONS } from './category-icons';
import { CategoryChips } from './CategoryChips';

interface Props {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

function CategoryMenu({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('businesses.directory.categories');
  const labelOf = (category: Category | undefined): string =>
    t(category ? `businesses.directory.category.${category}` : 'businesses.directory.allServices');
  return (
    <Inline style={styles.chips}>
      <MenuButton
        label={labelOf(value)}
        accessibleName={`${title}, ${labelOf(value)}`}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={title}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        items={[undefined, ...CATEGORIES].map((category) => ({
          label: labelOf(category),
          icon: category ? CATEGORY_ICONS[category] : 'storefront-outline',
          onPress: () => onChange(category),
        }))}
      />
    </Inline>
  );
}

export function CategoryFilter({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  // In large text the chips would leave the map no room.
  if (useHasLargeText()) return <CategoryMenu value={value} onChange={onChange} />;
  return (
    <Inline
      role="radiogroup"
      aria-label={t('businesses.directory.categories')}
      wrap="chips"
      style={styles.chips}
    >
      <Chip
        role="radio"
        label={t('businesses.directory.all')}
        selected={!value}
        onPress={() => onChange(undefined)}
      />
      <CategoryChips value={value} onChange={onChange} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
