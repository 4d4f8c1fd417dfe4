import type { PersonPage } from '@dos/core/api/friends/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DogCard } from '@/components/dogs/DogCard';
import { HouseholdFit } from '@/components/friends/HouseholdFit';
import { PersonActions } from '@/components/friends/PersonActions';
import { QueryPage } from '@/components/layout/QueryPage';
import { SafetyHeader } from '@/components/safety/SafetyHeader';
import { Avatar } from '@/components/ui/Avatar';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/use-account';
import { usePerson } from '@/hooks/friends/use-person';
import type { ScreenProps } from '@/navigation/params';

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactNode {
  const { t } = useTranslation();
  const { userId, walkId } = route.params;
  const isMe = userId === useAccount().id;

  function standing({ friendship }: PersonPage): string | undefined {
    if (isMe) return t('friends.person.standing.you');
    return friendship ? t(`friends.person.standing.${friendship.state}`) : undefined;
  }

  return (
    <QueryPage query={usePerson(userId)}>
      {(person) => (
        <>
          {!isMe && <SafetyHeader person={person} target={{ type: 'user', id: person.id }} />}
          <Stack gap="sm" style={styles.heading}>
            <Avatar person={person} size={96} />
            <Text role="heading" aria-level={2} variant="title" centred style={styles.name}>
              {person.displayName}
            </Text>
            {standing(person) && (
              <Text variant="detail" colour="secondary" centred>
                {standing(person)}
              </Text>
            )}
          </Stack>
          {!isMe && <PersonActions person={person} walkId={walkId} />}
          {person.dogs.length > 0 && (
            <Section title={t('friends.person.dogs', { count: person.dogs.length })}>
              <Stack>
                {person.dogs.map((dog) => (
                  <DogCard
                    key={dog.id}
                    dog={dog}
                    onPress={() => navigation.navigate('Dog', { dogId: dog.id })}
                    hints={<HouseholdFit dog={dog} />}
                  />
                ))}
              </Stack>
            </Section>
          )}
        </>
      )}
    </QueryPage>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  name: { maxWidth: '100%' },
});
