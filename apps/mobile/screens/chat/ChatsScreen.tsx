import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationCard } from '@/components/chat/ConversationCard';
import { PagedList } from '@/components/layout/PagedList';
import { TabPage } from '@/components/layout/TabPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useConversations } from '@/hooks/chat/use-chat';
import { useUnreadCounts } from '@/hooks/inbox/use-inbox';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversations = useConversations();
  const { friendRequests } = useUnreadCounts();
  const openFriends = (): void => navigation.navigate('Friends');

  return (
    <TabPage
      title={t('navigation.Chats')}
      action={<Button variant="plain" label={t('friends.tabs.friends')} onPress={openFriends} />}
    >
      <PagedList
        query={conversations}
        header={
          friendRequests > 0 && (
            <RowGroup>
              <Row
                icon="person-add-outline"
                label={t('chat.requests')}
                badge={friendRequests}
                onPress={openFriends}
              />
            </RowGroup>
          )
        }
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        empty={
          <Notice
            icon="chatbubbles-outline"
            title={t('chat.empty')}
            message={t('friends.emptyHint')}
            action={{
              label: t('friends.findDogs'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Nearby' }),
            }}
          />
        }
      />
    </TabPage>
  );
}
