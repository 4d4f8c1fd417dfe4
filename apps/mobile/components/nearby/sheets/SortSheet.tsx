import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSorts } from '@/hooks/nearby/use-sorts';
import { ChoiceSheet } from './ChoiceSheet';

interface Props {
  onClose: () => void;
}

export function SortSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { offered, inUse, choose } = useSorts();
  return (
    <ChoiceSheet
      title={t('nearby.sort.title')}
      options={offered.map((sort) => ({
        value: sort,
        label: t(`nearby.sort.${sort}`),
        detail: t(`nearby.sort.${sort}Hint`),
      }))}
      value={inUse}
      onChoose={choose}
      onClose={onClose}
    />
  );
}
