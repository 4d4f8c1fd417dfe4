import type { Conversation } from '@dos/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatRecency } from '@/lib/relative-time';

interface Props {
  conversation: Conversation;
}

export function ConversationCard({ conversation }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, person, isOpen, lastMessage, unreadCount } = conversation;

  function preview(): string {
    if (!isOpen) return t('chat.closed');
    if (!lastMessage) return t('chat.sayHello');
    const text = lastMessage.text.replace(/\s+/g, ' ') || t('chat.photo');
    return lastMessage.senderId === person.id ? text : t('chat.ownPreview', { text });
  }

  return (
    <Card flush>
      <Row
        leading={<Avatar person={person} size={48} />}
        label={person.displayName}
        detail={preview()}
        detailLines={1}
        value={lastMessage ? formatRecency(lastMessage.sentAt) : undefined}
        badge={unreadCount}
        onPress={() => navigation.navigate('Thread', { conversationId: id })}
      />
    </Card>
  );
}
