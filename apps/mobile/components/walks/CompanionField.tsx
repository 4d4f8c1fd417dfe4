import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import type { CompanionChoice } from '@/hooks/walks/use-walk-changes';
import { NameChips } from './NameChips';

export function CompanionField({ dogs, dogIds, setDogIds }: CompanionChoice): ReactNode {
  const { t } = useTranslation();
  if (dogs.length === 0) return null;
  return (
    <Field label={t('walks.bring')}>
      <NameChips options={dogs} value={dogIds} onChange={setDogIds} />
    </Field>
  );
}
