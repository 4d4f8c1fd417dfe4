import type { Conversation } from '@dos/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { formatRecency } from '@/lib/i18n/relative-time';
import { space } from '@/theme/tokens';

interface Props {
  conversation: Conversation;
}

export function ConversationCard({ conversation }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { id, person, isOpen, lastMessage, unreadCount } = conversation;

  function preview(): string {
    if (!isOpen) return t('chat.closed');
    if (!lastMessage) return t('chat.sayHello');
    const text = lastMessage.text.replace(/\s+/g, ' ') || t('chat.photo');
    return lastMessage.senderId === person.id ? text : t('chat.ownPreview', { text });
  }

  return (
    <Card flush>
      <Tappable
        onPress={() => navigation.navigate('Thread', { conversationId: id })}
        style={styles.row}
      >
        <Avatar person={person} size={48} />
        <View style={styles.words}>
          <Inline style={hasLargeText && styles.wraps}>
            <Text
              strong
              numberOfLines={hasLargeText ? 2 : 1}
              style={hasLargeText ? styles.wide : styles.grow}
            >
              {person.displayName}
            </Text>
            {lastMessage && (
              <Text variant="footnote" colour="secondary">
                {formatRecency(lastMessage.sentAt)}
              </Text>
            )}
          </Inline>
          <Inline>
            <Text
              variant="detail"
              colour={unreadCount > 0 ? 'text' : 'secondary'}
              numberOfLines={1}
              style={styles.grow}
            >
              {preview()}
            </Text>
            {unreadCount > 0 && (
              <View role="img" aria-label={t('chat.unread', { count: unreadCount })}>
                <Badge count={unreadCount} />
              </View>
            )}
          </Inline>
        </View>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  grow: { flex: 1 },
  wide: { flexGrow: 1, flexShrink: 1 },
  wraps: { flexWrap: 'wrap', rowGap: 0 },
});
