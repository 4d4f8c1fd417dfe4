import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { toggled } from '@/lib/toggled';

interface Props {
  options: { id: string; name: string }[];
  value: string[];
  onChange: (ids: string[]) => void;
}

/** Chooses any number of friends or dogs. */
export function NameChips({ options, value, onChange }: Props): ReactNode {
  return (
    <Inline wrap="chips">
      {options.map(({ id, name }) => {
        const isChosen = value.includes(id);
        return (
          <Chip
            key={id}
            label={name}
            icon={isChosen ? 'checkmark' : 'add'}
            selected={isChosen}
            onPress={() => onChange(toggled(value, id))}
          />
        );
      })}
    </Inline>
  );
}
