import type { CaredDog } from '@dos/core/api/dogs';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/theme/icons';
import { useHasUnsavedChanges } from './use-dog-drafts';

export interface CareMark {
  label: string;
  icon: IconName;
  tone: 'neutral' | 'blue' | 'amber';
}

/** What a carer should know at a glance: in memory, shared, hidden, or changed and not saved. */
export function useCareMarks(dog: CaredDog): CareMark[] {
  const { t } = useTranslation();
  const hasUnsavedChanges = useHasUnsavedChanges(dog);
  const marks: (CareMark | false)[] = [
    dog.hasDied && { label: t('dogs.mark.died'), icon: 'heart', tone: 'neutral' },
    dog.isShared && { label: t('dogs.mark.shared'), icon: 'people', tone: 'blue' },
    dog.isRemoved === true && { label: t('safety.dogRemoved'), icon: 'shield', tone: 'amber' },
    dog.isHidden &&
      !dog.isRemoved &&
      !dog.hasDied && { label: t('dogs.mark.hidden'), icon: 'eye-off', tone: 'neutral' },
    hasUnsavedChanges && { label: t('dogs.mark.unsaved'), icon: 'create', tone: 'amber' },
  ];
  return marks.filter((mark) => mark !== false);
}
