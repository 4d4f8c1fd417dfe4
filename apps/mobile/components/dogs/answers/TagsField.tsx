import {
  TEMPERAMENT_GROUPS,
  contradicts,
  toggleTemperament,
  type Temperament,
  type TemperamentGroup,
} from '@dos/core/dogs/temperament';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { temperamentLabel } from '@/hooks/dogs/wording';
import { showToast } from '@/lib/toast';
import type { AnswerProps } from './answer-props';

interface Props extends AnswerProps<'temperament'> {
  group: TemperamentGroup;
}

export function TagsField({ group, value: { temperament }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t(`dogs.temperamentGroup.${group}`);

  // A toast, because the other tag may be out of sight and a line of text would move the chips.
  function toggle(tag: Temperament): void {
    const dropped = temperament.filter((other) => contradicts(other, tag));
    onChange({ temperament: toggleTemperament(temperament, tag) });
    if (dropped.length === 0) return;
    const others = dropped.map((other) => `“${temperamentLabel(other)}”`).join(', ');
    showToast(t('dogs.editor.switchedOff', { tag: temperamentLabel(tag), others }));
  }

  return (
    <Field label={label}>
      <Inline role="group" aria-label={label} wrap="chips">
        {TEMPERAMENT_GROUPS[group].map((tag) => (
          <Chip
            key={tag}
            label={temperamentLabel(tag)}
            selected={temperament.includes(tag)}
            onPress={() => toggle(tag)}
          />
        ))}
      </Inline>
    </Field>
  );
}
