import { TEMPERAMENT_GROUPS, tagsInGroup, type Temperament } from '@dos/core/dogs/temperament';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionalChoice } from '@/components/forms/OptionalChoice';
import { temperamentLabel } from '@/hooks/dogs/wording';
import type { AnswerProps } from './answer-props';

export function EnergyField({ value, onChange }: AnswerProps<'temperament'>): ReactNode {
  const { t } = useTranslation();
  const [energy = null] = tagsInGroup(value.temperament, 'energy');
  const others = value.temperament.filter((tag) => tag !== energy);
  return (
    <OptionalChoice<Temperament>
      label={t('dogs.temperamentGroup.energy')}
      options={TEMPERAMENT_GROUPS.energy.map((tag) => ({
        value: tag,
        label: temperamentLabel(tag),
      }))}
      value={energy}
      onChange={(tag) => onChange({ temperament: tag ? [...others, tag] : others })}
    />
  );
}
