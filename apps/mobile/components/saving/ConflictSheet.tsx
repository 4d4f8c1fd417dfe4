import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Conflict, ConflictChoice } from '@/hooks/saving/conflicts';
import { ConflictOption } from './ConflictOption';

const SIDES = ['mine', 'theirs'] as const;
type Side = (typeof SIDES)[number];

/** A choice holds for the values that were on show. If they change again, so must the choice. */
function keyOf({ field, theirs }: Conflict): string {
  return JSON.stringify([field, theirs]);
}

/** Shows both values of each field, and saves once the user has chosen. Mount it to open it. */
export function ConflictSheet({ conflicts, resolve, dismiss }: ConflictChoice): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Partial<Record<string, Side>>>({});
  const sideOf = (conflict: Conflict): Side | undefined => chosen[keyOf(conflict)];
  const yielded = conflicts.filter((conflict) => sideOf(conflict) === 'theirs');
  return (
    <Sheet
      visible
      title={t('saving.conflict.title')}
      onClose={dismiss}
      footer={
        <Button
          label={t('saving.conflict.save', { count: conflicts.length })}
          disabled={!conflicts.every(sideOf)}
          onPress={() => resolve(yielded.map(({ field }) => field))}
        />
      }
    >
      <Text variant="detail" colour="secondary">
        {t('saving.conflict.hint')}
      </Text>
      {conflicts.map((conflict) => (
        <Stack key={conflict.field} gap="sm" role="radiogroup" aria-label={conflict.label}>
          <Text strong>{conflict.label}</Text>
          {SIDES.map((side) => (
            <ConflictOption
              key={side}
              label={t(`saving.conflict.${side}`)}
              value={conflict[side]}
              isChosen={sideOf(conflict) === side}
              onChoose={() => setChosen({ ...chosen, [keyOf(conflict)]: side })}
            />
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
