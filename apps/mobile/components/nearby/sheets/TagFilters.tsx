import {
  TEMPERAMENT_GROUPS,
  TEMPERAMENT_GROUP_NAMES,
  type Temperament,
} from '@dos/core/dogs/temperament';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { RowGroup } from '@/components/ui/RowGroup';
import { Segments } from '@/components/ui/Segments';
import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { temperamentLabel } from '@/hooks/dogs/wording';
import { dotted } from '@/lib/i18n/dotted';
import { toggled } from '@/lib/toggled';
import type { Filters } from '@/stores/nearby/filters';

const LISTS = ['wantedTags', 'avoidedTags'] as const;

interface Props {
  value: Filters;
  onChange: (change: Partial<Filters>) => void;
}

/** One set of chips for both lists. A tag is in one of them at most. */
export function TagFilters({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('wantedTags');
  const otherList = list === 'wantedTags' ? 'avoidedTags' : 'wantedTags';

  function toggle(tag: Temperament): void {
    onChange({
      [list]: toggled(value[list], tag),
      [otherList]: value[otherList].filter((other) => other !== tag),
    });
  }

  return (
    <Stack>
      <Segments
        label={t('nearby.filters.temperament')}
        options={LISTS.map((name) => ({
          value: name,
          label: dotted(t(`nearby.filters.${name}`), value[name].length),
        }))}
        value={list}
        onChange={setList}
      />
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
                selected={value[list].includes(tag)}
                onPress={() => toggle(tag)}
              />
            ))}
          </Inline>
        </Stack>
      ))}
      {list === 'wantedTags' && value.wantedTags.length > 1 && (
        <RowGroup>
          <SwitchRow
            label={t('nearby.filters.everyTag')}
            detail={t('nearby.filters.everyTagHint')}
            value={value.needsEveryTag}
            onChange={(needsEveryTag) => onChange({ needsEveryTag })}
          />
        </RowGroup>
      )}
    </Stack>
  );
}
