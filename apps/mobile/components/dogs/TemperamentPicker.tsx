import {
  TEMPERAMENT_GROUPS,
  TEMPERAMENT_GROUP_NAMES,
  toggleTemperament,
  type Temperament,
} from '@dos/core/dogs/temperament';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { temperamentLabel } from '@/hooks/dogs/wording';

interface Props {
  value: readonly Temperament[];
  onChange: (tags: Temperament[]) => void;
}

/** Choosing a tag turns off those that it contradicts. */
export function TemperamentPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      {TEMPERAMENT_GROUP_NAMES.map((group) => (
        <Stack key={group} role="group" aria-label={t(`dogs.temperamentGroup.${group}`)} gap="xs">
          <Text variant="detail" strong>
            {t(`dogs.temperamentGroup.${group}`)}
          </Text>
          <Inline wrap="chips">
            {TEMPERAMENT_GROUPS[group].map((tag) => (
              <Chip
                key={tag}
                label={temperamentLabel(tag)}
                selected={value.includes(tag)}
                onPress={() => onChange(toggleTemperament(value, tag))}
              />
            ))}
          </Inline>
        </Stack>
      ))}
    </Stack>
  );
}
