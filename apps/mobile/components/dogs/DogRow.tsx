import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { spokenName } from '@/hooks/dogs/card-wording';
import type { CareMark } from '@/hooks/dogs/use-care-marks';
import { space } from '@/theme/tokens';
import { CareStatus } from './CareStatus';
import { DogAvatar } from './DogAvatar';

interface Props {
  dog: ComponentProps<typeof DogAvatar>['dog'] & { name: string };
  summary: string;
  marks: CareMark[];
  onPress: () => void;
}

export function DogRow({ dog, summary, marks, onPress }: Props): ReactNode {
  const name = spokenName(dog.name, summary, ...marks);
  return (
    <Card flush>
      <Tappable aria-label={name} onPress={() => onPress()} style={styles.row}>
        <DogAvatar dog={dog} />
        <Stack gap="xs" style={styles.words}>
          <Text strong>{dog.name}</Text>
          <Text variant="footnote" colour="secondary">
            {summary}
          </Text>
          <CareStatus marks={marks} />
        </Stack>
        <Icon name="chevron-forward" size={16} colour="secondary" />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
