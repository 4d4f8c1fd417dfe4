import { PACES } from '@dos/core/dogs/routine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionalChoice } from '@/components/forms/OptionalChoice';
import type { AnswerProps } from './answer-props';

export function PaceField({ value, onChange }: AnswerProps<'pace'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionalChoice
      label={t('dogs.walks.pace')}
      options={PACES.map((pace) => ({ value: pace, label: t(`dogs.walks.paces.${pace}`) }))}
      value={value.pace}
      onChange={(pace) => onChange({ pace })}
    />
  );
}
