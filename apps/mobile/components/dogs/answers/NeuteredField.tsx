import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionalChoice } from '@/components/forms/OptionalChoice';
import type { AnswerProps } from './answer-props';

export function NeuteredField({ value, onChange }: AnswerProps<'isNeutered'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionalChoice
      label={t('dogs.neutered.label')}
      options={[
        { value: true, label: t('dogs.neutered.yes') },
        { value: false, label: t('dogs.neutered.no') },
      ]}
      value={value.isNeutered}
      onChange={(isNeutered) => onChange({ isNeutered })}
    />
  );
}
