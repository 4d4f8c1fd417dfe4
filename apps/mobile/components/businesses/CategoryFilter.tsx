import type { Category } from '@dos/core/api/businesses/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { space } from '@/theme/tokens';
import { CategoryChips } from './CategoryChips';

interface Props {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryFilter({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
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
