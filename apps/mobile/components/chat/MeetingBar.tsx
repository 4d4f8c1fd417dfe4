import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MeetingTips } from '@/components/friends/MeetingTips';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Sheet } from '@/components/ui/Sheet';
import { useMeeting } from '@/hooks/friends/use-meeting';
import { useWalkInvitation } from '@/hooks/friends/use-walk-invitation';
import { space } from '@/theme/tokens';

interface Props {
  friendId: string;
}

export function MeetingBar({ friendId }: Props): ReactNode {
  const { t } = useTranslation();
  const [areTipsOpen, setAreTipsOpen] = useState(false);
  const meeting = useMeeting(friendId);
  const { open } = useWalkInvitation(meeting);
  const { pair, isFirst, isLoading } = meeting;
  return (
    <>
      <Inline style={styles.bar}>
        <Button
          compact
          variant="tinted"
          icon="walk"
          label={t('friends.invite')}
          busy={isLoading}
          onPress={open}
          style={styles.invite}
        />
        {pair && isFirst && (
          <IconButton
            icon="bulb-outline"
            ground="blueTint"
            label={t('friends.tips.sheet')}
            onPress={() => setAreTipsOpen(true)}
          />
        )}
      </Inline>
      {pair && (
        <Sheet
          title={t('friends.tips.sheet')}
          visible={areTipsOpen}
          onClose={() => setAreTipsOpen(false)}
        >
          <MeetingTips pair={pair} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  invite: { flex: 1 },
});
