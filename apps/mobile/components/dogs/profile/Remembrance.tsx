import type { CaredDog } from '@dos/core/api/dogs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDogChange } from '@/hooks/dogs/use-dog-change';
import { space } from '@/theme/tokens';

interface Props {
  dog: CaredDog;
}

export function Remembrance({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const { change, isPending } = useDogChange(dog);
  const { name } = dog;
  return (
    <Card style={styles.card}>
      <Icon name="heart" size={28} colour="secondary" />
      <Text role="heading" aria-level={2} strong centred>
        {t('dogs.died.heading', { name })}
      </Text>
      <Text variant="footnote" colour="secondary" centred>
        {t('dogs.died.note', { name })}
      </Text>
      {dog.role === 'owner' && (
        <Button
          variant="plain"
          compact
          label={t('dogs.died.undo')}
          busy={isPending}
          onPress={() => change({ hasDied: false })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: space.sm } });
