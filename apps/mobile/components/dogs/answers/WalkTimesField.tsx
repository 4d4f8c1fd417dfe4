import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WalkTimesGrid } from '@/components/dogs/WalkTimesGrid';
import { Field } from '@/components/forms/Field';
import { Card } from '@/components/ui/Card';
import type { AnswerProps } from './answer-props';

export function WalkTimesField({ value, onChange }: AnswerProps<'walkTimes'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('dogs.walks.times')} hint={t('dogs.walks.timesHint')}>
      <Card>
        <WalkTimesGrid value={value.walkTimes} onChange={(walkTimes) => onChange({ walkTimes })} />
      </Card>
    </Field>
  );
}
