import { hasJoined } from '@dos/core/api/walks';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonLink } from '@/components/friends/PersonLink';
import { QueryPage } from '@/components/layout/QueryPage';
import { SafetyHeader } from '@/components/safety/SafetyHeader';
import { Inline } from '@/components/ui/Inline';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MeetingPlace } from '@/components/walks/MeetingPlace';
import { ParticipantRow } from '@/components/walks/ParticipantRow';
import { StandingTag } from '@/components/walks/StandingTag';
import { WalkActions } from '@/components/walks/WalkActions';
import { WalkTips } from '@/components/walks/WalkTips';
import { useAccount } from '@/hooks/account/use-account';
import { useWalkQuery } from '@/hooks/walks/use-walks';
import { describeTime } from '@/hooks/walks/wording';
import type { ScreenProps } from '@/navigation/params';

export function WalkOverviewScreen({ route }: ScreenProps<'Walk'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useWalkQuery(route.params.walkId);
  return (
    <QueryPage query={query}>
      {(walk) => (
        <>
          {walk.organizerId !== account.id && (
            <SafetyHeader person={walk.organizer} target={{ type: 'walk', id: walk.id }} />
          )}
          <Stack gap="sm">
            <StandingTag walk={walk} />
            <Text role="heading" aria-level={2} variant="title">
              {walk.title}
            </Text>
            <Text>{describeTime(walk)}</Text>
            <Inline wrap="chips">
              <PersonLink person={walk.organizer} style={styles.organiser}>
                <Text variant="detail" colour="blue">
                  {t('walks.organisedBy', { name: walk.organizer.displayName })}
                </Text>
              </PersonLink>
              {walk.status === 'planned' && (
                <Text variant="detail" colour="secondary">
                  {t('walks.goingCount', { count: walk.goingCount })}
                </Text>
              )}
            </Inline>
          </Stack>
          <MeetingPlace walk={walk} />
          {hasJoined(walk) && (
            <Section
              title={t('walks.participants')}
              footer={
                walk.isOpen && walk.status === 'planned'
                  ? t('walks.openNote', { km: limits.openWalkKm })
                  : undefined
              }
            >
              <RowGroup>
                {walk.participants.map((participant) => (
                  <ParticipantRow key={participant.userId} walk={walk} participant={participant} />
                ))}
              </RowGroup>
            </Section>
          )}
          {walk.status === 'planned' && <WalkActions walk={walk} />}
          {walk.status === 'planned' && hasJoined(walk) && <WalkTips walk={walk} />}
        </>
      )}
    </QueryPage>
  );
}

const styles = StyleSheet.create({ organiser: { maxWidth: '100%' } });
