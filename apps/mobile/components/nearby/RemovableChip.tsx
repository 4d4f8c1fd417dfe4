import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';

interface Props {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      selected
      role="button"
      label={label}
      accessibleName={t('nearby.filters.remove', { label })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
