import { CARE_TAGS, type Temperament } from '@dos/core/dogs/temperament';
import type { ReactNode } from 'react';
import { Inline } from '@/components/ui/Inline';
import { Tag } from '@/components/ui/Tag';
import { temperamentLabel } from '@/hooks/dogs/wording';

interface Props {
  tags: readonly Temperament[];
}

/** Tags that ask something of others stand out, in blue rather than a warning colour. */
export function TemperamentTags({ tags }: Props): ReactNode {
  if (tags.length === 0) return null;
  return (
    <Inline wrap>
      {tags.map((tag) =>
        CARE_TAGS.includes(tag) ? (
          <Tag key={tag} label={temperamentLabel(tag)} tone="blue" icon="hand-left-outline" />
        ) : (
          <Tag key={tag} label={temperamentLabel(tag)} />
        ),
      )}
    </Inline>
  );
}
