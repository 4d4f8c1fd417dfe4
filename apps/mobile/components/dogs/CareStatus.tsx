import type { ReactNode } from 'react';
import { Inline } from '@/components/ui/Inline';
import { Tag } from '@/components/ui/Tag';
import type { CareMark } from '@/hooks/dogs/use-care-marks';

interface Props {
  marks: CareMark[];
}

export function CareStatus({ marks }: Props): ReactNode {
  if (marks.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {marks.map((mark) => (
        <Tag key={mark.label} {...mark} />
      ))}
    </Inline>
  );
}
