import type { FriendshipLink } from '@dos/core/api/friends/friendships';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendshipCard } from '@/components/friends/FriendshipCard';
import { PagedList } from '@/components/layout/PagedList';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { useFriendships } from '@/hooks/friends/use-friendships';
import { useUnreadCounts } from '@/hooks/inbox/use-inbox';
import type { ScreenProps } from '@/navigation/params';

type State = FriendshipLink['state'];

const STATES: State[] = ['friends', 'incoming', 'requested'];

export function FriendsScreen({ navigation }: ScreenProps<'Friends'>): ReactNode {
  const { t } = useTranslation();
  const { friendRequests: count } = useUnreadCounts();
  const [chosen, setChosen] = useState<State>();
  // Requests come first until they are answered, or the user chooses a list.
  const state = chosen ?? (count > 0 ? 'incoming' : 'friends');
  const friendships = useFriendships(state);

  const options = STATES.map((value) => {
    const label = t(`friends.tabs.${value}`);
    return {
      value,
      label:
        value === 'incoming' && count > 0 ? t('friends.tabWithCount', { label, count }) : label,
    };
  });

  return (
    <PagedList
      query={friendships}
      header={
        <Segments label={t('friends.show')} options={options} value={state} onChange={setChosen} />
      }
      renderItem={(friendship) => <FriendshipCard friendship={friendship} />}
      empty={
        <Notice
          icon="people-outline"
          title={t(`friends.empty.${state}`)}
          message={t('friends.emptyHint')}
          action={{
            label: t('friends.findDogs'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Nearby' }),
          }}
        />
      }
    />
  );
}
