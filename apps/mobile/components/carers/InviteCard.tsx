import type { Invite } from '@dos/core/api/carers';
import type { CaredDog } from '@dos/core/api/dogs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useInviteAcceptance, useInviteDeclining } from '@/hooks/carers/use-carers';
import { formatMoment } from '@/lib/i18n/dates';

interface Props {
  invite: Invite;
  onAccepted: (dog: CaredDog) => void;
  onDeclined: () => void;
}

export function InviteCard({ invite, onAccepted, onDeclined }: Props): ReactNode {
  const { t } = useTranslation();
  const acceptance = useInviteAcceptance(onAccepted);
  const declining = useInviteDeclining(onDeclined);
  const { id, dogName: dog, dogPhotoUrl, owner, expiresAt } = invite;
  return (
    <Card>
      <Inline gap="md">
        <DogAvatar dog={{ id, photoUrls: dogPhotoUrl ? [dogPhotoUrl] : [] }} />
        <Stack gap="xs" style={styles.words}>
          <Text strong>{dog}</Text>
          <Text variant="detail">{t('carers.invitedBy', { name: owner.displayName })}</Text>
        </Stack>
      </Inline>
      <Text variant="footnote" colour="secondary">
        {`${t('carers.about')} ${t('carers.expires', { when: formatMoment(expiresAt) })}.`}
      </Text>
      <Inline wrap>
        <Button
          label={t('carers.accept')}
          accessibleName={t('carers.acceptName', { dog })}
          compact
          busy={acceptance.isPending}
          onPress={() => acceptance.mutate({ params: { id } })}
          style={styles.answer}
        />
        <Button
          label={t('carers.decline')}
          accessibleName={t('carers.declineName', { dog })}
          variant="neutral"
          compact
          busy={declining.isPending}
          onPress={() => declining.mutate({ params: { id } })}
          style={styles.answer}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, answer: { flexGrow: 1 } });
