import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/use-account';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { useDogPrompts } from '@/stores/dogs/prompts';
import { DogAvatar } from './DogAvatar';

/** Offers to add a dog, until the user has one or says that they have none. */
export function FirstDogCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = useAccount();
  const hasNoDog = useDogPrompts((prompts) => prompts.hasNoDog);
  const dogs = useMyDogs().data?.items;
  if (hasNoDog || dogs?.length !== 0) return null;
  return (
    <Card>
      <Inline gap="md">
        <DogAvatar dog={{ id, photoUrls: [] }} size={48} />
        <Stack gap="xs" style={styles.words}>
          <Text role="heading" aria-level={2} strong>
            {t('dogs.firstDog.title')}
          </Text>
          <Text variant="footnote" colour="secondary">
            {t('dogs.firstDog.hint')}
          </Text>
        </Stack>
      </Inline>
      <Inline wrap>
        <Button
          compact
          label={t('dogs.firstDog.add')}
          onPress={() => navigation.navigate('DogEditor')}
          style={styles.button}
        />
        <Button
          compact
          variant="neutral"
          label={t('dogs.firstDog.none')}
          onPress={() => useDogPrompts.setState({ hasNoDog: true })}
          style={styles.button}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
