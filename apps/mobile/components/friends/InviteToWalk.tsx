import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMeeting } from '@/hooks/friends/use-meeting';
import { useWalkInvitation } from '@/hooks/friends/use-walk-invitation';
import { formatMoment } from '@/lib/i18n/dates';

interface Props {
  friendId: string;
  dogIds?: string[];
}

export function InviteToWalk({ friendId, dogIds }: Props): ReactNode {
  const { t } = useTranslation();
  const meeting = useMeeting(friendId, dogIds);
  const { startAt, open } = useWalkInvitation(meeting);
  return (
    <Stack gap="sm">
      <Button
        variant="tinted"
        icon="walk"
        label={t('friends.invite')}
        busy={meeting.isLoading}
        onPress={open}
      />
      {startAt && (
        <Text variant="footnote" colour="secondary" centred>
          {t('friends.nextShared', { moment: formatMoment(startAt) })}
        </Text>
      )}
    </Stack>
  );
}
