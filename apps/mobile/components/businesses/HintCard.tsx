import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  message: string;
}

/** Stands in for an empty section, where a `Notice` would outshout the rest of the page. */
export function HintCard({ message }: Props): ReactNode {
  return (
    <Card>
      <Text variant="detail" colour="secondary">
        {message}
      </Text>
    </Card>
  );
}
